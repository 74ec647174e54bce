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

/** Returns one customer for each phone, from the first of `shipments` that satisfies `isMatch`. */
function findCustomers(shipments, role, isMatch) {
  const phoneField = `${role}Phone`;
  const customersByPhone = new Map();
  for (const shipment of shipments) {
    const phone = shipment[phoneField];
    if (isMatch(phone, shipment) && !customersByPhone.has(phone)) {
      customersByPhone.set(phone, toCustomer(shipment, role));
    }
    if (customersByPhone.size === MAX_SUGGESTIONS) {
      break;
    }
  }
  return Array.from(customersByPhone.values());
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
  const customers = findCustomers(shipments, role, isMatch);
  if (customers.length > 0) {
    return customers;
  }

  // For a customer known only in the other role, the route is reversed.
  const otherRole = role === 'sender' ? 'receiver' : 'sender';
  return findCustomers(shipments, otherRole, isMatch).map(customer => ({
    ...customer,
    destBranchId: customer.lastShipment.originBranchId,
  }));
}

export function getRecentReceivers(shipments, senderPhoneText) {
  const senderPhone = normalizePhone(senderPhoneText);
  if (!senderPhone) {
    return [];
  }
  return findCustomers(
    shipments,
    'receiver',
    (_phone, shipment) => shipment.senderPhone === senderPhone,
  );
}
