import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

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
      style={[{ gap: spacing[gap] }, isFlexible && styles.flexible, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
