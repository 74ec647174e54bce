import { getActivePayments } from './money';
import { getSideBlocker } from './permissions';
import { SHIPMENT_FIELDS } from './validation';

const FORM_FIELDS = Object.keys(SHIPMENT_FIELDS);
const CHARGE_FIELDS = ['itemValue', 'shippingCharge', 'payer'];

export function isAwaitingDispatch({ status }) {
  return status === 'pending' || status === 'waiting';
}

/**
 * A shipment whose form the server refused (`isCorrectable`) stays editable,
 * whatever status later queued operations gave it.
 */
export function getEditBlocker(shipment, user) {
  if (!isAwaitingDispatch(shipment) && !shipment.isCorrectable) {
    return 'not_editable';
  }
  return getSideBlocker(shipment, 'origin', user);
}

/** Returns the blocker of each form field that cannot change. */
export function getLockedFields(shipment, user) {
  const editBlocker = getEditBlocker(shipment, user);
  if (editBlocker) {
    return Object.fromEntries(FORM_FIELDS.map(field => [field, editBlocker]));
  }
  const payments = getActivePayments(shipment);
  if (payments.length === 0 || shipment.isCorrectable) {
    return {};
  }
  // After a redirect, the former destination could not see or void its payment.
  const isPaidAtDestination = payments.some(
    payment => payment.branchId !== shipment.originBranchId,
  );
  const fields = isPaidAtDestination
    ? [...CHARGE_FIELDS, 'destBranchId']
    : CHARGE_FIELDS;
  return Object.fromEntries(fields.map(field => [field, 'charges_locked']));
}

function getChangedFields(shipment, values) {
  return FORM_FIELDS.filter(
    field => field in values && values[field] !== shipment[field],
  );
}

/**
 * @param original The shipment as the form loaded it. Saving over fields that
 * changed since then would silently undo another user's edit.
 */
export function getUpdateBlocker({ shipment, original, values }, user) {
  if (getChangedFields(shipment, original).length > 0) {
    return 'version_conflict';
  }
  const lockedFields = getLockedFields(shipment, user);
  const changedLockedField = getChangedFields(shipment, values).find(
    field => lockedFields[field],
  );
  return (
    getEditBlocker(shipment, user) ?? lockedFields[changedLockedField] ?? null
  );
}
