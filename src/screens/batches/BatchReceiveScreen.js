import Warehouse from 'lucide-react-native/icons/warehouse';
import useBatchLabels from '../../components/batches/useBatchLabels';
import useBatchReceiving from '../../components/batches/useBatchReceiving';
import withBatch from '../../components/batches/withBatch';
import Banner from '../../components/feedback/Banner';
import EmptyState from '../../components/feedback/EmptyState';
import useAction from '../../components/feedback/useAction';
import ShipmentPicker from '../../components/shipments/ShipmentPicker';
import { useFormatters, useTranslation } from '../../i18n';

function BatchReceiveScreen({ batch, navigation }) {
  const { t } = useTranslation();
  const { joinParts } = useFormatters();
  const { name, origin } = useBatchLabels(batch);
  const { awaitedShipments, receiveShipments } = useBatchReceiving(batch);
  const { run } = useAction();

  async function submitReceipt(shipments) {
    if (await receiveShipments(shipments)) {
      navigation.goBack();
    }
  }

  return (
    <ShipmentPicker
      title={t('batches.receiveBatch')}
      subtitle={joinParts(t('batches.fromOrigin', { origin }), name)}
      shipments={awaitedShipments}
      isAllPreselected
      header={<Banner tone="info" message={t('batches.untickHint')} />}
      getSubmitLabel={number => t('batches.receiveCount', { number })}
      onSubmit={submitReceipt}
      emptyState={
        <EmptyState
          icon={Warehouse}
          title={t('batches.allArrived')}
          action={
            batch.state === 'dispatched' && {
              label: t('batches.markReceived'),
              onPress: () => run(() => submitReceipt([])),
            }
          }
        />
      }
    />
  );
}

export default withBatch(BatchReceiveScreen);
