import { isAwaitingDispatch } from './editing';
import { getAmountsDue } from './money';
import { getSideBlocker } from './permissions';

/** The vehicle and its driver can also change after dispatch. */
export function getBatchDetailsBlocker(batch, user) {
  return getSideBlocker(batch, 'origin', user);
}

/** Covers deleting `batch` and changing its contents. */
export function getBatchEditBlocker(batch, user) {
  return (
    getBatchDetailsBlocker(batch, user) ??
    (batch.state === 'open' ? null : 'batch_not_open')
  );
}

export function getBatchAddBlocker(shipment, batch) {
  if (batch.state !== 'open') {
    return 'batch_not_open';
  }
  if (shipment.batchId === batch.id) {
    return 'already_in_batch';
  }
  if (shipment.originBranchId !== batch.originBranchId) {
    return 'origin_only';
  }
  if (shipment.destBranchId !== batch.destBranchId) {
    return 'wrong_destination';
  }
  if (!isAwaitingDispatch(shipment)) {
    return 'invalid_transition';
  }
  return shipment.batchId ? 'in_other_batch' : null;
}

/** Counts the outgoing `shipments` that a new batch to `destBranchId` could take. */
export function countUnbatchedShipments(shipments, destBranchId) {
  return shipments.filter(
    shipment =>
      shipment.destBranchId === destBranchId &&
      isAwaitingDispatch(shipment) &&
      !shipment.batchId,
  ).length;
}

export function getDispatchBlocker(batch, user) {
  return (
    getBatchEditBlocker(batch, user) ??
    (batch.shipmentIds.length === 0 ? 'batch_empty' : null)
  );
}

export function getReceiveBlocker(batch, user) {
  return (
    getSideBlocker(batch, 'destination', user) ??
    (batch.state === 'open' ? 'batch_not_dispatched' : null)
  );
}

export function getBatchReceiveBlocker(shipment, batch) {
  if (!batch.shipmentIds.includes(shipment.id)) {
    return 'not_in_batch';
  }
  if (batch.state === 'open') {
    return 'batch_not_dispatched';
  }
  return shipment.status === 'in_transit' ? null : 'already_received';
}

export function summarizeShipments(shipments) {
  const summary = {
    count: shipments.length,
    pieces: 0,
    weightKg: 0,
    receiverDue: 0,
    senderDue: 0,
    senderUnpaidCount: 0,
    missingCount: 0,
  };
  shipments.forEach(shipment => {
    const { receiver, sender } = getAmountsDue(shipment);
    summary.pieces += shipment.pieces;
    summary.weightKg += shipment.weightKg;
    summary.receiverDue += receiver;
    summary.senderDue += sender;
    summary.senderUnpaidCount += sender > 0 ? 1 : 0;
    summary.missingCount += shipment.isMissing ? 1 : 0;
  });
  return { ...summary, weightKg: Number(summary.weightKg.toFixed(3)) };
}

/** Returns the members of `batch` that its destination can still receive. */
export function getAwaitedShipments(shipments, batch) {
  return shipments.filter(shipment => !getBatchReceiveBlocker(shipment, batch));
}

/** The state that the branch acts on comes first. */
const STATE_ORDERS = {
  outgoing: ['open', 'dispatched', 'received'],
  incoming: ['dispatched', 'open', 'received'],
};

/** Groups `batches` by state for the list of `direction`, and keeps their order in each state. */
export function sortByState(batches, direction) {
  return STATE_ORDERS[direction].flatMap(state =>
    batches.filter(batch => batch.state === state),
  );
}

/** Moves the missing shipments to the front and otherwise keeps the order. */
export function sortMissingFirst(shipments) {
  return [
    ...shipments.filter(shipment => shipment.isMissing),
    ...shipments.filter(shipment => !shipment.isMissing),
  ];
}
