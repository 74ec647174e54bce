import {
  buildPayment,
  buildShipment,
  HERAT,
  MANAGER,
} from '../../test/factories';
import { getLockedFields } from './editing';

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
