import { buildPayment, buildShipment, MANAGER } from '../../test/factories';
import { getRefundDue, getVoidBlocker } from './money';

test.each([
  ['cancelled', 1200],
  ['returned', 1000],
  ['delivered', 0],
])('a paid shipment that is %s has %i to refund', (status, expected) => {
  const payments = [
    buildPayment({ kind: 'item', amount: 1000 }),
    buildPayment({ kind: 'shipping', amount: 200 }),
  ];

  expect(getRefundDue(buildShipment({ status, payments }))).toBe(expected);
});

describe('after delivery of a shipment whose sender pays the shipping', () => {
  const shipment = buildShipment({ status: 'delivered', payer: 'sender' });

  test('the item payment cannot be voided', () => {
    const payment = buildPayment({ kind: 'item' });

    expect(getVoidBlocker(payment, shipment, MANAGER)).toBe(
      'payment_not_voidable',
    );
  });

  test('the shipping payment can be voided', () => {
    const payment = buildPayment({ kind: 'shipping' });

    expect(getVoidBlocker(payment, shipment, MANAGER)).toBeNull();
  });
});
