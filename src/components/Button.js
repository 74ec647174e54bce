import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  TOUCH_TARGET,
  createThemedStyles,
  radius,
  spacing,
  useTheme,
} from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const CONTENT_COLORS = {
  filled: 'onPrimary',
  outlined: 'primary',
  danger: 'onPrimary',
  text: 'primary',
};

const DOUBLE_TAP_INTERVAL = 400;

/** A queued write finishes between the taps of a double tap, so the second would act on the result. */
function useDoubleTapGuard(onPress) {
  const [isLocked, setIsLocked] = useState(false);
  useEffect(() => {
    if (isLocked) {
      const timer = setTimeout(() => setIsLocked(false), DOUBLE_TAP_INTERVAL);
      return () => clearTimeout(timer);
    }
  }, [isLocked]);

  function handlePress() {
    setIsLocked(true);
    onPress();
  }
  return { isLocked, handlePress };
}

/** `variant` is 'filled', 'outlined', 'danger' or 'text'. */
export default function Button({
  label,
  icon,
  variant = 'filled',
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isLocked, handlePress } = useDoubleTapGuard(onPress);
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      disabled={isDisabled || isLoading || isLocked}
      onPress={handlePress}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} size={18} color={color} />}
      <AppText variant="strong" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  filled: { backgroundColor: colors.primary },
  outlined: { borderColor: colors.primary },
  danger: { backgroundColor: colors.danger },
  label: { flexShrink: 1 },
}));
