import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';

import { getAmountsDue } from '../../domain/money';
import { getPrimaryAction } from '../../domain/primaryAction';
import { getStatusOptions } from '../../domain/transitions';
import { useTranslation } from '../../i18n';
import { STATUS_ICONS } from '../StatusBadge';
import Footer from '../layout/Footer';
import { openCollectSheet } from '../payments/CollectSheet';
import { printReceipt } from '../printing/print';
import useAdvanceReturn from '../returns/useAdvanceReturn';
import useStatusChange from '../shipments/useStatusChange';
import { openPickupSheet } from './PickupSheet';
import useActionPicker from './useActionPicker';

export default function DetailFooter({ shipment, user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestStatusChange = useStatusChange();
  const advanceReturn = useAdvanceReturn();
  const pickAction = useActionPicker(shipment);
  const statusOptions = getStatusOptions(shipment, user);
  const primaryAction = getPrimaryAction(shipment, user);

  function pickStatus() {
    pickAction({
      title: t('bulk.changeStatus'),
      subtitle: t('shipmentDetail.currentStatus', {
        status: t(`status.${shipment.status}`),
      }),
      actions: statusOptions.map(({ to, blocker }) => ({
        label: t(`status.${to}`),
        icon: STATUS_ICONS[to],
        tone: to,
        blocker,
        run: () => requestStatusChange([shipment], to),
      })),
    });
  }

  function getButtonProps({ type, side, to }) {
    switch (type) {
      case 'correct':
        return {
          label: t('common.correct'),
          icon: Pencil,
          onPress: () =>
            navigation.navigate('ShipmentForm', { shipmentId: shipment.id }),
        };
      case 'pickup':
        return {
          label: t('pickup.start'),
          onPress: () => openPickupSheet(shipment),
        };
      case 'collect':
        return {
          label: t('payments.collectAmount', {
            amount: getAmountsDue(shipment)[side],
          }),
          icon: Banknote,
          onPress: () => openCollectSheet(shipment.id, { side }),
        };
      case 'advanceReturn':
        return {
          label: t(`returns.next.${to}.action`),
          onPress: () => advanceReturn(shipment, to),
        };
      case 'printReceipt':
        return {
          label: t('shipmentDetail.actions.printReceipt'),
          icon: Printer,
          onPress: () => printReceipt(shipment.id),
        };
      default:
        return {
          label: t(`shipmentDetail.advance.${to}`),
          onPress: () => requestStatusChange([shipment], to),
        };
    }
  }

  if (!primaryAction && statusOptions.length === 0) {
    return null;
  }
  return (
    <Footer
      secondaryAction={
        statusOptions.length > 0 && {
          label: t('bulk.changeStatus'),
          onPress: pickStatus,
        }
      }
      primaryAction={primaryAction && getButtonProps(primaryAction)}
    />
  );
}
