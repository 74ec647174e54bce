import { useFormatters } from '../../i18n';
import AppText from '../AppText';
import Card from '../Card';
import DriverHeading from './DriverHeading';
import PerformanceFigures from './PerformanceFigures';
import useEmployeeLabels from './useEmployeeLabels';

export default function DriverCard({ employee, performance, onPress }) {
  const { formatPercent, joinParts } = useFormatters();
  const { roleLabel, branchLabel, loadLabel } = useEmployeeLabels(
    employee,
    performance,
  );
  return (
    <Card onPress={() => onPress(employee)}>
      <DriverHeading
        name={employee.name}
        caption={joinParts(branchLabel, loadLabel ?? roleLabel)}
      >
        <AppText variant="title">
          {formatPercent(performance?.completionRate)}
        </AppText>
      </DriverHeading>
      <PerformanceFigures performance={performance} />
    </Card>
  );
}
