import { StyleSheet, View } from 'react-native';
import PaperText from './PaperText';
import { convertDotsToDp } from './dots';

/** A `label` that wraps, and its `value` at the end of the line. Without a `value` it renders nothing. */
export default function PaperRow({
  label,
  value,
  variant = 'body',
  valueVariant = variant,
}) {
  if (!value) {
    return null;
  }
  return (
    <View style={styles.row}>
      <PaperText variant={variant}>{label}</PaperText>
      <View style={styles.value}>
        <PaperText variant={valueVariant}>{value}</PaperText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: convertDotsToDp(12),
  },
  value: { maxWidth: '72%' },
});
