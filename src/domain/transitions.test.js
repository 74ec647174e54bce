import {
  buildIncomingShipment,
  buildShipment,
  MANAGER,
} from '../../test/factories';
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
