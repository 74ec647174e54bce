import { getBatchAddBlocker } from '../../src/domain/batches';
import { isHeldByDriver } from '../../src/domain/drivers';
import { getEditBlocker } from '../../src/domain/editing';
import {
  getDueParts,
  listBranchPayments,
  sumAmounts,
} from '../../src/domain/money';
import { getReturnStep } from '../../src/domain/returns';
import { isFinalStatus } from '../../src/domain/rules';
import {
  getFailedAttemptBlocker,
  getPickupBlocker,
  getReassignBlocker,
  getTransitionBlocker,
} from '../../src/domain/transitions';
import { buildShipmentValues } from '../factories';
import {
  buildExpenseValues,
  createNote,
  listCandidates,
  pickBranchId,
  pickCharges,
  pickDriverId,
  pickPaymentMethod,
  pickPhoto,
} from './userInput';

// Each action takes {app, records, user, random} and calls one store function,
// as a screen does. It returns that call's promise, or a falsy value when the
// phone shows no suitable record.

const TARGET_STATUSES = [
  [3, 'waiting'],
  [3, 'in_transit'],
  [4, 'arrived'],
  [6, 'assigned'],
  [4, 'out_for_delivery'],
  [3, 'delivered'],
  [1, 'cancelled'],
  [1, 'returned'],
];

/** Builds an action on one suitable record of the collection `name`. */
function createAction(name, isSuitable, act) {
  return context => {
    const record = context.random.pickItem(
      listCandidates(context.records[name], candidate =>
        isSuitable(candidate, context.user),
      ),
    );
    return record && act(record, context);
  };
}

function createShipmentAction(getBlocker, act) {
  const isSuitable = (shipment, user) => !getBlocker(shipment, user);
  return createAction('shipments', isSuitable, act);
}

function createOpenBatchAction(act) {
  const isSuitable = (batch, user) =>
    batch.state === 'open' && batch.originBranchId === user.branchId;
  return createAction('batches', isSuitable, act);
}

function getClosedBlocker({ status }) {
  return isFinalStatus(status) ? 'shipment_closed' : null;
}

function listBatchCandidateIds(batch, { records }) {
  const isEligible = shipment => !getBatchAddBlocker(shipment, batch);
  return listCandidates(records.shipments, isEligible).map(({ id }) => id);
}

function createShipment(context) {
  const destBranchId = pickBranchId(context);
  const values = buildShipmentValues({ destBranchId, ...pickCharges(context) });
  return destBranchId && context.app.createShipment(values);
}

const editShipment = createShipmentAction(getEditBlocker, (shipment, context) =>
  context.app.updateShipment(
    shipment,
    context.random.pickItem([
      { description: createNote(context) },
      { destBranchId: pickBranchId(context) },
      pickCharges(context),
    ]),
  ),
);

function changeStatus(context) {
  const { app, records, user, random } = context;
  const to = random.pickWeighted(TARGET_STATUSES);
  const ids = listCandidates(
    records.shipments,
    shipment => !getTransitionBlocker(shipment, to, user),
  ).map(({ id }) => id);
  if (ids.length === 0) {
    return null;
  }
  const input = {
    note: createNote(context),
    assigneeId: to === 'assigned' ? pickDriverId(context) : null,
  };
  return random.drawBoolean(0.2)
    ? app.changeStatuses(ids, to, input)
    : app.changeStatus(random.pickItem(ids), to, input);
}

const reassignShipment = createShipmentAction(
  getReassignBlocker,
  ({ id }, { app, user }) => app.reassignShipment(id, user.id),
);

const recordPickup = createShipmentAction(getPickupBlocker, ({ id }, context) =>
  context.app.recordPickup(id, {
    recipientName: 'Zahra Noori',
    payment: pickPaymentMethod(context),
  }),
);

const addNote = createShipmentAction(getClosedBlocker, ({ id }, context) =>
  context.app.addNote(id, createNote(context)),
);

const recordFailedAttempt = createShipmentAction(
  getFailedAttemptBlocker,
  ({ id }, context) => context.app.recordFailedAttempt(id, createNote(context)),
);

