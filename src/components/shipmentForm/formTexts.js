import { SHIPMENT_FIELDS } from '../../domain/validation';
import { formatPhoneDigits } from '../../i18n/formatters';

const BLANK_TEXTS = {
  ...Object.fromEntries(Object.keys(SHIPMENT_FIELDS).map(name => [name, ''])),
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

export function getShipmentTexts(shipment, { formatInputNumber }) {
  const formatValue = value =>
    typeof value === 'number' ? formatInputNumber(value) : value;
  return {
    ...Object.fromEntries(
      Object.keys(SHIPMENT_FIELDS).map(name => [
        name,
        formatValue(shipment[name]),
      ]),
    ),
    senderPhone: formatPhoneDigits(shipment.senderPhone),
    receiverPhone: formatPhoneDigits(shipment.receiverPhone),
  };
}

/** `senderShipment` is an earlier shipment whose sender books this one too. */
export function getNewShipmentTexts(
  { branchCity, senderShipment },
  formatters,
) {
  const defaultTexts = {
    ...BLANK_TEXTS,
    senderCity: branchCity,
    pieces: formatters.formatInputNumber(1),
    itemValue: formatters.formatInputNumber(0),
  };
  if (!senderShipment) {
    return defaultTexts;
  }
  const { senderPhone, senderName, senderCity, payer } = getShipmentTexts(
    senderShipment,
    formatters,
  );
  return { ...defaultTexts, senderPhone, senderName, senderCity, payer };
}
