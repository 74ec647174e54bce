import {
  buildExpense,
  buildIncomingShipment,
  buildPayment,
  buildShipment,
  DRIVER,
  HERAT,
  KABUL,
  MANAGER,
} from '../../test/factories';
import { getAttentionItems } from './attention';
import { getDayClose } from './dayClose';
import { getDriverLoads } from './drivers';
import { getHistoryParams } from './retention';
import { countByStatus } from './shipmentFilter';

const TODAY = '2027-01-11';
const THIS_MORNING = '2027-01-11T05:00:00Z';
const LAST_WEEK = '2027-01-04T05:00:00Z';
const NOW = Date.parse(THIS_MORNING);

const overdueShipment = buildIncomingShipment({
  status: 'assigned',
  assigneeId: DRIVER.id,
  assignedAt: LAST_WEEK,
  itemValue: 700,
});

test('open statuses count at any age, final ones by their closing day', () => {
  const createdAt = LAST_WEEK;
  const shipments = [
    buildShipment({ createdAt }),
    buildShipment({ createdAt, status: 'delivered' }),
    buildShipment({ createdAt, status: 'delivered', statusAt: THIS_MORNING }),
  ];

  expect(countByStatus(shipments, { from: TODAY, to: TODAY })).toMatchObject({
    pending: 1,
    delivered: 1,
  });
});

test('the day close separates counter, online and driver money', () => {
  const at = THIS_MORNING;
  const payments = [
    buildPayment({ at, amount: 1000 }),
    buildPayment({ at, amount: 200, state: 'pending_sync' }),
    buildPayment({ at, amount: 40, state: 'voided' }),
    buildPayment({ at, amount: 50, branchId: HERAT.id }),
    buildPayment({ at, amount: 300, method: 'online' }),
    buildPayment({ at: LAST_WEEK, amount: 700, isDriverCash: true }),
    buildPayment({ at, amount: 500, isDriverCash: true, handoverId: 'first' }),
  ];
  const records = {
    shipments: [buildShipment({ payments, createdAt: at })],
    expenses: [buildExpense({ date: TODAY, amount: 250 })],
    handovers: [{ at, counted: 480, difference: -20 }],
  };

  expect(getDayClose(records, KABUL.id, TODAY)).toEqual({
    counterCash: 1200,
    handedOverCash: 480,
    handoverDifference: -20,
    online: 300,
    driverCash: 700,
    expenses: 250,
    cashOnHand: 1430,
    unsynced: 200,
    bookedCount: 1,
    deliveredCount: 0,
  });
});

test("a driver's load has its overdue count and the amount to collect", () => {
  expect(
    getDriverLoads([MANAGER, DRIVER], [overdueShipment], NOW),
  ).toMatchObject([{ driver: DRIVER, overdueCount: 1, amountDue: 700 }]);
});

test("attention items leave out the other branch's work", () => {
  const shipments = [overdueShipment, buildShipment({ status: 'arrived' })];

  expect(getAttentionItems(shipments, { user: MANAGER, now: NOW })).toEqual([
    { kind: 'overdue', count: 1, filter: { attention: 'overdue' } },
  ]);
});

test('history starts where the cache ends', () => {
  expect(getHistoryParams({}, TODAY).to).toBe('2026-12-12');
});

test('open statuses have no history', () => {
  expect(getHistoryParams({ statuses: ['pending'] }, TODAY)).toBeNull();
});
