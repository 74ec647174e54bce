import { use, useMemo, useSyncExternalStore } from 'react';
import { create } from 'zustand';

import { sortNewestFirst, updateNewestFirst } from '../domain/ordering';
import { createEmptyRecords } from '../sync/cache';
import { ScreenFocusContext } from './screenFocus';

/**
 * The confirmed records with the queued writes applied, as one RecordMap per
 * collection, and `shipmentList`, which holds the shipments newest first.
 */
export const useRecordStore = create(() => ({
  ...createEmptyRecords(),
  shipmentList: [],
}));

function updateShipmentList(previous, shipments) {
  if (shipments === previous.shipments) {
    return previous.shipmentList;
  }
  const changes = shipments.listChangesSince(previous.shipments);
  return updateNewestFirst(previous.shipmentList, changes, 'createdAt');
}

export function setRecords(records) {
  useRecordStore.setState(previous => ({
    ...records,
    shipmentList: updateShipmentList(previous, records.shipments),
  }));
}

export function clearRecords() {
  setRecords(createEmptyRecords());
}

export function getAllShipments() {
  return useRecordStore.getState().shipmentList;
}

const subscribeToNothing = () => () => {};

export function useAllShipments() {
  return useSyncExternalStore(
    use(ScreenFocusContext) ? useRecordStore.subscribe : subscribeToNothing,
    getAllShipments,
  );
}

/** Returns one collection as a list, latest `dateField` first. */
export function useRecordList(name, dateField) {
  const records = useRecordStore(state => state[name]);
  return useMemo(
    () => sortNewestFirst(records.values(), dateField),
    [records, dateField],
  );
}
