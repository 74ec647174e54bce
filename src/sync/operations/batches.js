import * as batchesApi from '../../api/batches';
import { getBatchAddBlocker } from '../../domain/batches';
import { isAwaitingDispatch } from '../../domain/editing';
import {
  getStateKey,
  listExistsKeys,
  listRecordKeys,
  listStateKeys,
} from './keys';
import { appendEvent, getStatusChanges } from './shipmentEffects';

/** `summary.shipmentIds` lists the shipments that the operation affects. */
function listContentKeys({ payload, summary }) {
  return [payload.id, ...summary.shipmentIds].map(getStateKey);
}

function createContentOperation(send, overlayBatch) {
  return {
    send,
    overlay(draft, { payload }) {
      const batch = draft.get('batches', payload.id);
      if (batch) {
        overlayBatch(draft, batch, payload);
      }
    },
    provides: listContentKeys,
    requires: listContentKeys,
    readResult: result => result,
  };
}

function releaseShipments(draft, batch, shipmentIds) {
  shipmentIds.forEach(id =>
    draft.update(
      'shipments',
      id,
      shipment => shipment.batchId === batch.id && { batchId: null },
    ),
  );
}

function overlayAdd(draft, batch, { shipmentIds }) {
  const addedIds = shipmentIds.filter(id => {
    const shipment = draft.get('shipments', id);
    return shipment && !getBatchAddBlocker(shipment, batch);
  });
  addedIds.forEach(id =>
    draft.update('shipments', id, shipment => ({
      batchId: batch.id,
      ...(shipment.status === 'pending' &&
        getStatusChanges(draft, shipment, { to: 'waiting' })),
    })),
  );
  draft.update('batches', batch.id, () => ({
    shipmentIds: Array.from(new Set([...batch.shipmentIds, ...addedIds])),
  }));
}

function overlayRemove(draft, batch, { shipmentIds }) {
  if (batch.state !== 'open') {
    return;
  }
  const removedIds = new Set(shipmentIds);
  releaseShipments(draft, batch, shipmentIds);
  draft.update('batches', batch.id, () => ({
    shipmentIds: batch.shipmentIds.filter(id => !removedIds.has(id)),
  }));
}

function overlayDispatch(draft, batch) {
  if (batch.state !== 'open') {
    return;
  }
  draft.update('batches', batch.id, () => ({
    state: 'dispatched',
    dispatchedAt: draft.item.at,
  }));
  batch.shipmentIds.forEach(id =>
    draft.update(
      'shipments',
      id,
      shipment =>
        isAwaitingDispatch(shipment) &&
        getStatusChanges(draft, shipment, { to: 'in_transit' }),
    ),
  );
}

function overlayReceive(draft, batch, { shipmentIds }) {
  const receivedIds = new Set(shipmentIds ?? batch.shipmentIds);
  const getChanges = shipment => {
    if (receivedIds.has(shipment.id)) {
      return getStatusChanges(draft, shipment, { to: 'arrived' });
    }
    return (
      !shipment.isMissing && {
        isMissing: true,
        ...appendEvent(draft, shipment, { kind: 'missing' }),
      }
    );
  };
  draft.update('batches', batch.id, () => ({
    state: 'received',
    receivedAt: batch.receivedAt ?? draft.item.at,
  }));
  batch.shipmentIds.forEach(id =>
    draft.update(
      'shipments',
      id,
      shipment => shipment.status === 'in_transit' && getChanges(shipment),
    ),
  );
}

function overlayDelete(draft, batch) {
  releaseShipments(draft, batch, batch.shipmentIds);
  draft.remove('batches', batch.id);
}

export const BATCH_OPERATIONS = {
  createBatch: {
    send: batchesApi.createBatch,
    overlay: (draft, { payload, at }) =>
      draft.insert('batches', {
        ...payload,
        code: null,
        originBranchId: draft.user.branchId,
        shipmentIds: [],
        state: 'open',
        createdAt: at,
        dispatchedAt: null,
        receivedAt: null,
      }),
    provides: listRecordKeys,
  },
  updateBatch: {
    send: batchesApi.updateBatch,
    overlay: (draft, { payload }) =>
      draft.update('batches', payload.id, () => payload),
    requires: listExistsKeys,
  },
  deleteBatch: {
    ...createContentOperation(batchesApi.deleteBatch, overlayDelete),
    requires: listStateKeys,
  },
  addToBatch: createContentOperation(batchesApi.addToBatch, overlayAdd),
  removeFromBatch: createContentOperation(
    batchesApi.removeFromBatch,
    overlayRemove,
  ),
  dispatchBatch: createContentOperation(
    batchesApi.dispatchBatch,
    overlayDispatch,
  ),
  receiveBatch: createContentOperation(batchesApi.receiveBatch, overlayReceive),
};
