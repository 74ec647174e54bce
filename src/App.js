import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import ErrorBoundary from './components/feedback/ErrorBoundary';
import LaunchView from './components/feedback/LaunchView';
import Toaster from './components/feedback/Toaster';
import KeyboardFrame from './components/layout/KeyboardFrame';
import { FormattersProvider, LANGUAGES, TranslationProvider } from './i18n';
import RootNavigator from './navigation/RootNavigator';
import ServicesProvider, { useServices } from './services/ServicesProvider';
import {
  loadPreferences,
  selectCalendar,
  usePreferencesStore,
} from './store/preferencesStore';
import { queryClient } from './store/queryClient';
import { startApp } from './store/sessionStore';
import { getNow } from './store/syncStore';
import { ThemeProvider } from './theme';

/** Applies the language, direction, calendar and theme of the preferences to `children`. */
function Appearance({ children }) {
  const { layoutDirection } = useServices();
  const language = usePreferencesStore(state => state.language);
  const theme = usePreferencesStore(state => state.theme);
  const calendar = usePreferencesStore(selectCalendar);
  const systemTheme = useColorScheme();
  const { isRtl } = LANGUAGES[language];
  const isDark = (theme === 'system' ? systemTheme : theme) === 'dark';
  return (
    <ThemeProvider isDark={isDark} isRtl={isRtl}>
      <TranslationProvider>
        <FormattersProvider
          language={language}
          calendar={calendar}
          getNow={getNow}
        >
          <layoutDirection.Root isRtl={isRtl}>{children}</layoutDirection.Root>
        </FormattersProvider>
      </TranslationProvider>
    </ThemeProvider>
  );
}

/** Restores the preferences and the session from the phone's storage, then shows the navigator. */
function Startup() {
  const services = useServices();
  const isRtl = usePreferencesStore(state => LANGUAGES[state.language].isRtl);
  const [{ isReady, error }, setStartup] = useState({ isReady: false });

  useEffect(() => {
    Promise.all([loadPreferences(services.storage), startApp(services)]).then(
      () => setStartup({ isReady: true }),
      startupError => setStartup({ error: startupError }),
    );
  }, [services]);

  useEffect(() => {
    if (isReady) {
      services.layoutDirection
        .apply(isRtl)
        .catch(services.crashReporter.recordError);
    }
  }, [isReady, isRtl, services]);

  if (error) {
    throw error;
  }
  return isReady ? <RootNavigator /> : <LaunchView />;
}

/** `services` holds the device interfaces: native adapters on a phone, fakes in the preview and in tests. */
export default function App({ services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider services={services}>
          <QueryClientProvider client={queryClient}>
            <Appearance>
              <StatusBar barStyle="light-content" />
              <KeyboardFrame>
                <ErrorBoundary onError={services.crashReporter.recordError}>
                  <Startup />
                </ErrorBoundary>
                <Toaster />
              </KeyboardFrame>
            </Appearance>
          </QueryClientProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
