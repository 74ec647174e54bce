import * as shipmentsApi from '../../api/shipments';
import { RETURN_TRANSITIONS } from '../../domain/rules';
import {
  getExistsKey,
  getPaidKey,
  getStateKey,
  listRecordKeys,
  listStateKeys,
} from './keys';
import {
  appendEvent,
  getStatusChanges,
  leaveOpenBatch,
  updateAtVersion,
  withSearchKey,
} from './shipmentEffects';

const INITIAL_VERSION = 1;

function readVersionChange({ id, version }, { versions }) {
  const previousVersion = versions[id] ?? INITIAL_VERSION;
  return { changed: [{ id, previousVersion, version }] };
}

function listTransitionKeys(id, to) {
  return to === 'delivered'
    ? [getStateKey(id), getPaidKey(id)]
    : [getStateKey(id)];
}

/** Builds an operation on one shipment that carries the shipment's version. */
function createVersionedOperation(sendRequest, getChanges, overrides) {
  return {
    isVersioned: true,
    send: (request, body, { versions }) =>
      sendRequest(request, { ...body, version: versions[body.id] }),
    overlay: (draft, { payload }) =>
      updateAtVersion(draft, payload.id, shipment =>
        getChanges(draft, shipment, payload),
      ),
    provides: listStateKeys,
    requires: ({ payload }) => listTransitionKeys(payload.id, payload.to),
    readResult: readVersionChange,
    ...overrides,
  };
}

function createNoteOperation(send, kind, getRequiredKey) {
  return {
    send,
    overlay: (draft, { payload: { id, note } }) =>
      draft.update('shipments', id, shipment =>
        appendEvent(draft, shipment, { kind, note }),
      ),
    requires: ({ payload }) => [getRequiredKey(payload.id)],
  };
}

function overlayNewShipment(draft, { payload, at, state }) {
  const shipment = {
    notes: '',
    ...payload,
    code: payload.tempCode,
    originBranchId: draft.user.branchId,
    status: 'pending',
    statusAt: at,
    batchId: null,
    isMissing: false,
    assigneeId: null,
    assigneeName: null,
    assignedAt: null,
    recipientName: null,
    cancelNote: null,
    createdBy: draft.user.id,
    createdByName: draft.user.name,
    createdAt: at,
    updatedAt: at,
    version: INITIAL_VERSION,
    payments: [],
    returnRecord: null,
    isCorrectable: state === 'failed',
  };
  draft.insert('shipments', {
    ...withSearchKey(shipment),
    ...appendEvent(draft, shipment, { to: 'pending' }),
  });
}

function getEditChanges(draft, shipment, payload) {
  const isRedirected = payload.destBranchId !== shipment.destBranchId;
  return {
    ...withSearchKey({ ...shipment, ...payload }),
    ...(isRedirected && leaveOpenBatch(draft, shipment)),
    ...appendEvent(draft, shipment, { kind: 'edit' }),
    isCorrectable: shipment.isCorrectable || draft.item.state === 'failed',
  };
}

function getReassignChanges(draft, shipment, { assigneeId }) {
  const unassigned = {
    ...shipment,
    ...getStatusChanges(draft, shipment, { to: 'arrived' }),
  };
  return getStatusChanges(draft, unassigned, { to: 'assigned', assigneeId });
}

function getPickupChanges(draft, shipment, { recipientName }) {
  return {
    ...getStatusChanges(draft, shipment, {
      kind: 'pickup',
      to: 'delivered',
      note: recipientName,
    }),
    recipientName,
  };
}

function overlayReturnState(draft, { payload: { id, to } }) {
  draft.update(
    'shipments',
    id,
    shipment =>
      RETURN_TRANSITIONS[shipment.returnRecord?.state]?.[to] && {
        returnRecord: { ...shipment.returnRecord, state: to },
        ...appendEvent(draft, shipment, { kind: 'return', returnState: to }),
      },
  );
}

export const SHIPMENT_OPERATIONS = {
  createShipment: {
    send: shipmentsApi.createShipment,
    overlay: overlayNewShipment,
    provides: listRecordKeys,
    readResult: readVersionChange,
    correction: 'shipment',
  },
  updateShipment: createVersionedOperation(
    shipmentsApi.updateShipment,
    getEditChanges,
    { provides: listRecordKeys, correction: 'shipment' },
  ),
  changeStatus: createVersionedOperation(
    shipmentsApi.changeStatus,
    getStatusChanges,
  ),
  reassignShipment: createVersionedOperation(
    shipmentsApi.reassignShipment,
    getReassignChanges,
  ),
  recordPickup: createVersionedOperation(
    shipmentsApi.recordPickup,
    getPickupChanges,
    { requires: ({ payload }) => listTransitionKeys(payload.id, 'delivered') },
  ),
  changeStatuses: {
    send: (request, body, { versions }) =>
      shipmentsApi.changeStatuses(request, {
        ...body,
        items: Object.entries(versions).map(([id, version]) => ({
          id,
          version,
        })),
      }),
    overlay: (draft, { payload, versions }) =>
      Object.keys(versions).forEach(id =>
        updateAtVersion(draft, id, shipment =>
          getStatusChanges(draft, shipment, payload),
        ),
      ),
    provides: ({ versions }) => Object.keys(versions).map(getStateKey),
    requires: ({ payload, versions }) =>
      Object.keys(versions).flatMap(id => listTransitionKeys(id, payload.to)),
    readResult: result => result,
  },
  addNote: createNoteOperation(shipmentsApi.addNote, 'note', getExistsKey),
  recordFailedAttempt: createNoteOperation(
    shipmentsApi.recordFailedAttempt,
    'failed_attempt',
    getStateKey,
  ),
  changeReturnState: {
    send: shipmentsApi.changeReturnState,
    overlay: overlayReturnState,
    provides: listStateKeys,
    requires: listStateKeys,
  },
};
