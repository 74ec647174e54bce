import { useFormatters } from '../../i18n';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Card from '../Card';
import Column from '../layout/Column';
import Row from '../layout/Row';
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
      <Row gap="md">
        <Avatar name={employee.name} />
        <Column isFlexible>
          <AppText variant="strong" numberOfLines={1}>
            {employee.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {joinParts(branchLabel, loadLabel ?? roleLabel)}
          </AppText>
        </Column>
        <AppText variant="title">
          {formatPercent(performance?.completionRate)}
        </AppText>
      </Row>
      <PerformanceFigures performance={performance} />
    </Card>
  );
}
