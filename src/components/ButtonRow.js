import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import Button from './Button';

/** An outlined and a filled pill side by side. Each action holds `Button` props and is optional. */
export default function ButtonRow({ secondaryAction, primaryAction }) {
  return (
    <View style={styles.row}>
      {secondaryAction && (
        <Button variant="outlined" style={styles.button} {...secondaryAction} />
      )}
      {primaryAction && <Button style={styles.button} {...primaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
