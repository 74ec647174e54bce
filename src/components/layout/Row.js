import { StyleSheet, View } from 'react-native';
import { gapStyles } from './gapStyles';

/** Children side by side. `gap` names a spacing token; `isSpread` pushes them to both ends. */
export default function Row({
  gap = 'sm',
  isSpread = false,
  style,
  ...viewProps
}) {
  return (
    <View
      {...viewProps}
      style={[styles.row, isSpread && styles.spread, gapStyles[gap], style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
});
