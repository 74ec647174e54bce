import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { sortNewestFirst } from '../../domain/ordering';
import { useFormatters, useTranslation } from '../../i18n';
import { useShipment } from '../../store/shipments';
import AppText from '../AppText';
import Avatar from '../Avatar';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import ListRow from '../ListRow';
import Column from '../layout/Column';
import DividedRows from '../layout/DividedRows';
import Row from '../layout/Row';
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
      <Row gap="md">
        <Avatar name={driverName} />
        <Column isFlexible>
          <AppText variant="strong" numberOfLines={2}>
            {driverName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('driverCash.oldest', {
              time: formatDateTime(payments.at(-1).at),
            })}
          </AppText>
        </Column>
        <AppText variant="title">{formatNumber(amount)}</AppText>
      </Row>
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
