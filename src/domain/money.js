import { hasPermission } from './permissions';
import { LIMITS, PAYMENT_KINDS } from './rules';

export function sumAmounts(records) {
  return records.reduce((total, record) => total + record.amount, 0);
}

/** Payments that count as paid on this phone: recorded or waiting to sync. */
export function getActivePayments(shipment) {
  return shipment.payments.filter(payment => payment.state !== 'voided');
}

function sumPaid(shipment, kind) {
  return sumAmounts(
    getActivePayments(shipment).filter(payment => payment.kind === kind),
  );
}

export function getPayingSide(shipment, kind) {
  return kind === 'item' ? 'receiver' : shipment.payer;
}

export function getReceiverTotal({ itemValue, shippingCharge, payer }) {
  return itemValue + (payer === 'receiver' ? shippingCharge : 0);
}

export function getAmountsDue(shipment) {
  const itemPaid = sumPaid(shipment, 'item');
  const shippingPaid = sumPaid(shipment, 'shipping');
  const item = Math.max(0, shipment.itemValue - itemPaid);
  const shipping = Math.max(0, shipment.shippingCharge - shippingPaid);
  const sender = shipment.payer === 'sender' ? shipping : 0;
  return {
    item,
    shipping,
    total: item + shipping,
    receiver: item + shipping - sender,
    sender,
    paid: itemPaid + shippingPaid,
  };
}

/** @param {'receiver'|'sender'} [side] Omitted for what both sides owe. */
export function getDueParts(shipment, side) {
  const amountsDue = getAmountsDue(shipment);
  return PAYMENT_KINDS.filter(
    kind =>
      amountsDue[kind] > 0 && (!side || getPayingSide(shipment, kind) === side),
  ).map(kind => ({ kind, amount: amountsDue[kind] }));
}

/** Splits `amount` over the due `parts`. A part payment settles shipping first. */
export function allocateAmount(parts, amount) {
  const shippingDue = sumAmounts(
    parts.filter(({ kind }) => kind === 'shipping'),
  );
  const shipping = Math.min(amount, shippingDue);
  const shares = { shipping, item: amount - shipping };
  return parts
    .map(part => ({
      ...part,
      amount: Math.min(part.amount, shares[part.kind]),
    }))
    .filter(part => part.amount > 0);
}

export function getRefundDue(shipment) {
  if (shipment.status === 'cancelled') {
    return sumAmounts(getActivePayments(shipment));
  }
  return shipment.status === 'returned' ? sumPaid(shipment, 'item') : 0;
}

export function getCollectBlocker({ status }) {
  return status === 'cancelled' || status === 'returned'
    ? 'shipment_closed'
    : null;
}

export function getReferenceBlocker({ method, reference }) {
  const length = reference?.trim().length ?? 0;
  return method === 'online' && length < LIMITS.referenceMinLength
    ? 'reference_required'
    : null;
}

export function getPaymentBlocker(shipment, payment) {
  if (!Number.isInteger(payment.amount) || payment.amount < 1) {
    return 'validation_failed';
  }
  const exceedsDue = payment.amount > getAmountsDue(shipment)[payment.kind];
  return (
    getCollectBlocker(shipment) ??
    getReferenceBlocker(payment) ??
    (exceedsDue ? 'payment_exceeds_due' : null)
  );
}

export function getVoidBlocker(payment, shipment, user) {
  if (
    !hasPermission(user, 'void_payments') ||
    payment.branchId !== user.branchId
  ) {
    return 'forbidden';
  }
  if (payment.state === 'voided') {
    return 'payment_already_voided';
  }
  const isRequiredForDelivery =
    shipment.status === 'delivered' &&
    getPayingSide(shipment, payment.kind) === 'receiver';
  return payment.state === 'pending_sync' || isRequiredForDelivery
    ? 'payment_not_voidable'
    : null;
}

/** Every total but `unsynced` counts recorded payments only. */
export function sumPayments(payments) {
  const totals = {
    total: 0,
    shipping: 0,
    item: 0,
    cash: 0,
    online: 0,
    unsynced: 0,
  };
  payments.forEach(({ state, kind, method, amount }) => {
    if (state === 'pending_sync') {
      totals.unsynced += amount;
    } else if (state === 'recorded') {
      totals.total += amount;
      totals[kind] += amount;
      totals[method] += amount;
    }
  });
  return totals;
}

/** Returns the payments of `shipments` that `branchId` collected. */
export function listBranchPayments(shipments, branchId) {
  const payments = [];
  shipments.forEach(shipment => {
    shipment.payments.forEach(payment => {
      if (payment.branchId === branchId) {
        payments.push(payment);
      }
    });
  });
  return payments;
}

/**
 * Compares a refused `payment` with what the server has recorded on `shipment`.
 * `excess` is the part of it that nobody owes.
 */
export function assessRefusedPayment(shipment, { kind, amount }) {
  const payments = shipment.payments.filter(
    payment => payment.state === 'recorded' && payment.kind === kind,
  );
  const amountDue = getCollectBlocker(shipment)
    ? 0
    : getAmountsDue({ ...shipment, payments })[kind];
  return {
    amountDue,
    excess: Math.max(0, amount - amountDue),
    lastPayment: payments.at(-1),
  };
}
