import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n';
import AppText from '../AppText';

/** The signed amount at the end of a row: green for money in, struck through when voided. */
export default function RowAmount({ amount, isVoided = false }) {
  const { formatSignedNumber } = useFormatters();
  const activeColor = amount > 0 ? 'success' : 'text';
  return (
    <AppText
      variant="code"
      color={isVoided ? 'textSecondary' : activeColor}
      style={isVoided && styles.voided}
    >
      {formatSignedNumber(amount)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  voided: { textDecorationLine: 'line-through' },
});
