import { useNavigation } from '@react-navigation/native';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Truck from 'lucide-react-native/icons/truck';
import { getBatchEditBlocker } from '../../domain/batches';
import { useFormatters, useTranslation } from '../../i18n';
import { deleteBatch, dispatchBatch } from '../../store/batches';
import { showSheet } from '../../store/overlayStore';
import { useUser } from '../../store/sessionStore';
import ListRow from '../ListRow';
import { showToast } from '../feedback/Toaster';
import useAction from '../feedback/useAction';
import { requestConfirmation } from '../sheets/ConfirmSheet';
import { pickOption } from '../sheets/OptionSheet';
import UnpaidShippingBanner from '../shipments/UnpaidShippingBanner';
import BatchFormSheet from './BatchFormSheet';
import useBatchLabels from './useBatchLabels';

/** The origin's actions on `batch`. `totals` is from `summarizeShipments`. */
export default function useBatchActions(batch, totals) {
  const { t } = useTranslation();
  const { formatWeight, joinParts } = useFormatters();
  const navigation = useNavigation();
  const user = useUser();
  const { destination } = useBatchLabels(batch);
  const { run } = useAction();

  async function confirmDispatch() {
    const isConfirmed = await requestConfirmation({
      title: t('batches.dispatchQuestion', { destination }),
      message: t('batches.dispatchDetail'),
      confirmLabel: t('batches.dispatch'),
      content: (
        <>
          <ListRow
            icon={Truck}
            title={t('common.shipmentCount', { count: totals.count })}
            subtitle={joinParts(
              t('common.pieces', { count: totals.pieces }),
              formatWeight(totals.weightKg),
              batch.vehiclePlate,
            )}
          />
          <UnpaidShippingBanner totals={totals} />
        </>
      ),
    });
    if (isConfirmed) {
      await dispatchBatch(batch.id);
      showToast(t('batches.dispatched', { destination }));
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('batches.deleteQuestion'),
      message: t('batches.deleteDetail'),
      confirmLabel: t('batches.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      // Leaving first keeps the not-found state out of the closing transition.
      navigation.goBack();
      await deleteBatch(batch.id);
      showToast(t('batches.deleted'));
    }
  }

  async function pickAction() {
    const isEditable = !getBatchEditBlocker(batch, user);
    const options = [
      { value: 'edit', label: t('batches.editVehicle'), icon: Pencil },
      isEditable &&
        totals.count > 0 && {
          value: 'remove',
          label: t('batches.removeShipments'),
          icon: PackageMinus,
        },
      isEditable && {
        value: 'delete',
        label: t('batches.delete'),
        icon: Trash2,
        tone: 'danger',
      },
    ];
    const action = await pickOption({
      title: t('common.more'),
      options: options.filter(Boolean),
    });
    if (action === 'edit') {
      await showSheet(BatchFormSheet, { batch });
    } else if (action === 'remove') {
      navigation.navigate('BatchRemove', { batchId: batch.id });
    } else if (action === 'delete') {
      await confirmDeletion();
    }
  }

  return {
    requestDispatch: () => run(confirmDispatch),
    openActions: () => run(pickAction),
  };
}
