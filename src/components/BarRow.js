import { StyleSheet } from 'react-native';
import AppText from './AppText';
import ProgressBar from './ProgressBar';
import Row from './layout/Row';

/** One line of a horizontal bar chart. `ratio` is 0 to 1. */
export default function BarRow({ label, value, ratio, tone }) {
  return (
    <Row>
      <AppText variant="small" style={styles.label}>
        {label}
      </AppText>
      <ProgressBar ratio={ratio} tone={tone} style={styles.bar} />
      <Row style={styles.value}>
        <AppText variant="smallStrong">{value}</AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { width: '34%' },
  bar: { flex: 1 },
  value: { minWidth: 60, justifyContent: 'flex-end' },
});
