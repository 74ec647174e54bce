import { useEffect, useState } from 'react';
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
import { removeSheet } from '../../store/overlayStore';
import {
  TOUCH_TARGET,
  TRANSITION_DURATION,
  createThemedStyles,
  radius,
  spacing,
} from '../../theme';
import { hideToast } from '../feedback/Toaster';
import useBackButton from '../useBackButton';
import { SheetDirtyRefContext } from './SheetContext';
import dismissSheets from './dismissSheets';

const SLIDE_DISTANCE = 120;

/** `progress` runs from 0 to 1 while `isOpening`. The sheet unmounts after it returns to 0. */
function useTransition({ id, isOpen }) {
  const [progress] = useState(() => new Animated.Value(0));
  const [isOpening, setIsOpening] = useState(true);
  useEffect(() => {
    Animated.timing(progress, {
      toValue: isOpen ? 1 : 0,
      duration: TRANSITION_DURATION,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start(() => {
      if (isOpen) {
        setIsOpening(false);
      } else {
        removeSheet(id);
      }
    });
  }, [id, isOpen, progress]);
  return { progress, isOpening };
}

/** The backdrop and panel around one sheet. Backdrop, back button and a downward swipe dismiss it. */
export default function SheetFrame({ sheet, isTop }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { progress, isOpening } = useTransition(sheet);
  const { Component, props, close, isDirtyRef } = sheet;

  // The previous action's toast would cover this sheet.
  useEffect(hideToast, []);

  const dismiss = () => dismissSheets([sheet]);

  useBackButton(isTop, dismiss);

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
          disabled={!sheet.isOpen}
          onPress={dismiss}
          style={styles.dismissArea}
        />
        <Animated.View
          role="dialog"
          onAccessibilityEscape={dismiss}
          style={[
            styles.panel,
            !sheet.isOpen && styles.closingPanel,
            { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          <GestureDetector gesture={swipeDown}>
            <View collapsable={false} style={styles.handleArea}>
              <View style={styles.handle} />
            </View>
          </GestureDetector>
          <SheetDirtyRefContext value={isDirtyRef}>
            <Component {...props} onClose={close} />
          </SheetDirtyRefContext>
        </Animated.View>
      </KeyboardAvoidingView>
      {/* Absorbs the second tap of a double tap, which would press a button or the backdrop. */}
      {isOpening && <View collapsable={false} style={styles.touchBlocker} />}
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
  touchBlocker: { position: 'absolute', inset: 0 },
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
