import {
  buildExpense,
  buildPayment,
  buildShipment,
  HERAT,
  KABUL,
} from '../../test/factories';
import { getDayClose } from './dayClose';

const TODAY = '2027-01-11';
const THIS_MORNING = '2027-01-11T05:00:00Z';
const LAST_WEEK = '2027-01-04T05:00:00Z';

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
