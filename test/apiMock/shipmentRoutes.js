import { createId } from '../../src/domain/identifiers';
import { getPaymentBlocker } from '../../src/domain/money';
import { findShipmentByCode } from '../../src/domain/scanning';
import { getTransitionBlocker } from '../../src/domain/transitions';
import { pickFields, SHIPMENT_FIELDS } from '../../src/domain/validation';
import { buildPayment, buildShipment } from '../factories';
import { HttpError } from './database';

function rejectIfBlocked(blocker) {
  if (blocker) {
    throw new HttpError(422, blocker);
  }
}

function saveEvent({ database, user, body }, id, event, fields) {
  const { events } = database.require('shipments', id);
  return database.update('shipments', id, {
    ...fields,
    updatedAt: new Date().toISOString(),
    events: [
      ...events,
      {
        id: createId(),
        shipmentId: id,
        kind: 'status',
        from: null,
        to: null,
        byUserId: user.id,
        byUserName: user.name,
        assigneeId: null,
        assigneeName: null,
        note: body.note ?? null,
        returnState: null,
        at: body.at,
        ...event,
      },
    ],
  });
}

/** Moves a shipment to `to` without checking a rule. */
export function saveStatus(request, id, to, fields, event) {
  const { database, body } = request;
  const { status, version } = database.require('shipments', id);
  const assignment = {
    assigneeId: body.assigneeId ?? null,
    assigneeName: database.get('users', body.assigneeId)?.name ?? null,
  };
  const fieldsByStatus = {
    arrived: { ...assignment, assignedAt: null, isMissing: false },
    assigned: { ...assignment, assignedAt: body.at },
    cancelled: { cancelNote: body.note },
    returned: {
      returnRecord: {
        id: createId(),
        shipmentId: id,
        reason: body.note,
        state: 'requested',
        at: body.at,
      },
    },
  };
  return saveEvent(
    request,
    id,
    { from: status, to, ...assignment, ...event },
    {
      status: to,
      statusAt: body.at,
      version: version + 1,
      ...fieldsByStatus[to],
      ...fields,
    },
  );
}

export function toVersionChange({ id, version }) {
  return { id, previousVersion: version - 1, version };
}

function requireVersion({ database }, id, version) {
  const current = database.require('shipments', id);
  if (current.version !== version) {
    throw new HttpError(409, 'version_conflict', { current });
  }
  return current;
}

function changeStatus(request, id, version) {
  const { user, body } = request;
  const shipment = requireVersion(request, id, version);
  rejectIfBlocked(getTransitionBlocker(shipment, body.to, user));
  return saveStatus(request, id, body.to);
}

function changeStatuses(request) {
  const result = { changed: [], skipped: [] };
  request.body.items.forEach(({ id, version }) => {
    try {
      result.changed.push(toVersionChange(changeStatus(request, id, version)));
    } catch (error) {
      const code = request.database.get('shipments', id)?.code ?? null;
      result.skipped.push({ id, code, reason: error.body.code });
    }
  });
  return result;
}

function recordPayment({ database, user, body }) {
  const shipment = database.require('shipments', body.shipmentId);
  rejectIfBlocked(getPaymentBlocker(shipment, body));
  const payment = buildPayment({ ...body, collectedBy: user.id });
  database.update('shipments', shipment.id, {
    payments: [...shipment.payments, payment],
  });
  return payment;
}

export const SHIPMENT_ROUTES = {
  'GET /shipments/lookup': ({ database, params }) =>
    database.require(
      'shipments',
      findShipmentByCode(database.list('shipments'), params.code)?.id,
    ),
  'GET /shipments/:id': ({ database, id }) => database.require('shipments', id),
  'POST /shipments': request => {
    const { at, ...fields } = request.body;
    request.database.put(
      'shipments',
      buildShipment({
        ...fields,
        originBranchId: request.user.branchId,
        createdAt: at,
      }),
    );
    return saveEvent(request, fields.id, { to: 'pending' });
  },
  'PUT /shipments/:id': request => {
    const { id, body } = request;
    requireVersion(request, id, body.version);
    return saveEvent(
      request,
      id,
      { kind: 'edit' },
      { ...pickFields(SHIPMENT_FIELDS, body), version: body.version + 1 },
    );
  },
  'POST /shipments/bulk-status': changeStatuses,
  'POST /shipments/:id/status': request =>
    changeStatus(request, request.id, request.body.version),
  'POST /shipments/:id/reassign': request => {
    requireVersion(request, request.id, request.body.version);
    return saveStatus(request, request.id, 'assigned');
  },
  'POST /shipments/:id/pickup': request => {
    const { version, recipientName } = request.body;
    requireVersion(request, request.id, version);
    return saveStatus(
      request,
      request.id,
      'delivered',
      { recipientName },
      { kind: 'pickup', note: recipientName },
    );
  },
  'POST /shipments/:id/notes': request =>
    saveEvent(request, request.id, { kind: 'note' }),
  'POST /shipments/:id/return-state': request => {
    const { database, id, body } = request;
    const { returnRecord } = database.require('shipments', id);
    return saveEvent(
      request,
      id,
      { kind: 'return', returnState: body.to },
      { returnRecord: { ...returnRecord, state: body.to } },
    );
  },
  'POST /payments': recordPayment,
};
