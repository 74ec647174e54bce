import { getKabulDay } from '../src/domain/calendar';
import { createId, createTempCode } from '../src/domain/identifiers';
import { buildShipmentValues } from './factories';

// Outbox operations as the stores build them, for tests of the sync engine.

export function buildCreateOperation(overrides) {
  return {
    op: 'createShipment',
    payload: {
      ...buildShipmentValues(overrides),
      id: createId(),
      tempCode: createTempCode(),
      trackingToken: createId(),
    },
  };
}

export function buildStatusOperation({ id, version = 1 }, to) {
  return {
    op: 'changeStatus',
    payload: { id, to },
    versions: { [id]: version },
  };
}

export function buildPaymentOperation({ id }, amount) {
  return {
    op: 'recordPayment',
    payload: {
      id: createId(),
      shipmentId: id,
      kind: 'item',
      amount,
      method: 'cash',
    },
  };
}

export function buildExpenseOperation() {
  return {
    op: 'createExpense',
    payload: {
      id: createId(),
      category: 'fuel',
      amount: 250,
      date: getKabulDay(Date.now()),
      note: '',
    },
  };
}
