import useBatchLabels from '../../components/batches/useBatchLabels';
import withBatch from '../../components/batches/withBatch';
import EmptyState from '../../components/feedback/EmptyState';
import { showToast } from '../../components/feedback/Toaster';
import ShipmentPicker from '../../components/shipments/ShipmentPicker';
import { useTranslation } from '../../i18n';
import { removeFromBatch } from '../../store/batches';
import { useShipmentsById } from '../../store/shipments';

function BatchRemoveScreen({ batch, navigation }) {
  const { t } = useTranslation();
  const { name } = useBatchLabels(batch);
  const members = useShipmentsById(batch.shipmentIds);

  async function removeShipments(shipments) {
    await removeFromBatch(
      batch.id,
      shipments.map(({ id }) => id),
    );
    showToast(t('batches.removed', { count: shipments.length }));
    navigation.goBack();
  }

  return (
    <ShipmentPicker
      title={t('batches.removeShipments')}
      subtitle={name}
      shipments={members}
      getSubmitLabel={number => t('batches.removeCount', { number })}
      onSubmit={removeShipments}
      emptyState={<EmptyState title={t('batches.empty')} />}
    />
  );
}

export default withBatch(BatchRemoveScreen);
