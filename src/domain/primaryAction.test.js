import {
  MANAGER,
  buildIncomingShipment,
  buildShipment,
} from '../../test/factories';
import { getPrimaryAction } from './primaryAction';

const RECEIVER_OWES = { payer: 'receiver' };
const RETURN_REQUESTED = {
  status: 'returned',
  returnRecord: { state: 'requested' },
};

describe('at the origin', () => {
  test.each([
    [{ status: 'pending' }, { type: 'collect', side: 'sender' }],
    [
      { status: 'pending', ...RECEIVER_OWES },
      { type: 'changeStatus', to: 'waiting' },
    ],
    [
      { status: 'waiting', ...RECEIVER_OWES },
      { type: 'changeStatus', to: 'in_transit' },
    ],
    [{ status: 'in_transit', ...RECEIVER_OWES }, null],
    [{ status: 'arrived', ...RECEIVER_OWES }, null],
    [{ status: 'cancelled' }, null],
    [RETURN_REQUESTED, null],
    [{ status: 'pending', isCorrectable: true }, { type: 'correct' }],
  ])('%j leads to %j', (fields, expectedAction) => {
    expect(getPrimaryAction(buildShipment(fields), MANAGER)).toEqual(
      expectedAction,
    );
  });
});

describe('at the destination', () => {
  test.each([
    [{ status: 'pending' }, null],
    [{ status: 'in_transit' }, { type: 'changeStatus', to: 'arrived' }],
    [{ status: 'arrived', ...RECEIVER_OWES }, { type: 'pickup' }],
    [{ status: 'assigned' }, { type: 'changeStatus', to: 'out_for_delivery' }],
    [
      { status: 'out_for_delivery', ...RECEIVER_OWES },
      { type: 'collect', side: 'receiver' },
    ],
    [{ status: 'out_for_delivery' }, { type: 'changeStatus', to: 'delivered' }],
    [{ status: 'delivered' }, { type: 'printReceipt' }],
    [{ status: 'returned', ...RECEIVER_OWES }, null],
    [RETURN_REQUESTED, { type: 'advanceReturn', to: 'in_transit_back' }],
  ])('%j leads to %j', (fields, expectedAction) => {
    expect(getPrimaryAction(buildIncomingShipment(fields), MANAGER)).toEqual(
      expectedAction,
    );
  });
});
