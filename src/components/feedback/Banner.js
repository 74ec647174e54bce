import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, radius, spacing, useTheme } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import OptionalTouchable from '../OptionalTouchable';

export default function Banner({
  message,
  icon = Info,
  tone = 'warning',
  onPress,
}) {
  const { tones } = useTheme();
  return (
    <OptionalTouchable
      role={onPress ? 'button' : 'alert'}
      onPress={onPress}
      style={[styles.banner, { backgroundColor: tones[tone].fill }]}
    >
      <Icon icon={icon} size={18} tone={tone} />
      <AppText variant="smallStrong" tone={tone} style={styles.message}>
        {message}
      </AppText>
      {onPress && <Icon icon={ChevronRight} size={18} tone={tone} />}
    </OptionalTouchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  message: { flex: 1 },
});
