import { STATUSES } from '../../domain/rules';
import { useFormatters, useTranslation } from '../../i18n';
import AppText from '../AppText';
import BarRow from '../BarRow';
import Card from '../Card';

/** `counts` maps each status to its number of shipments. */
export default function StatusCard({ counts }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const statuses = STATUSES.filter(status => counts[status] > 0).sort(
    (first, second) => counts[second] - counts[first],
  );
  return (
    <Card title={t('reports.byStatus')}>
      {statuses.map(status => (
        <BarRow
          key={status}
          label={t(`status.${status}`)}
          value={formatNumber(counts[status])}
          ratio={counts[status] / counts[statuses[0]]}
          tone={status}
        />
      ))}
      {statuses.length === 0 && (
        <AppText variant="small" color="textSecondary">
          {t('reports.noShipments')}
        </AppText>
      )}
    </Card>
  );
}
