import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';
import { TOUCH_TARGET, createThemedStyles, radius, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function Chip({
  label,
  icon,
  hasMenu = false,
  isIconOnly = false,
  isSelected = false,
  ...touchableProps
}) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-label={isIconOnly ? label : undefined}
      aria-selected={isSelected}
      {...touchableProps}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        {!isIconOnly && (
          <AppText variant="smallStrong" color={color} numberOfLines={1}>
            {label}
          </AppText>
        )}
        {hasMenu && <Icon icon={ChevronDown} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedChip: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
}));
