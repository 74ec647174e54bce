import {
  buildIncomingShipment,
  buildPayment,
  buildShipment,
  HERAT,
  MANAGER,
} from '../../test/factories';
import { getLockedFields } from './editing';
import { getRefundDue, getVoidBlocker } from './money';
import { getBulkOptions, getTransitionBlocker } from './transitions';

test.each([
  ['invalid_transition', buildShipment(), 'delivered'],
  ['destination_only', buildShipment({ status: 'in_transit' }), 'arrived'],
  ['origin_only', buildIncomingShipment({ status: 'pending' }), 'waiting'],
  [
    'payment_due',
    buildIncomingShipment({ status: 'out_for_delivery', payer: 'receiver' }),
    'delivered',
  ],
])('a status change is blocked with %s', (blocker, shipment, to) => {
  expect(getTransitionBlocker(shipment, to, MANAGER)).toBe(blocker);
});

test("the sender's unpaid shipping does not block delivery", () => {
  const shipment = buildIncomingShipment({ status: 'out_for_delivery' });

  expect(getTransitionBlocker(shipment, 'delivered', MANAGER)).toBeNull();
});

test('bulk options are the union of the next statuses, with counts', () => {
  const shipments = [
    buildShipment(),
    buildIncomingShipment(),
    buildIncomingShipment(),
  ];

  expect(getBulkOptions(shipments, MANAGER)).toEqual([
    { to: 'waiting', count: 1 },
    { to: 'assigned', count: 2 },
    { to: 'cancelled', count: 1 },
    { to: 'returned', count: 2 },
  ]);
});

test('a queued payment locks the charges', () => {
  const payments = [buildPayment({ state: 'pending_sync' })];

  expect(
    Object.keys(getLockedFields(buildShipment({ payments }), MANAGER)),
  ).toEqual(['itemValue', 'shippingCharge', 'payer']);
});

test('a payment at the destination locks the destination', () => {
  const payments = [buildPayment({ branchId: HERAT.id })];

  expect(getLockedFields(buildShipment({ payments }), MANAGER)).toMatchObject({
    destBranchId: 'charges_locked',
  });
});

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

test.each([
  ['item', 'payment_not_voidable'],
  ['shipping', null],
])('voiding the %s payment after delivery gives %s', (kind, blocker) => {
  const shipment = buildShipment({ status: 'delivered', payer: 'sender' });

  expect(getVoidBlocker(buildPayment({ kind }), shipment, MANAGER)).toBe(
    blocker,
  );
});
