import { compactText, normalizePhone } from './input';

const MIN_DIGIT_COUNT = 3;
const MAX_SUGGESTIONS = 3;

function toCustomer(shipment, role) {
  return {
    phone: shipment[`${role}Phone`],
    name: shipment[`${role}Name`],
    city: shipment[`${role}City`],
    destBranchId: shipment.destBranchId,
    lastShipment: shipment,
  };
}

/** Adds to `customers`, by phone, each one's first shipment that `isMatch`. */
function collectCustomers(customers, shipments, role, isMatch) {
  const phoneField = `${role}Phone`;
  shipments.some(shipment => {
    const phone = shipment[phoneField];
    if (isMatch(phone, shipment) && !customers.has(phone)) {
      customers.set(phone, toCustomer(shipment, role));
    }
    return customers.size >= MAX_SUGGESTIONS;
  });
  return customers;
}

/**
 * Suggests customers whose phone contains the typed digits. `shipments` is
 * newest first, so each suggestion has the customer's latest details.
 *
 * @param {'sender'|'receiver'} role
 */
export function suggestCustomers(shipments, phoneText, role) {
  const digits = compactText(phoneText).replace(/\D/g, '');
  if (digits.length < MIN_DIGIT_COUNT) {
    return [];
  }
  const fragment = digits.replace(/^00/, '+').replace(/^0(?=7)/, '+93');
  const isMatch = phone => phone.includes(fragment) || phone.endsWith(digits);
  const customers = collectCustomers(new Map(), shipments, role, isMatch);
  if (customers.size > 0) {
    return Array.from(customers.values());
  }

  // Someone known only in the other role: the parcel goes back the other way.
  const otherRole = role === 'sender' ? 'receiver' : 'sender';
  collectCustomers(customers, shipments, otherRole, isMatch);
  return Array.from(customers.values(), customer => ({
    ...customer,
    destBranchId: customer.lastShipment.originBranchId,
  }));
}

export function getRecentReceivers(shipments, senderPhoneText) {
  const senderPhone = normalizePhone(senderPhoneText);
  if (!senderPhone) {
    return [];
  }
  const customers = collectCustomers(
    new Map(),
    shipments,
    'receiver',
    (_phone, shipment) => shipment.senderPhone === senderPhone,
  );
  return Array.from(customers.values());
}
