import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { spacing } from '../theme';
import Button from './Button';

// Below this window width, an icon makes the label of a half-width button wrap.
const MIN_WIDTH_FOR_ICONS = 360;

/** An outlined and a filled pill side by side. Each action holds `Button` props and is optional. */
export default function ButtonRow({ secondaryAction, primaryAction }) {
  const { width } = useWindowDimensions();
  const isNarrow =
    secondaryAction && primaryAction && width < MIN_WIDTH_FOR_ICONS;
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
