import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../i18n';
import { discardItem, retryItem } from '../../store/syncStore';
import useAction from '../feedback/useAction';
import { requestConfirmation } from '../sheets/ConfirmSheet';

/** The `Button` props of what the user can do with an outbox `item`. */
export default function useItemActions(item) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { run } = useAction();
  const { shipmentId, batchId } = item.summary;

  function createOpenAction() {
    if (shipmentId) {
      return {
        label: t('sync.openShipment'),
        onPress: () => navigation.navigate('ShipmentDetail', { shipmentId }),
      };
    }
    return (
      batchId && {
        label: t('sync.openBatch'),
        onPress: () => navigation.navigate('BatchDetail', { batchId }),
      }
    );
  }

  return {
    openAction: createOpenAction(),
    retryAction: {
      label: t('common.retry'),
      onPress: () => run(() => retryItem(item.id)),
    },
    /** `confirmation` holds the options of `requestConfirmation`; without it nothing is asked. */
    createDiscardAction: (label, confirmation) => ({
      label,
      onPress: () =>
        run(async () => {
          if (!confirmation || (await requestConfirmation(confirmation))) {
            await discardItem(item.id);
          }
        }),
    }),
  };
}
