import { sumAmounts } from '../../src/domain/money';
import { buildBatch, buildExpense, buildUser } from '../factories';
import { saveStatus, toVersionChange, updatePayments } from './shipmentRoutes';

const listNothing = () => ({ items: [], nextCursor: null });

function moveShipments(request, ids, from, to) {
  return ids
    .filter(id => request.database.require('shipments', id).status === from)
    .map(id => toVersionChange(saveStatus(request, id, to)));
}

function saveBatch({ database, id }, fields, changed = []) {
  return {
    changed,
    skipped: [],
    batch: database.update('batches', id, fields),
  };
}

function setBatchId(database, ids, batchId) {
  ids.forEach(id => database.update('shipments', id, { batchId }));
}

function getShipmentIds({ database, id }) {
  return database.require('batches', id).shipmentIds;
}

function receiveBatch(request) {
  const { database, body } = request;
  const allIds = getShipmentIds(request);
  const ids = body.shipmentIds ?? allIds;
  const changed = moveShipments(request, ids, 'in_transit', 'arrived');
  allIds
    .filter(id => database.get('shipments', id).status === 'in_transit')
    .forEach(id => database.update('shipments', id, { isMissing: true }));
  return saveBatch(
    request,
    { state: 'received', receivedAt: body.at },
    changed,
  );
}

function recordHandover({ database, user, body }) {
  const { paymentIds, ...fields } = body;
  const payments = updatePayments(database, paymentIds, {
    handoverId: body.id,
  });
  const expected = sumAmounts(payments);
  return database.put('handovers', {
    ...fields,
    branchId: user.branchId,
    driverName: payments[0].collectedByName,
    expected,
    difference: body.counted - expected,
    paymentCount: payments.length,
    receivedByName: user.name,
  });
}

/** Figures have no default: a test gives them with `stub`. */
export const BRANCH_ROUTES = {
  'GET /sync': ({ database, params }) => database.readChanges(params.cursor),
  'POST /batches': ({ database, user, body }) =>
    database.put(
      'batches',
      buildBatch({ ...body, originBranchId: user.branchId }),
    ),
  'PUT /batches/:id': request => saveBatch(request, request.body).batch,
  'DELETE /batches/:id': request => {
    setBatchId(request.database, getShipmentIds(request), null);
    request.database.remove('batches', request.id);
  },
  'POST /batches/:id/add': request => {
    const ids = request.body.shipmentIds;
    setBatchId(request.database, ids, request.id);
    return saveBatch(
      request,
      { shipmentIds: [...getShipmentIds(request), ...ids] },
      moveShipments(request, ids, 'pending', 'waiting'),
    );
  },
  'POST /batches/:id/remove': request => {
    const ids = request.body.shipmentIds;
    setBatchId(request.database, ids, null);
    return saveBatch(request, {
      shipmentIds: getShipmentIds(request).filter(id => !ids.includes(id)),
    });
  },
  'POST /batches/:id/dispatch': request =>
    saveBatch(
      request,
      { state: 'dispatched', dispatchedAt: request.body.at },
      moveShipments(request, getShipmentIds(request), 'waiting', 'in_transit'),
    ),
  'POST /batches/:id/receive': receiveBatch,
  'POST /handovers': recordHandover,
  'POST /expenses': ({ database, user, body }) =>
    database.put(
      'expenses',
      buildExpense({ ...body, createdBy: user.id, createdAt: body.at }),
    ),
  'PUT /expenses/:id': ({ database, id, body }) =>
    database.update('expenses', id, body),
  'DELETE /expenses/:id': ({ database, id }) => database.remove('expenses', id),
  'PUT /expenses/:id/receipt': ({ database, id }) =>
    database.update('expenses', id, { hasReceipt: true }),
  'DELETE /expenses/:id/receipt': ({ database, id }) =>
    database.update('expenses', id, { hasReceipt: false }),
  'POST /employees': ({
    database,
    body: { id, name, username, phone, role },
  }) => database.put('users', buildUser({ id, name, username, phone, role })),
  'PUT /employees/:id': ({ database, id, body: { name, phone, active } }) =>
    database.update('users', id, { name, phone, active }),
  'PATCH /me': ({ database, user, body }) =>
    database.update('users', user.id, { language: body.language }),
  'POST /notifications/read': ({ database, body }) =>
    body.ids.forEach(id =>
      database.update('notifications', id, { readAt: body.at }),
    ),
  'POST /devices': () => undefined,
  'GET /shipments': listNothing,
  'GET /payments': listNothing,
  'GET /expenses': listNothing,
  'GET /payouts': listNothing,
  'GET /wallet/entries': listNothing,
  'GET /employees/performance': listNothing,
};
