/** Books a shipment that a Kabul driver is delivering, on which the receiver owes 400 + 100. */
export function createDelivery(company, fields) {
  return company.createShipment({
    origin: 'herat',
    destination: 'kabul',
    status: 'out_for_delivery',
    itemValue: 400,
    shippingCharge: 100,
    payer: 'receiver',
    ...fields,
  });
}

/** Books a shipment in Kabul and collects `amount` from its sender. Resolves with the shipment. */
export async function collectShipping(company, amount, fields) {
  const shipment = await company.createShipment({
    shippingCharge: amount,
    ...fields,
  });
  await company.createPayment('kabul.manager', shipment, {
    kind: 'shipping',
    amount,
  });
  return shipment;
}
