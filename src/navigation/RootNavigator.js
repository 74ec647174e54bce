import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useDeferredValue, useEffect } from 'react';
import PushListener from '../components/notifications/PushListener';
import SheetHost from '../components/sheets/SheetHost';
import SyncNoticeListener from '../components/outbox/SyncNoticeListener';
import SignInScreen from '../screens/auth/SignInScreen';
import { discardAllSheets } from '../store/overlayStore';
import { ScreenFocusContext } from '../store/screenFocus';
import { useSessionStore, useUser } from '../store/sessionStore';
import { useTheme } from '../theme';
import { canOpenRoute } from './routeAccess';
import { SCREENS } from './routes';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

// `freezeOnBlur` leaves the screen directly under the focused one running.
function ScreenFocusProvider({ children }) {
  // A change of focus renders the screen again, which must not delay the navigation.
  const isFocused = useDeferredValue(useIsFocused());
  return <ScreenFocusContext value={isFocused}>{children}</ScreenFocusContext>;
}

function renderScreenLayout({ children }) {
  return <ScreenFocusProvider>{children}</ScreenFocusProvider>;
}

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };
}

/** Sheets hold the records of one session, and one of them may have caused a render error. */
function useSheetCleanup() {
  useEffect(() => {
    const unsubscribe = useSessionStore.subscribe((state, previousState) => {
      if (state.status !== previousState.status) {
        discardAllSheets();
      }
    });
    return () => {
      unsubscribe();
      discardAllSheets();
    };
  }, []);
}

/** One native stack with the routes of the user's role, or only Sign-in without a `user`. */
export default function RootNavigator() {
  const { isRtl } = useTheme();
  const navigationTheme = useNavigationTheme();
  const user = useUser();

  useSheetCleanup();

  return (
    <NavigationContainer
      key={user?.id}
      theme={navigationTheme}
      direction={isRtl ? 'rtl' : 'ltr'}
    >
      <SheetHost>
        <Stack.Navigator
          screenOptions={SCREEN_OPTIONS}
          screenLayout={renderScreenLayout}
        >
          {user ? (
            Object.entries(SCREENS)
              .filter(([name]) => canOpenRoute(user, name))
              .map(([name, component]) => (
                <Stack.Screen key={name} name={name} component={component} />
              ))
          ) : (
            <Stack.Screen name="SignIn" component={SignInScreen} />
          )}
        </Stack.Navigator>
      </SheetHost>
      {/* After the navigator, which must be ready for a notification that launched the app. */}
      {user && <PushListener />}
      {user && <SyncNoticeListener />}
    </NavigationContainer>
  );
}
