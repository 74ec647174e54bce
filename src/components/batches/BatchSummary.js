import Phone from 'lucide-react-native/icons/phone';
import Truck from 'lucide-react-native/icons/truck';
import { buildCallUrl } from '../../domain/contactUrls';
import { useFormatters, useTranslation } from '../../i18n';
import Card from '../Card';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import StatRow from '../StatRow';
import SyncBadge from '../SyncBadge';
import ValueRow from '../ValueRow';
import Column from '../layout/Column';
import Divider from '../layout/Divider';
import Row from '../layout/Row';
import RouteLabel from '../shipments/RouteLabel';
import useOpenLink from '../useOpenLink';
import BatchStateBadge from './BatchStateBadge';

function VehicleRow({ batch }) {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const openLink = useOpenLink();
  const { vehiclePlate, driverPhone } = batch;
  return (
    <ListRow
      icon={Truck}
      title={vehiclePlate ?? t('batches.vehicle')}
      subtitle={driverPhone && formatPhone(driverPhone)}
      trailing={
        driverPhone && (
          <IconButton
            icon={Phone}
            hasTile
            label={t('batches.callDriver')}
            onPress={() => openLink(buildCallUrl(driverPhone))}
          />
        )
      }
    />
  );
}

/** The route, totals, times and vehicle of `batch`. `totals` is from `summarizeShipments`. */
export default function BatchSummary({ batch, totals }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney, formatNumber } = useFormatters();
  const timeFields = ['createdAt', 'dispatchedAt', 'receivedAt'].filter(
    field => batch[field],
  );
  return (
    <>
      <Card>
        <Row isSpread>
          <Column isFlexible>
            <RouteLabel record={batch} variant="title" color="text" />
          </Column>
          <BatchStateBadge state={batch.state} />
        </Row>
        <SyncBadge record={batch} />
        <StatRow
          stats={[
            {
              label: t('menu.routes.Shipments'),
              value: formatNumber(totals.count),
            },
            {
              label: t('shipmentForm.fields.pieces'),
              value: formatNumber(totals.pieces),
            },
            {
              label: t('batches.weight'),
              value: formatNumber(totals.weightKg, 1),
            },
          ]}
        />
        <Divider />
        <Column gap="xs">
          <ValueRow
            label={t('batches.receiverDue')}
            value={formatMoney(totals.receiverDue)}
          />
          {totals.senderDue > 0 && (
            <ValueRow
              label={t('batches.senderDue')}
              value={formatMoney(totals.senderDue)}
              tone="warning"
            />
          )}
          {timeFields.map(field => (
            <ValueRow
              key={field}
              label={t(`batches.times.${field}`)}
              value={formatDateTime(batch[field])}
            />
          ))}
        </Column>
      </Card>
      {Boolean(batch.vehiclePlate || batch.driverPhone) && (
        <Card padding="rows">
          <VehicleRow batch={batch} />
        </Card>
      )}
    </>
  );
}
