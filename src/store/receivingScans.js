import { useEffect, useState } from 'react';
import { useServices } from '../services/ServicesProvider';
import useUserStorage from './useUserStorage';

const STORAGE_KEY = 'receivingScans';

/**
 * The ids of the shipments scanned so far while batch `batchId` is unloaded. They are persisted,
 * because a phone with little memory kills the app during a call.
 */
export function useReceivingScans(batchId) {
  const { crashReporter } = useServices();
  const userStorage = useUserStorage();
  const [scannedIds, setScannedIds] = useState(() => new Set());

  useEffect(() => {
    userStorage
      .read([STORAGE_KEY])
      .then(([saved]) => {
        if (saved?.batchId === batchId) {
          setScannedIds(ids => new Set([...saved.shipmentIds, ...ids]));
        }
      })
      .catch(crashReporter.recordError);
  }, [batchId, crashReporter, userStorage]);

  useEffect(() => {
    if (scannedIds.size > 0) {
      userStorage
        .write({ [STORAGE_KEY]: { batchId, shipmentIds: [...scannedIds] } })
        .catch(crashReporter.recordError);
    }
  }, [batchId, crashReporter, scannedIds, userStorage]);

  return {
    scannedIds,
    addScan: shipmentId => setScannedIds(ids => new Set(ids).add(shipmentId)),
    deleteSavedScans: () =>
      userStorage.remove([STORAGE_KEY]).catch(crashReporter.recordError),
  };
}