const advanceReturn = createAction(
  'shipments',
  (shipment, user) => getReturnStep(shipment, user)?.blocker === null,
  (shipment, { app, user }) =>
    app.changeReturnState(shipment.id, getReturnStep(shipment, user).to),
);

const collectPayment = createAction(
  'shipments',
  shipment => !getClosedBlocker(shipment) && getDueParts(shipment).length > 0,
  (shipment, context) => {
    const { app, random } = context;
    const dueParts = getDueParts(shipment);
    const [{ kind, amount }] = dueParts;
    const isPartial = random.drawBoolean(0.7);
    return app.collectPayments(shipment.id, {
      ...pickPaymentMethod(context),
      parts: isPartial
        ? [{ kind, amount: random.getInteger(1, amount) }]
        : dueParts,
      markDelivered: !isPartial && shipment.status === 'out_for_delivery',
    });
  },
);

function recordHandover({ app, records, user }) {
  const payments = listBranchPayments(
    records.shipments.values(),
    user.branchId,
  ).filter(isHeldByDriver);
  return (
    payments.length > 0 &&
    app.recordHandover({
      driverId: payments[0].collectedBy,
      paymentIds: payments.map(({ id }) => id),
      counted: sumAmounts(payments),
    })
  );
}

function createBatch(context) {
  const destBranchId = pickBranchId(context);
  const originBranchId = context.user.branchId;
  const batch = { state: 'open', originBranchId, destBranchId };
  const shipmentIds = listBatchCandidateIds(batch, context);
  return destBranchId && context.app.createBatch({ destBranchId, shipmentIds });
}

const addToBatch = createOpenBatchAction((batch, context) => {
  const ids = listBatchCandidateIds(batch, context);
  return ids.length > 0 && context.app.addToBatch(batch.id, ids);
});

const removeFromBatch = createOpenBatchAction(
  ({ id, shipmentIds }, { app }) =>
    shipmentIds.length > 0 &&
    app.removeFromBatch(id, shipmentIds.toSorted().slice(0, 1)),
);

const updateBatch = createOpenBatchAction(({ id }, context) =>
  context.app.updateBatch(id, { vehiclePlate: createNote(context) }),
);

const deleteBatch = createOpenBatchAction(({ id }, { app }) =>
  app.deleteBatch(id),
);

const dispatchBatch = createOpenBatchAction(({ id }, { app }) =>
  app.dispatchBatch(id),
);

const receiveBatch = createAction(
  'batches',
  (batch, user) =>
    batch.state === 'dispatched' && batch.destBranchId === user.branchId,
  ({ id, shipmentIds }, { app, random }) =>
    app.receiveBatch(
      id,
      random.drawBoolean() ? null : shipmentIds.toSorted().slice(1),
    ),
);

function createExpense(context) {
  const values = buildExpenseValues(context);
  return context.app.createExpense(values, pickPhoto(context));
}

const editExpense = createAction('expenses', Boolean, ({ id }, context) =>
  context.app.updateExpense(
    id,
    buildExpenseValues(context),
    pickPhoto(context),
  ),
);

const deleteExpense = createAction('expenses', Boolean, ({ id }, { app }) =>
  app.deleteExpense(id),
);

function markNotificationsRead({ app, records }) {
  const ids = Array.from(records.notifications.values())
    .filter(({ readAt }) => !readAt)
    .map(({ id }) => id);
  return ids.length > 0 && app.markNotificationsRead(ids);
}

function saveLanguage({ app, random }) {
  return app.saveLanguage(random.pickItem(['en', 'fa-AF', 'ps']));
}

/** Pairs of a weight and an action. */
export const USER_ACTIONS = [
  [10, createShipment],
  [4, editShipment],
  [30, changeStatus],
  [3, reassignShipment],
  [3, recordPickup],
  [2, addNote],
  [4, recordFailedAttempt],
  [4, advanceReturn],
  [10, collectPayment],
  [6, recordHandover],
  [2, createBatch],
  [4, addToBatch],
  [3, removeFromBatch],
  [2, updateBatch],
  [2, deleteBatch],
  [4, dispatchBatch],
  [6, receiveBatch],
  [2, createExpense],
  [5, editExpense],
  [1, deleteExpense],
  [2, markNotificationsRead],
  [1, saveLanguage],
];
