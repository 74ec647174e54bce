import { memo, useEffect, useState } from 'react';
import { Animated, Pressable, View } from 'react-native';
import {
  Directions,
  GestureDetector,
  useFlingGesture,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n';
import { removeSheet } from '../../store/overlayStore';
import { TOUCH_TARGET, createThemedStyles, radius, spacing } from '../../theme';
import { hideToast } from '../feedback/Toaster';
import useTransitionProgress from '../feedback/useTransitionProgress';
import useBackButton from '../useBackButton';
import { SheetDirtyRefContext } from './SheetContext';
import dismissSheets from './dismissSheets';

const SLIDE_DISTANCE = 120;

// The content does not render again when its sheet opens, closes or is covered.
const SheetContent = memo(({ Component, props, onClose }) => (
  <Component {...props} onClose={onClose} />
));

/** The backdrop and panel around one sheet. Backdrop, back button and a downward swipe dismiss it. */
export default function SheetFrame({ sheet, isTop }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { id, isOpen, Component, props, close, isDirtyRef } = sheet;
  const [isOpening, setIsOpening] = useState(true);
  const progress = useTransitionProgress(isOpen, () =>
    isOpen ? setIsOpening(false) : removeSheet(id),
  );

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
      <Pressable
        role="button"
        aria-label={t('common.close')}
        disabled={!isOpen}
        onPress={dismiss}
        style={styles.dismissArea}
      />
      <Animated.View
        role="dialog"
        onAccessibilityEscape={dismiss}
        style={[
          styles.panel,
          !isOpen && styles.closingPanel,
          { paddingBottom: insets.bottom, transform: [{ translateY }] },
        ]}
      >
        <GestureDetector gesture={swipeDown}>
          <View collapsable={false} style={styles.handleArea}>
            <View style={styles.handle} />
          </View>
        </GestureDetector>
        <SheetDirtyRefContext value={isDirtyRef}>
          <SheetContent Component={Component} props={props} onClose={close} />
        </SheetDirtyRefContext>
      </Animated.View>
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
