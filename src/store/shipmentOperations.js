import { throwIfBlocked } from '../domain/errors';
import { createId } from '../domain/identifiers';
import { getPaymentBlocker } from '../domain/money';

function summarizeShipment({ id, code, receiverName }) {
  return { shipmentId: id, code, name: receiverName };
}

export function buildShipmentOperation(op, shipment, fields) {
  return {
    op,
    payload: { id: shipment.id, ...fields },
    summary: { ...summarizeShipment(shipment), to: fields.to },
  };
}

export function buildVersionedOperation(op, shipment, fields) {
  return {
    ...buildShipmentOperation(op, shipment, fields),
    versions: { [shipment.id]: shipment.version },
  };
}

/**
 * Checks and builds one payment per part. `paidShipment` includes them, for the
 * delivery check of an operation that is queued in the same step.
 */
export function buildPaymentOperations(shipment, { parts, method, reference }) {
  let paidShipment = shipment;
  const operations = parts.map(({ kind, amount }) => {
    const payload = {
      id: createId(),
      shipmentId: shipment.id,
      kind,
      amount,
      method,
      reference: method === 'online' ? reference?.trim() : null,
    };
    throwIfBlocked(getPaymentBlocker(paidShipment, payload));
    paidShipment = {
      ...paidShipment,
      payments: [...paidShipment.payments, payload],
    };
    const summary = { ...summarizeShipment(shipment), kind, amount };
    return { op: 'recordPayment', payload, summary };
  });
  return { operations, paidShipment };
}
