import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Send from 'lucide-react-native/icons/send';
import { useFormatters, useTranslation } from '../../i18n';
import ListRow from '../ListRow';
import { METHOD_ICONS } from '../payments/PaymentMethodFields';
import RowAmount from '../payments/RowAmount';

/** A wallet entry. An adjustment is the reversal of a voided payment. */
export default function LedgerRow({ entry }) {
  const { t } = useTranslation();
  const { formatCode, formatTime, joinParts } = useFormatters();
  const navigation = useNavigation();
  const amount = <RowAmount amount={entry.amount} />;

  if (entry.reason === 'payout') {
    return (
      <ListRow
        icon={Send}
        title={t('wallet.payout')}
        subtitle={joinParts(t('payouts.states.approved'), formatTime(entry.at))}
        trailing={amount}
      />
    );
  }
  const isReversal = entry.reason === 'adjustment';
  return (
    <ListRow
      icon={isReversal ? Ban : METHOD_ICONS[entry.paymentMethod]}
      tone={isReversal ? 'danger' : 'neutral'}
      title={formatCode(entry.shipmentCode)}
      subtitle={joinParts(
        t(`common.paymentKinds.${entry.paymentKind}`),
        isReversal
          ? t('payments.voided')
          : t(`common.paymentMethods.${entry.paymentMethod}`),
        formatTime(entry.at),
      )}
      trailing={amount}
      onPress={() =>
        navigation.navigate('ShipmentDetail', { shipmentId: entry.shipmentId })
      }
    />
  );
}
