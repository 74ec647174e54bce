import { buildBatch, buildExpense } from '../factories';
import { saveStatus, toVersionChange } from './shipmentRoutes';

const getEmptyPage = () => ({ items: [], nextCursor: null });

function moveShipments(request, ids, from, to) {
  return ids
    .filter(id => request.database.require('shipments', id).status === from)
    .map(id => toVersionChange(saveStatus(request, id, to)));
}

function saveBatch({ database, id }, fields, changed) {
  return {
    changed,
    skipped: [],
    batch: database.update('batches', id, fields),
  };
}

function getShipmentIds({ database, id }) {
  return database.require('batches', id).shipmentIds;
}

/** Figures have no default: a test gives them with `stub`. */
export const BRANCH_ROUTES = {
  'GET /sync': ({ database, params }) => database.readChanges(params.cursor),
  'POST /batches': ({ database, user, body }) =>
    database.put(
      'batches',
      buildBatch({ ...body, originBranchId: user.branchId }),
    ),
  'POST /batches/:id/add': request => {
    const ids = request.body.shipmentIds;
    ids.forEach(id =>
      request.database.update('shipments', id, { batchId: request.id }),
    );
    return saveBatch(
      request,
      { shipmentIds: [...getShipmentIds(request), ...ids] },
      moveShipments(request, ids, 'pending', 'waiting'),
    );
  },
  'POST /batches/:id/dispatch': request =>
    saveBatch(
      request,
      { state: 'dispatched', dispatchedAt: request.body.at },
      moveShipments(request, getShipmentIds(request), 'waiting', 'in_transit'),
    ),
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
  'POST /devices': () => undefined,
  'GET /shipments': getEmptyPage,
  'GET /payments': getEmptyPage,
  'GET /expenses': getEmptyPage,
  'GET /payouts': getEmptyPage,
  'GET /wallet/entries': getEmptyPage,
  'GET /employees/performance': getEmptyPage,
};
