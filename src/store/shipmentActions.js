import { getUpdateBlocker } from '../domain/editing';
import { AppError, throwIfBlocked } from '../domain/errors';
import { createId, createTempCode } from '../domain/identifiers';
import { getDueParts } from '../domain/money';
import { getReturnStep } from '../domain/returns';
import {
  getAssigneeBlocker,
  getBulkSizeBlocker,
  getFailedAttemptBlocker,
  getInputBlocker,
  getNoteBlocker,
  getPickupBlocker,
  getReassignBlocker,
  getTransitionBlocker,
  planStatusChange,
} from '../domain/transitions';
import { pickFields, SHIPMENT_FIELDS } from '../domain/validation';
import { correctFailedForm, enqueue } from './connection';
import {
  buildPaymentOperations,
  buildShipmentOperation,
  buildVersionedOperation,
} from './shipmentOperations';
import { requireShipment } from './shipments';
import { useSyncStore } from './syncStore';

/** `buildOperation(shipment, user, records)` checks the rules and builds it. */
async function enqueueForShipment(id, buildOperation) {
  await enqueue((records, user) =>
    [buildOperation(requireShipment(records, id), user, records)].flat(),
  );
}

export async function createShipment(values) {
  const payload = {
    ...pickFields(SHIPMENT_FIELDS, values),
    id: createId(),
    tempCode: createTempCode(),
    trackingToken: createId(),
  };
  const summary = {
    shipmentId: payload.id,
    code: payload.tempCode,
    name: payload.receiverName,
  };
  const records = await enqueue(() => [
    { op: 'createShipment', payload, summary },
  ]);
  return records.shipments.get(payload.id);
}

/** @param original The shipment as the form loaded it. */
export async function updateShipment(original, values) {
  const fields = pickFields(SHIPMENT_FIELDS, { ...original, ...values });
  const summary = { name: fields.receiverName };
  if (await correctFailedForm(original.id, fields, summary)) {
    return;
  }
  await enqueueForShipment(original.id, (shipment, user) => {
    throwIfBlocked(
      getUpdateBlocker({ shipment, original, values: fields }, user),
    );
    return buildVersionedOperation('updateShipment', shipment, fields);
  });
}

function buildTransition(to, { note, assigneeId }) {
  return { to, note: note?.trim() || null, assigneeId: assigneeId ?? null };
}

export function changeStatus(id, to, input = {}) {
  const transition = buildTransition(to, input);
  return enqueueForShipment(id, (shipment, user, records) => {
    throwIfBlocked(getTransitionBlocker(shipment, to, user));
    throwIfBlocked(getInputBlocker(transition, records.users));
    return buildVersionedOperation('changeStatus', shipment, transition);
  });
}

/** Changes the shipments that allow it. Resolves to {changed, skipped}. */
export async function changeStatuses(ids, to, input = {}) {
  const payload = buildTransition(to, input);
  let plan;
  await enqueue((records, user) => {
    const shipments = ids.map(id => requireShipment(records, id));
    plan = planStatusChange(shipments, to, user);
    const count = plan.changed.length;
    throwIfBlocked(getBulkSizeBlocker(count, useSyncStore.getState()));
    throwIfBlocked(getInputBlocker(payload, records.users));
    const versions = Object.fromEntries(
      plan.changed.map(({ id, version }) => [id, version]),
    );
    return count > 0
      ? [{ op: 'changeStatuses', payload, versions, summary: { to, count } }]
      : [];
  });
  return plan;
}

export function reassignShipment(id, assigneeId) {
  return enqueueForShipment(id, (shipment, user, records) => {
    throwIfBlocked(getReassignBlocker(shipment, user));
    throwIfBlocked(getAssigneeBlocker(assigneeId, records.users));
    return buildVersionedOperation('reassignShipment', shipment, {
      assigneeId,
    });
  });
}

/** With `payment`, {method, reference}, first collects what the receiver owes. */
export function recordPickup(id, { recipientName, payment }) {
  return enqueueForShipment(id, (shipment, user) => {
    throwIfBlocked(getPickupBlocker(shipment, user));
    const parts = getDueParts(shipment, 'receiver');
    if (parts.length > 0 && !payment) {
      throw new AppError('payment_due');
    }
    return [
      ...buildPaymentOperations(shipment, { ...payment, parts }).operations,
      buildVersionedOperation('recordPickup', shipment, { recipientName }),
    ];
  });
}

export function addNote(id, note) {
  return enqueueForShipment(id, shipment => {
    throwIfBlocked(getNoteBlocker(note));
    return buildShipmentOperation('addNote', shipment, { note: note.trim() });
  });
}

export function recordFailedAttempt(id, note) {
  return enqueueForShipment(id, (shipment, user) => {
    throwIfBlocked(getFailedAttemptBlocker(shipment, user));
    throwIfBlocked(getNoteBlocker(note));
    return buildShipmentOperation('recordFailedAttempt', shipment, {
      note: note.trim(),
    });
  });
}

export function changeReturnState(id, to) {
  return enqueueForShipment(id, (shipment, user) => {
    const step = getReturnStep(shipment, user);
    throwIfBlocked(step?.to === to ? step.blocker : 'invalid_return_state');
    return buildShipmentOperation('changeReturnState', shipment, { to });
  });
}
