/** Fills the New shipment form for a sender and a receiver who are not known yet. */
export default async function fillShipmentForm(
  phone,
  texts,
  destination = /Herat|هرات/,
) {
  const getLabel = name => phone.t(`shipmentForm.fields.${name}`);
  const fieldTexts = {
    senderPhone: '0798765432',
    senderName: 'Karim Noori',
    receiverPhone: '0701234567',
    receiverName: 'Zahra Ahmadi',
    weightKg: '4.5',
    description: 'Phone parts',
    shippingCharge: '250',
    ...texts,
  };
  for (const [name, text] of Object.entries(fieldTexts)) {
    await phone.fill(getLabel(name), text);
  }
  await phone.tap(new RegExp(getLabel('destBranchId')));
  await phone.tap(destination, 'radio');
}
