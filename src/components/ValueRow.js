import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Row from './layout/Row';

/** A label at the start and its value at the end. `isTotal` emphasizes both. */
export default function ValueRow({ label, value, tone, isTotal = false }) {
  return (
    <Row isSpread gap="lg" style={styles.row}>
      <AppText
        variant={isTotal ? 'strong' : 'small'}
        color={isTotal ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText
        variant={isTotal ? 'code' : 'smallStrong'}
        tone={tone}
        style={styles.value}
      >
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { maxWidth: '60%' },
  value: { flexShrink: 1 },
});
