import { isWithDriver } from '../domain/drivers';
import { sortByText } from '../domain/ordering';
import { requireRecord } from './connection';
import { useRecordStore } from './recordStore';
import { requireShipment } from './shipments';
import { useSyncStore } from './syncStore';

export const SERVER_CODE_TIMEOUT_MS = 3000;

function getShipments(ids) {
  const records = useRecordStore.getState();
  return ids.map(id => requireShipment(records, id));
}

function isAwaitingServerCode(shipment) {
  return (
    Boolean(shipment) &&
    shipment.code === shipment.tempCode &&
    !shipment.hasSyncFailure
  );
}

function waitForServerCodes(ids) {
  const isSettled = ({ shipments }) =>
    !ids.some(id => isAwaitingServerCode(shipments.get(id)));

  return new Promise(resolve => {
    if (
      !useSyncStore.getState().isOnline ||
      isSettled(useRecordStore.getState())
    ) {
      resolve();
      return;
    }
    const timer = setTimeout(stopWaiting, SERVER_CODE_TIMEOUT_MS);
    const unsubscribe = useRecordStore.subscribe(records => {
      if (isSettled(records)) {
        stopWaiting();
      }
    });
    function stopWaiting() {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

/**
 * Returns a snapshot of the shipments, so that every page of a job carries the same code.
 * Online, it first waits up to SERVER_CODE_TIMEOUT_MS for the codes of new shipments.
 */
export async function loadShipmentsToPrint(ids) {
  await waitForServerCodes(ids);
  return getShipments(ids);
}

export function getManifest(batchId) {
  const { batches, shipments } = useRecordStore.getState();
  const batch = requireRecord(batches, batchId);
  const rows = batch.shipmentIds.map(id => shipments.get(id)).filter(Boolean);
  return { batch, shipments: sortByText(rows, 'code') };
}

export function getRunSheet(driverId) {
  const { users, shipmentList } = useRecordStore.getState();
  const rows = shipmentList.filter(
    shipment => isWithDriver(shipment) && shipment.assigneeId === driverId,
  );
  return {
    driver: requireRecord(users, driverId),
    shipments: sortByText(rows, 'code'),
  };
}
