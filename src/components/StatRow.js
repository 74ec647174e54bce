import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import AppText, { fitWholeWords } from './AppText';
import OptionalTouchable from './OptionalTouchable';

/** Figures side by side with dividers. `stats` is a list of `{label, value, tone?, onPress?}`. */
export default function StatRow({ stats, variant = 'title' }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, tone, onPress }, index) => (
        <OptionalTouchable
          key={label}
          onPress={onPress}
          style={[
            styles.stat,
            onPress && styles.pressableStat,
            index > 0 && styles.divided,
          ]}
        >
          <AppText
            variant={variant}
            style={value.length > 8 && styles.longValue}
            tone={tone}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            isCentered
            {...fitWholeWords(label)}
          >
            {label}
          </AppText>
        </OptionalTouchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  stat: { flex: 1, alignItems: 'center', paddingHorizontal: 2 },
  // Only the size changes: the line height keeps the labels level.
  longValue: { fontSize: 14 },
  pressableStat: { minHeight: 48 },
  divided: { borderStartWidth: 1, borderColor: colors.border },
}));
