import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { LIMITS } from '../../domain/rules';
import { useFormatters, useTranslation } from '../../i18n';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Badge from '../Badge';
import StatRow from '../StatRow';
import Column from '../layout/Column';
import Row from '../layout/Row';

/** The content of a card for a `load` of `useDriverLoads`. `trailing` ends the name's row. */
export default function DriverLoadSummary({ load, trailing }) {
  const { t } = useTranslation();
  const { formatNumber, formatPhone } = useFormatters();
  const { driver, shipments, overdueCount } = load;
  return (
    <>
      <Row gap="md">
        <Avatar name={driver.name} />
        <Column isFlexible>
          <AppText variant="strong" numberOfLines={2}>
            {driver.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatPhone(driver.phone)}
          </AppText>
        </Column>
        {shipments.length === 0 && (
          <Badge tone="success" label={t('assignments.free')} />
        )}
        {trailing}
      </Row>
      {shipments.length > 0 && (
        <StatRow
          variant="code"
          stats={[
            {
              label: t('status.assigned'),
              value: formatNumber(load.assignedCount),
            },
            {
              label: t('status.out_for_delivery'),
              value: formatNumber(load.outForDeliveryCount),
            },
            {
              label: t('assignments.toCollect'),
              value: formatNumber(load.amountDue),
            },
          ]}
        />
      )}
      {overdueCount > 0 && (
        <Row>
          <Badge
            icon={ClockAlert}
            tone="danger"
            label={t('assignments.overdueCount', {
              number: overdueCount,
              hours: LIMITS.overdueHours,
            })}
          />
        </Row>
      )}
    </>
  );
}
