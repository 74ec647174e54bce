import { useCallback, useEffect, useRef, useState } from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Pressable,
  View,
} from 'react-native';
import {
  Directions,
  GestureDetector,
  useFlingGesture,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesProvider';
import { removeSheet } from '../../store/overlayStore';
import {
  TOUCH_TARGET,
  TRANSITION_DURATION,
  createThemedStyles,
  radius,
  spacing,
} from '../../theme';
import { hideToast } from '../feedback/Toaster';
import { confirmDiscard } from './ConfirmSheet';
import { SheetDirtyRefContext } from './SheetContext';

const SLIDE_DISTANCE = 120;

/** Returns a value that runs from 0 to 1 as the sheet opens. The sheet unmounts after it returns to 0. */
function useTransition({ id, isOpen }) {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.timing(progress, {
      toValue: isOpen ? 1 : 0,
      duration: TRANSITION_DURATION,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start(() => {
      if (!isOpen) {
        removeSheet(id);
      }
    });
  }, [id, isOpen, progress]);
  return progress;
}

/** The backdrop and panel around one sheet. Backdrop, back button and a downward swipe dismiss it. */
export default function SheetFrame({ sheet, isTop }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { backHandler } = useServices();
  const insets = useSafeAreaInsets();
  const isDirtyRef = useRef(false);
  const progress = useTransition(sheet);
  const { Component, props, close } = sheet;

  // The previous action's toast would cover this sheet.
  useEffect(hideToast, []);

  const dismiss = useCallback(async () => {
    if (!isDirtyRef.current || (await confirmDiscard())) {
      close();
    }
  }, [close]);

  useEffect(() => {
    if (isTop) {
      const listener = backHandler.addEventListener('hardwareBackPress', () => {
        dismiss();
        return true;
      });
      return () => listener.remove();
    }
  }, [backHandler, dismiss, isTop]);

  const swipeDown = useFlingGesture({
    direction: Directions.DOWN,
    onActivate: dismiss,
  });
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [SLIDE_DISTANCE, 0],
  });

  return (
    <Animated.View
      aria-hidden={!isTop}
      style={[styles.backdrop, { opacity: progress, paddingTop: insets.top }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={dismiss}
          style={styles.dismissArea}
        />
        <Animated.View
          role="dialog"
          style={[
            styles.panel,
            !sheet.isOpen && styles.closingPanel,
            { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          <GestureDetector gesture={swipeDown}>
            <View style={styles.handleArea}>
              <View style={styles.handle} />
            </View>
          </GestureDetector>
          <SheetDirtyRefContext value={isDirtyRef}>
            <Component {...props} onClose={close} />
          </SheetDirtyRefContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: colors.backdrop,
  },
  fill: { flex: 1 },
  dismissArea: { flexGrow: 1, minHeight: TOUCH_TARGET },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopStartRadius: radius.xl,
    borderTopEndRadius: radius.xl,
  },
  closingPanel: { pointerEvents: 'none' },
  handleArea: { alignItems: 'center', paddingVertical: spacing.md },
  handle: {
    width: 40,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
}));
