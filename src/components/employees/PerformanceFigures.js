import { isRateLow } from '../../domain/employees';
import { useFormatters, useTranslation } from '../../i18n';
import ProgressBar from '../ProgressBar';
import StatRow from '../StatRow';

/** The completion bar and four figures of a `performance` row. An unknown figure is a dash. */
export default function PerformanceFigures({ performance = {} }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { completionRate } = performance;
  const stats = [
    'assigned',
    'delivered',
    'returned',
    'averageDeliveryHours',
  ].map(name => ({
    label: t(`employees.figures.${name}`),
    value: performance[name] == null ? '–' : formatNumber(performance[name], 1),
  }));
  return (
    <>
      <ProgressBar
        ratio={completionRate}
        tone={isRateLow(completionRate) ? 'warning' : 'success'}
      />
      <StatRow stats={stats} variant="code" />
    </>
  );
}
