import { StyleSheet, View } from 'react-native';
import { gapStyles } from './gapStyles';

/** Children top to bottom. `gap` names a spacing token; `isFlexible` takes the free space. */
export default function Column({
  gap,
  isFlexible = false,
  style,
  ...viewProps
}) {
  return (
    <View
      {...viewProps}
      style={[gapStyles[gap], isFlexible && styles.flexible, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
