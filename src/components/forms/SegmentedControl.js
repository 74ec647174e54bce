import { View } from 'react-native';
import { useFormatters } from '../../i18n';
import { TOUCH_TARGET, createThemedStyles, radius, spacing } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

function OptionCount({ count }) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  return (
    <View style={styles.count}>
      <AppText variant="label" color="onPrimary">
        {formatNumber(count)}
      </AppText>
    </View>
  );
}

/** One choice among two or three `options`, each `{value, label, icon?, count?}`. */
export default function SegmentedControl({
  label,
  options,
  value,
  isDisabled = false,
  onChange,
}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && (
                <Icon icon={option.icon} size={16} color={color} />
              )}
              <AppText
                variant="smallStrong"
                color={color}
                isCentered
                style={styles.label}
              >
                {option.label}
              </AppText>
              {option.count > 0 && <OptionCount count={option.count} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.tint,
  },
  target: { flex: 1, minHeight: TOUCH_TARGET, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: 10,
  },
  selected: {
    backgroundColor: colors.raised,
    boxShadow: `0 1px 3px ${colors.shadowStrong}`,
  },
  label: { flexShrink: 1 },
  count: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
