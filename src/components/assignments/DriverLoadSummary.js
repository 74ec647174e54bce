import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { LIMITS } from '../../domain/rules';
import { useFormatters, useTranslation } from '../../i18n';
import Badge from '../Badge';
import DriverHeading from '../employees/DriverHeading';
import StatRow from '../StatRow';
import Row from '../layout/Row';

/** The content of a card for a `load` of `useDriverLoads`. `trailing` ends the name's row. */
export default function DriverLoadSummary({ load, trailing }) {
  const { t } = useTranslation();
  const { formatNumber, formatPhone } = useFormatters();
  const { driver, shipments, overdueCount } = load;
  return (
    <>
      <DriverHeading name={driver.name} caption={formatPhone(driver.phone)}>
        {shipments.length === 0 && (
          <Badge tone="success" label={t('assignments.free')} />
        )}
        {trailing}
      </DriverHeading>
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
