import { useMemo } from 'react';
import { getAwaitedShipments } from '../../domain/batches';
import { useTranslation } from '../../i18n';
import { receiveBatch } from '../../store/batches';
import { useShipmentsById } from '../../store/shipments';
import { showToast } from '../feedback/Toaster';
import { requestConfirmation } from '../sheets/ConfirmSheet';
import MissingRows from './MissingRows';

/**
 * The `awaitedShipments` of `batch`, and `receiveShipments(shipments)`, which asks before it flags
 * the others as missing and resolves with whether it queued the receipt.
 */
export default function useBatchReceiving(batch) {
  const { t } = useTranslation();
  const members = useShipmentsById(batch.shipmentIds);
  const awaitedShipments = useMemo(
    () => getAwaitedShipments(members, batch),
    [members, batch],
  );

  async function receiveShipments(shipments) {
    const receivedIds = new Set(shipments.map(({ id }) => id));
    const newlyMissing = awaitedShipments.filter(
      ({ id, isMissing }) => !receivedIds.has(id) && !isMissing,
    );
    const isConfirmed =
      newlyMissing.length === 0 ||
      (await requestConfirmation({
        title: t('batches.flagQuestion', { count: newlyMissing.length }),
        message: t('batches.flagDetail'),
        confirmLabel: t('batches.receiveAndFlag'),
        content: <MissingRows shipments={newlyMissing} />,
      }));
    if (isConfirmed) {
      const { receivedCount } = await receiveBatch(batch.id, [...receivedIds]);
      showToast(
        receivedCount > 0
          ? t('batches.received', { count: receivedCount })
          : t('batches.markedReceived'),
      );
    }
    return isConfirmed;
  }

  return { awaitedShipments, receiveShipments };
}
