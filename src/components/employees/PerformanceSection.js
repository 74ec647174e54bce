import { LIMITS } from '../../domain/rules';
import { useFormatters, useTranslation } from '../../i18n';
import { useEmployeePerformance } from '../../store/employees';
import AppText from '../AppText';
import Card from '../Card';
import DateRangeChips from '../dates/DateRangeChips';
import useDateRange from '../dates/useDateRange';
import QueryPlaceholder from '../feedback/QueryPlaceholder';
import StaleDataNote from '../feedback/StaleDataNote';
import Column from '../layout/Column';
import Row from '../layout/Row';
import PerformanceFigures from './PerformanceFigures';
import useEmployeeLabels from './useEmployeeLabels';

function PerformanceCard({ employee, performance }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { loadLabel } = useEmployeeLabels(employee, performance);
  return (
    <Card>
      <Row gap="md">
        <Column isFlexible>
          <AppText variant="strong">{t('dashboard.completionRate')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {loadLabel}
          </AppText>
        </Column>
        <AppText variant="heading">
          {formatPercent(performance?.completionRate)}
        </AppText>
      </Row>
      <PerformanceFigures performance={performance} />
      <AppText variant="caption" color="textSecondary">
        {t('employees.rateExplanation', { hours: LIMITS.overdueHours })}
      </AppText>
    </Card>
  );
}

/** A driver's figures, for a period that starts as `initialPeriod` (see `useDateRange`). */
export default function PerformanceSection({ employee, initialPeriod }) {
  const dateRange = useDateRange(initialPeriod);
  const query = useEmployeePerformance(dateRange.range);
  return (
    <>
      <DateRangeChips dateRange={dateRange} />
      {query.data ? (
        <PerformanceCard
          employee={employee}
          performance={query.data.find(row => row.userId === employee.id)}
        />
      ) : (
        <QueryPlaceholder query={query} shape="chart" count={1} isCompact />
      )}
      <StaleDataNote query={query} />
    </>
  );
}
