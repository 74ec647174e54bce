import { buildShipmentSearchKey } from '../../domain/search';

/** Returns the shipment fields that add a timeline row for the draft's item. */
export function appendEvent({ item, user }, shipment, fields) {
  const events = shipment.queuedEvents ?? [];
  const event = {
    id: `${item.id}:${events.length}`,
    shipmentId: shipment.id,
    kind: 'status',
    from: null,
    to: null,
    byUserId: user.id,
    byUserName: user.name,
    assigneeId: null,
    assigneeName: null,
    note: null,
    returnState: null,
    at: item.at,
    isQueued: true,
    ...fields,
  };
  return { queuedEvents: [...events, event] };
}

export function withSearchKey(shipment) {
  return { ...shipment, searchKey: buildShipmentSearchKey(shipment) };
}

/** Returns the shipment fields that take it out of its batch, if that is open. */
export function leaveOpenBatch(draft, { id, batchId }) {
  if (draft.get('batches', batchId)?.state !== 'open') {
    return {};
  }
  draft.update('batches', batchId, batch => ({
    shipmentIds: batch.shipmentIds.filter(shipmentId => shipmentId !== id),
  }));
  return { batchId: null };
}

function getAssignment(draft, assigneeId) {
  return {
    assigneeId,
    assigneeName: draft.get('users', assigneeId)?.name ?? null,
  };
}

function getStatusEffects(draft, shipment, { to, note, assigneeId }) {
  const { id, at } = draft.item;
  switch (to) {
    case 'in_transit':
      return leaveOpenBatch(draft, shipment);
    case 'cancelled':
      return { cancelNote: note, ...leaveOpenBatch(draft, shipment) };
    case 'arrived':
      return {
        ...getAssignment(draft, null),
        assignedAt: null,
        isMissing: false,
      };
    case 'assigned':
      return { ...getAssignment(draft, assigneeId), assignedAt: at };
    case 'returned':
      return {
        returnRecord: {
          id,
          shipmentId: shipment.id,
          reason: note,
          state: 'requested',
          at,
        },
      };
    default:
      return {};
  }
}

/** Returns the shipment fields that a status change sets. */
export function getStatusChanges(draft, shipment, change) {
  const { to, kind = 'status', note = null, assigneeId = null } = change;
  return {
    status: to,
    statusAt: draft.item.at,
    ...getStatusEffects(draft, shipment, change),
    ...appendEvent(draft, shipment, {
      kind,
      from: shipment.status,
      to,
      note,
      ...getAssignment(draft, assigneeId),
    }),
  };
}

/**
 * Updates a shipment unless the cache has passed the item's version, in which
 * case it holds either this write or the one that conflicts with it.
 */
export function updateAtVersion(draft, id, getChanges) {
  draft.update(
    'shipments',
    id,
    shipment =>
      shipment.version <= draft.item.versions[id] && getChanges(shipment),
  );
}
