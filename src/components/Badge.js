import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

export default function Badge({
  label,
  icon,
  tone = 'neutral',
  numberOfLines = 1,
}) {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].fill }]}>
      {icon && <Icon icon={icon} size={13} tone={tone} />}
      <AppText
        variant="label"
        tone={tone}
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1 },
});
