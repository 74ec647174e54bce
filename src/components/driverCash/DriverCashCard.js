import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { sortNewestFirst } from '../../domain/ordering';
import { useFormatters, useTranslation } from '../../i18n';
import { useShipment } from '../../store/shipments';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import DriverHeading from '../employees/DriverHeading';
import ListRow from '../ListRow';
import DividedRows from '../layout/DividedRows';
import { openHandoverSheet } from './HandoverSheet';

function HeldPayment({ payment }) {
  const { t } = useTranslation();
  const { formatCode, formatDateTime, formatNumber, joinParts } =
    useFormatters();
  const navigation = useNavigation();
  const { shipmentId, kind, at, amount } = payment;
  const { shipment } = useShipment(shipmentId);
  return (
    <ListRow
      title={shipment && formatCode(shipment.code)}
      subtitle={joinParts(t(`common.paymentKinds.${kind}`), formatDateTime(at))}
      trailing={<AppText variant="strong">{formatNumber(amount)}</AppText>}
      onPress={() => navigation.navigate('ShipmentDetail', { shipmentId })}
    />
  );
}

/** `driverCash` is a row of `useDriverCash`. */
export default function DriverCashCard({ driverCash }) {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatters();
  const { driverId, driverName, amount } = driverCash;
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [driverId]);
  const payments = sortNewestFirst(driverCash.payments, 'at');
  return (
    <Card>
      <DriverHeading
        name={driverName}
        caption={t('driverCash.oldest', {
          time: formatDateTime(payments.at(-1).at),
        })}
      >
        <AppText variant="title">{formatNumber(amount)}</AppText>
      </DriverHeading>
      <ButtonRow
        secondaryAction={{
          label: isExpanded
            ? t('common.hideText')
            : t('driverCash.paymentCount', { count: payments.length }),
          onPress: () => setIsExpanded(!isExpanded),
        }}
        primaryAction={{
          label: t('driverCash.receive'),
          onPress: () => openHandoverSheet(driverCash),
        }}
      />
      {isExpanded && (
        <DividedRows>
          {payments.map(payment => (
            <HeldPayment key={payment.id} payment={payment} />
          ))}
        </DividedRows>
      )}
    </Card>
  );
}
