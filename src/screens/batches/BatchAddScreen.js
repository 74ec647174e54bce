import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import useBatchLabels from '../../components/batches/useBatchLabels';
import withBatch from '../../components/batches/withBatch';
import EmptyState from '../../components/feedback/EmptyState';
import { showToast } from '../../components/feedback/Toaster';
import ShipmentPicker from '../../components/shipments/ShipmentPicker';
import { useTranslation } from '../../i18n';
import { addToBatch, useBatchCandidates } from '../../store/batches';

function BatchAddScreen({ batch, navigation }) {
  const { t } = useTranslation();
  const { name, destination } = useBatchLabels(batch);
  const candidates = useBatchCandidates(batch);

  async function addShipments(shipments) {
    const { changed } = await addToBatch(
      batch.id,
      shipments.map(({ id }) => id),
    );
    showToast(t('batches.added', { count: changed.length }));
    navigation.goBack();
  }

  return (
    <ShipmentPicker
      title={t('batches.addShipments')}
      subtitle={name}
      shipments={candidates}
      getSubmitLabel={number => t('batches.addCount', { number })}
      onSubmit={addShipments}
      emptyState={
        batch.state === 'open' ? (
          <EmptyState
            title={t('batches.noCandidates', { destination })}
            message={t('batches.noCandidatesHint')}
            action={{
              label: t('shipments.newShipment'),
              icon: Plus,
              onPress: () => navigation.navigate('ShipmentForm'),
            }}
          />
        ) : (
          <EmptyState icon={Truck} title={t('errors.batch_not_open')} />
        )
      }
    />
  );
}

export default withBatch(BatchAddScreen);
