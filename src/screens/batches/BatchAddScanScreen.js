import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import ScanLog from '../../components/batches/ScanLog';
import useBatchLabels from '../../components/batches/useBatchLabels';
import useScanLog from '../../components/batches/useScanLog';
import withBatch from '../../components/batches/withBatch';
import useAction from '../../components/feedback/useAction';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import Scanner from '../../components/scanner/Scanner';
import { summarizeShipments } from '../../domain/batches';
import { useFormatters, useTranslation } from '../../i18n';
import {
  addToBatch,
  removeFromBatch,
  useBatchCandidates,
} from '../../store/batches';
import { findCachedShipment, useShipmentsById } from '../../store/shipments';

function BatchAddScanScreen({ batch, navigation }) {
  const { t } = useTranslation();
  const { formatWeight, joinParts } = useFormatters();
  const { name, destination } = useBatchLabels(batch);
  const { entries, logScan, removeEntry } = useScanLog();
  const { run } = useAction();
  const { count, weightKg } = summarizeShipments(
    useShipmentsById(batch.shipmentIds),
  );
  const remainingCount = useBatchCandidates(batch).length;

  /** Resolves with the reason why `shipment` was not added, or null. */
  async function addShipment(shipment) {
    try {
      const { skipped } = await addToBatch(batch.id, [shipment.id]);
      return skipped[0]?.reason ?? null;
    } catch (error) {
      return error.code ?? 'unknown';
    }
  }

  async function handleCode(text) {
    const shipment = findCachedShipment(text);
    const reason = shipment ? await addShipment(shipment) : 'not_found';
    const isDuplicate = reason === 'already_in_batch';
    logScan({
      text,
      shipment,
      isDuplicate,
      refusal: isDuplicate ? null : reason,
    });
  }

  async function undoScan(shipmentId) {
    await removeFromBatch(batch.id, [shipmentId]);
    removeEntry(shipmentId);
  }

  return (
    <Scanner
      title={t('batches.addShipments')}
      subtitle={joinParts(t('batches.toDestination', { destination }), name)}
      hint={t('batches.scan.hint')}
      onCode={handleCode}
    >
      <Row isSpread>
        <Column isFlexible>
          <AppText variant="title" accessibilityLiveRegion="polite">
            {t('batches.scan.inBatch', { number: count })}
          </AppText>
        </Column>
        {remainingCount > 0 ? (
          <Badge
            tone="waiting"
            label={t('batches.scan.remaining', { number: remainingCount })}
          />
        ) : (
          <Badge label={formatWeight(weightKg)} />
        )}
      </Row>
      <ScanLog
        entries={entries}
        onUndo={shipmentId => run(() => undoScan(shipmentId))}
      />
      <Button label={t('common.done')} onPress={navigation.goBack} />
    </Scanner>
  );
}

export default withBatch(BatchAddScanScreen);
