import { getAmountsDue } from './money';
import { getSideBlocker } from './permissions';
import { LIMITS, STATUSES, TRANSITIONS } from './rules';

const REQUIRED_INPUTS = {
  assigned: 'assignee',
  cancelled: 'note',
  returned: 'note',
};

function getNextStatuses(shipment) {
  return STATUSES.filter(status => TRANSITIONS[shipment.status]?.[status]);
}

export function getTransitionBlocker(shipment, to, user) {
  const side = TRANSITIONS[shipment.status]?.[to];
  if (!side) {
    return 'invalid_transition';
  }
  const isUnpaid = to === 'delivered' && getAmountsDue(shipment).receiver > 0;
  return (
    getSideBlocker(shipment, side, user) ?? (isUnpaid ? 'payment_due' : null)
  );
}

/** The delivery check as it will be once `parts` are collected. */
export function getDeliveryBlockerAfterPayment(shipment, parts, user) {
  const payments = [...shipment.payments, ...parts];
  return getTransitionBlocker({ ...shipment, payments }, 'delivered', user);
}

export function getStatusOptions(shipment, user) {
  return getNextStatuses(shipment).map(to => ({
    to,
    blocker: getTransitionBlocker(shipment, to, user),
  }));
}

export function getNoteBlocker(note) {
  return note?.trim() ? null : 'note_required';
}

/** @param {Map<string, object>} users The branch's users by id. */
export function getAssigneeBlocker(assigneeId, users) {
  if (!assigneeId) {
    return 'assignee_required';
  }
  return users.get(assigneeId)?.active ? null : 'invalid_assignee';
}

export function getInputBlocker({ to, note, assigneeId }, users) {
  switch (REQUIRED_INPUTS[to]) {
    case 'note':
      return getNoteBlocker(note);
    case 'assignee':
      return getAssigneeBlocker(assigneeId, users);
    default:
      return null;
  }
}

function getDestinationActionBlocker(shipment, requiredStatus, user) {
  return shipment.status === requiredStatus
    ? getSideBlocker(shipment, 'destination', user)
    : 'invalid_transition';
}

/** Ignores the amount due, which the pickup collects in the same step. */
export function getPickupBlocker(shipment, user) {
  return getDestinationActionBlocker(shipment, 'arrived', user);
}

export function getReassignBlocker(shipment, user) {
  return getDestinationActionBlocker(shipment, 'assigned', user);
}

export function getFailedAttemptBlocker(shipment, user) {
  return getDestinationActionBlocker(shipment, 'out_for_delivery', user);
}

/** Splits `shipments` into those that `getBlocker` allows and the others. */
export function planAction(shipments, getBlocker) {
  const plan = { changed: [], skipped: [] };
  shipments.forEach(shipment => {
    const reason = getBlocker(shipment);
    if (reason) {
      plan.skipped.push({ id: shipment.id, code: shipment.code, reason });
    } else {
      plan.changed.push(shipment);
    }
  });
  return plan;
}

export function planStatusChange(shipments, to, user) {
  return planAction(shipments, shipment =>
    getTransitionBlocker(shipment, to, user),
  );
}

/** Returns each status that at least one of `shipments` can move to. */
export function getBulkOptions(shipments, user) {
  return STATUSES.map(to => ({
    to,
    count: planStatusChange(shipments, to, user).changed.length,
  })).filter(option => option.count > 0);
}

export function getBulkSizeBlocker(count, { isOnline }) {
  if (count > LIMITS.bulkSize) {
    return 'payload_too_large';
  }
  return !isOnline && count > LIMITS.offlineBulkSize ? 'offline' : null;
}
