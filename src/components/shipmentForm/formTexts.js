import { SHIPMENT_FIELDS } from '../../domain/validation';
import { formatPhoneDigits } from '../../i18n/formatters';

const BLANK_TEXTS = {
  ...Object.fromEntries(Object.keys(SHIPMENT_FIELDS).map(name => [name, ''])),
  pieces: '1',
  itemValue: '0',
  payer: 'sender',
};

/** Returns the field texts of the sender or the receiver, as `role` says. */
export function getCustomerTexts(role, { phone, name, city }) {
  return {
    [`${role}Phone`]: formatPhoneDigits(phone),
    [`${role}Name`]: name,
    [`${role}City`]: city,
  };
}

export function getShipmentTexts(shipment) {
  return {
    ...Object.fromEntries(
      Object.keys(SHIPMENT_FIELDS).map(name => [name, String(shipment[name])]),
    ),
    senderPhone: formatPhoneDigits(shipment.senderPhone),
    receiverPhone: formatPhoneDigits(shipment.receiverPhone),
  };
}

/** `senderShipment` is an earlier shipment whose sender books this one too. */
export function getNewShipmentTexts({ branchCity, senderShipment }) {
  if (!senderShipment) {
    return { ...BLANK_TEXTS, senderCity: branchCity };
  }
  const { senderPhone, senderName, senderCity, payer } =
    getShipmentTexts(senderShipment);
  return { ...BLANK_TEXTS, senderPhone, senderName, senderCity, payer };
}
