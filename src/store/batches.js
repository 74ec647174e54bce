import { useMemo } from 'react';

import {
  getBatchAddBlocker,
  getBatchDetailsBlocker,
  getBatchEditBlocker,
  getDispatchBlocker,
  getReceiveBlocker,
} from '../domain/batches';
import { throwIfBlocked } from '../domain/errors';
import { createId } from '../domain/identifiers';
import { hasDirection } from '../domain/shipmentFilter';
import { planAction } from '../domain/transitions';
import { enqueue, requireRecord } from './connection';
import { useBranchId } from './currentUser';
import { useAllShipments, useRecordList, useRecordStore } from './recordStore';
import { requireShipment } from './shipments';

export function useBatches(direction) {
  const batches = useRecordList('batches', 'createdAt');
  const branchId = useBranchId();
  return useMemo(
    () => batches.filter(batch => hasDirection(batch, direction, branchId)),
    [batches, direction, branchId],
  );
}

export function useBatch(id) {
  return useRecordStore(state => state.batches.get(id));
}

export function useBatchCandidates(batch) {
  const shipments = useAllShipments();
  return useMemo(
    () =>
      batch
        ? shipments.filter(shipment => !getBatchAddBlocker(shipment, batch))
        : [],
    [shipments, batch],
  );
}

/** @param shipmentIds The shipments that the operation affects. */
function buildOperation(op, batch, fields, shipmentIds = batch.shipmentIds) {
  return {
    op,
    payload: { id: batch.id, ...fields },
    summary: {
      batchId: batch.id,
      code: batch.code,
      count: shipmentIds.length,
      shipmentIds,
    },
  };
}

/** Builds no operation for an empty list. */
function buildListOperations(op, batch, shipmentIds) {
  return shipmentIds.length > 0
    ? [buildOperation(op, batch, { shipmentIds }, shipmentIds)]
    : [];
}

function planAddition(records, batch, shipmentIds) {
  const plan = planAction(
    Array.from(new Set(shipmentIds), id => requireShipment(records, id)),
    shipment => getBatchAddBlocker(shipment, batch),
  );
  const ids = plan.changed.map(shipment => shipment.id);
  return { plan, operations: buildListOperations('addToBatch', batch, ids) };
}

async function enqueueForBatch(id, getBlocker, buildOperations) {
  await enqueue((records, user) => {
    const batch = requireRecord(records.batches, id);
    throwIfBlocked(getBlocker(batch, user));
    return [buildOperations(batch, records)].flat();
  });
}

export async function createBatch({
  destBranchId,
  vehiclePlate = null,
  driverPhone = null,
  shipmentIds = [],
}) {
  const id = createId();
  const { batches } = await enqueue((records, user) => {
    const batch = {
      id,
      code: null,
      originBranchId: user.branchId,
      destBranchId,
      state: 'open',
      shipmentIds: [],
    };
    const fields = { destBranchId, vehiclePlate, driverPhone };
    return [
      buildOperation('createBatch', batch, fields),
      ...planAddition(records, batch, shipmentIds).operations,
    ];
  });
  return batches.get(id);
}

export function updateBatch(id, { vehiclePlate = null, driverPhone = null }) {
  return enqueueForBatch(id, getBatchDetailsBlocker, batch =>
    buildOperation('updateBatch', batch, { vehiclePlate, driverPhone }),
  );
}

export function deleteBatch(id) {
  return enqueueForBatch(id, getBatchEditBlocker, batch =>
    buildOperation('deleteBatch', batch),
  );
}

/** Adds the shipments that are eligible. Resolves to {changed, skipped}. */
export async function addToBatch(id, shipmentIds) {
  let addition;
  await enqueueForBatch(id, getBatchEditBlocker, (batch, records) => {
    addition = planAddition(records, batch, shipmentIds);
    return addition.operations;
  });
  return addition.plan;
}

export function removeFromBatch(id, shipmentIds) {
  return enqueueForBatch(id, getBatchEditBlocker, batch =>
    buildListOperations(
      'removeFromBatch',
      batch,
      shipmentIds.filter(shipmentId => batch.shipmentIds.includes(shipmentId)),
    ),
  );
}

export function dispatchBatch(id) {
  return enqueueForBatch(id, getDispatchBlocker, batch =>
    buildOperation('dispatchBatch', batch),
  );
}

/** Receives `shipmentIds`, or all. The rest stay In Transit, flagged missing. */
export async function receiveBatch(id, shipmentIds) {
  let counts;
  await enqueueForBatch(id, getReceiveBlocker, (batch, records) => {
    const awaitedIds = batch.shipmentIds.filter(
      shipmentId => records.shipments.get(shipmentId)?.status === 'in_transit',
    );
    const selectedIds = new Set(shipmentIds ?? awaitedIds);
    const ids = awaitedIds.filter(shipmentId => selectedIds.has(shipmentId));
    counts = {
      receivedCount: ids.length,
      missingCount: awaitedIds.length - ids.length,
    };
    if (ids.length === 0 && batch.state === 'received') {
      return [];
    }
    // Null also receives shipments that this phone has not pulled yet.
    const fields = { shipmentIds: shipmentIds ? ids : null };
    return buildOperation('receiveBatch', batch, fields, ids);
  });
  return counts;
}
