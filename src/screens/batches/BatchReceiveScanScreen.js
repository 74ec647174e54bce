import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import ButtonRow from '../../components/ButtonRow';
import ProgressBar from '../../components/ProgressBar';
import MissingRows from '../../components/batches/MissingRows';
import ScanLog from '../../components/batches/ScanLog';
import useBatchLabels from '../../components/batches/useBatchLabels';
import useBatchReceiving from '../../components/batches/useBatchReceiving';
import useScanLog from '../../components/batches/useScanLog';
import withBatch from '../../components/batches/withBatch';
import useAction from '../../components/feedback/useAction';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import Scanner from '../../components/scanner/Scanner';
import { requestConfirmation } from '../../components/sheets/ConfirmSheet';
import Sheet from '../../components/sheets/Sheet';
import { getBatchReceiveBlocker } from '../../domain/batches';
import { useFormatters, useTranslation } from '../../i18n';
import { showSheet } from '../../store/overlayStore';
import { useReceivingScans } from '../../store/receivingScans';
import { findCachedShipment } from '../../store/shipments';

function MissingSheet({ shipments, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('batches.scan.notSeen', { number: shipments.length })}
      primaryAction={{
        label: t('batches.scan.keepScanning'),
        onPress: () => onClose(),
      }}
    >
      <MissingRows shipments={shipments} />
    </Sheet>
  );
}

function BatchReceiveScanScreen({ batch, navigation }) {
  const { t } = useTranslation();
  const { joinParts } = useFormatters();
  const { origin } = useBatchLabels(batch);
  const { entries, logScan } = useScanLog();
  const { awaitedShipments, receiveShipments } = useBatchReceiving(batch);
  const { scannedIds, addScan, deleteSavedScans } = useReceivingScans(batch.id);
  const { run, isRunning } = useAction();
  const isReceivedRef = useRef(false);

  const scannedShipments = awaitedShipments.filter(({ id }) =>
    scannedIds.has(id),
  );
  const unseenShipments = awaitedShipments.filter(
    ({ id }) => !scannedIds.has(id),
  );
  const scannedCount = scannedShipments.length;
  const isComplete = unseenShipments.length === 0;

  usePreventRemove(scannedCount > 0, async ({ data }) => {
    const canLeave =
      isReceivedRef.current ||
      (await requestConfirmation({
        title: t('batches.scan.discardQuestion', { count: scannedCount }),
        message: t('batches.scan.discardDetail'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('batches.scan.keepScanning'),
        isDestructive: true,
      }));
    if (canLeave) {
      deleteSavedScans();
      navigation.dispatch(data.action);
    }
  });

  function handleCode(text) {
    const shipment = findCachedShipment(text);
    const refusal = shipment
      ? getBatchReceiveBlocker(shipment, batch)
      : 'not_in_batch';
    logScan({
      text,
      shipment,
      refusal,
      isDuplicate: !refusal && scannedIds.has(shipment.id),
    });
    if (!refusal) {
      addScan(shipment.id);
    }
  }

  async function submitReceipt() {
    isReceivedRef.current = await receiveShipments(scannedShipments);
    if (isReceivedRef.current) {
      deleteSavedScans();
      navigation.goBack();
    }
  }

  return (
    <Scanner
      title={t('batches.receiveBatch')}
      subtitle={joinParts(
        t('batches.fromOrigin', { origin }),
        t('common.shipmentCount', { count: batch.shipmentIds.length }),
      )}
      hint={t('batches.scan.hint')}
      onCode={handleCode}
    >
      <Row isSpread>
        <Column isFlexible>
          <AppText variant="title" accessibilityLiveRegion="polite">
            {t('batches.scan.progress', {
              number: scannedCount,
              total: awaitedShipments.length,
            })}
          </AppText>
        </Column>
        <Badge
          tone={isComplete ? 'success' : 'danger'}
          label={
            isComplete
              ? t('batches.scan.complete')
              : t('batches.scan.notSeen', { number: unseenShipments.length })
          }
        />
      </Row>
      <ProgressBar ratio={scannedCount / awaitedShipments.length} />
      <ScanLog entries={entries} />
      <ButtonRow
        secondaryAction={
          !isComplete && {
            label: t('batches.scan.seeMissing'),
            onPress: () =>
              showSheet(MissingSheet, { shipments: unseenShipments }),
          }
        }
        primaryAction={{
          label: t('batches.receiveCount', { number: scannedCount }),
          isDisabled: scannedCount === 0,
          isLoading: isRunning,
          onPress: () => run(submitReceipt),
        }}
      />
    </Scanner>
  );
}

export default withBatch(BatchReceiveScanScreen);
