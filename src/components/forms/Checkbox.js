import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, spacing } from '../../theme';
import AppText from '../AppText';
import Touchable from '../Touchable';
import CheckMark from './CheckMark';

export default function Checkbox({ label, isChecked, isDisabled, onChange }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <CheckMark isChecked={isChecked} />
      <AppText variant="strong" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1 },
});
