import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import Button from './Button';
import useIsNarrowWindow from './layout/useIsNarrowWindow';

/** An outlined and a filled pill side by side. Each action holds `Button` props and is optional. */
export default function ButtonRow({ secondaryAction, primaryAction }) {
  // In a narrow window, an icon makes the label of a half-width button wrap.
  const isNarrow = useIsNarrowWindow() && secondaryAction && primaryAction;
  const overrides = isNarrow ? { icon: undefined } : {};
  return (
    <View style={styles.row}>
      {secondaryAction && (
        <Button
          variant="outlined"
          style={styles.button}
          {...secondaryAction}
          {...overrides}
        />
      )}
      {primaryAction && (
        <Button style={styles.button} {...primaryAction} {...overrides} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
