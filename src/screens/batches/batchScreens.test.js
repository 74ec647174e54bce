import { act, screen } from '@testing-library/react-native';
import {
  HERAT,
  KABUL,
  buildBatch,
  buildIncomingBatch,
  buildIncomingShipment,
  buildShipment,
} from '../../../test/factories';
import {
  enterText,
  openRoute,
  pressControl,
  renderApp,
  scanCodes,
} from '../../../test/renderApp';
import { endTestSession } from '../../../test/session';
import { useRecordStore } from '../../store/recordStore';

afterEach(endTestSession);

async function openBatch({
  batch: emptyBatch,
  members = [],
  others = [],
  direction,
}) {
  const batch = { ...emptyBatch, shipmentIds: members.map(({ id }) => id) };
  const session = await renderApp({
    batches: [batch],
    shipments: [
      ...members.map(shipment => ({ ...shipment, batchId: batch.id })),
      ...others,
    ],
  });
  await act(async () => session.network.setConnected(false));
  await openRoute('Batches');
  await pressControl(direction, 'radio');
  await pressControl(new RegExp(batch.code));
  return {
    ...session,
    getMemberIds: () =>
      useRecordStore.getState().batches.get(batch.id).shipmentIds,
  };
}

const openOutgoingBatch = options =>
  openBatch({ ...options, batch: buildBatch(), direction: /Outgoing/ });

async function openIncomingBatch() {
  const members = [1, 2].map(() =>
    buildIncomingShipment({ status: 'in_transit' }),
  );
  await openBatch({
    batch: buildIncomingBatch(),
    members,
    direction: /Incoming/,
  });
  return members;
}

describe('adding by scan', () => {
  test.each([
    [{ destBranchId: KABUL.id }, 'Not added: goes to Kabul'],
    [
      { originBranchId: HERAT.id, destBranchId: KABUL.id },
      'Not added: booked at Herat',
    ],
    [{ status: 'cancelled' }, 'Not added: it is Cancelled'],
    [{ status: 'waiting', batchId: 'other-batch' }, 'It is in another batch.'],
  ])(
    'a shipment with %j is refused with "%s"',
    async (fields, expectedReason) => {
      const shipment = buildShipment(fields);
      await openOutgoingBatch({ others: [shipment] });
      await pressControl('Scan to add');

      await scanCodes(shipment.code);

      expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
    },
  );

  test('a QR code that is not a label vibrates as an error', async () => {
    const { services } = await openOutgoingBatch();
    await pressControl('Scan to add');

    await scanCodes('https://example.com/menu');

    expect(services.vibrate.mock.calls).toEqual([['error']]);
  });

  test('a member of the batch is reported as already counted', async () => {
    const member = buildShipment({ status: 'waiting' });
    await openOutgoingBatch({ members: [member] });
    await pressControl('Scan to add');

    await scanCodes(member.code);

    expect(await screen.findByText(/Already counted/)).toBeOnTheScreen();
  });

  test('a scanned shipment can be removed', async () => {
    const shipment = buildShipment();
    const { getMemberIds } = await openOutgoingBatch({ others: [shipment] });
    await pressControl('Scan to add');
    await scanCodes(shipment.code);

    await pressControl(`Remove ${shipment.code}`);

    expect(getMemberIds()).toEqual([]);
  });
});

test('Select all adds only the matches of the search', async () => {
  const match = buildShipment({ receiverName: 'Hamid Popal' });
  const { getMemberIds } = await openOutgoingBatch({
    others: [match, buildShipment()],
  });
  await pressControl('Add from list');

  await enterText('Search', 'Popal');
  await pressControl('Select all', 'checkbox');
  await pressControl('Add 1 to the batch');

  expect(getMemberIds()).toEqual([match.id]);
});

test('dispatch warns about unpaid sender shipping', async () => {
  await openOutgoingBatch({
    members: [
      buildShipment({ status: 'waiting', shippingCharge: 350 }),
      buildShipment({ status: 'waiting', payer: 'receiver' }),
    ],
  });

  await pressControl('Dispatch');

  expect(
    screen.getByText(
      'The sender has not paid shipping on 1 shipment: 350 AFN.',
    ),
  ).toBeOnTheScreen();
});

describe('receiving', () => {
  test('an unchecked shipment is flagged missing', async () => {
    const [, unchecked] = await openIncomingBatch();
    await pressControl('Receive by list');

    await pressControl(new RegExp(unchecked.code), 'checkbox');
    await pressControl('Receive 1');
    await pressControl('Receive the rest');

    expect(useRecordStore.getState().shipments.get(unchecked.id)).toMatchObject(
      {
        status: 'in_transit',
        isMissing: true,
      },
    );
  });

  test('closing the scanner asks before it discards the scans', async () => {
    const [scanned] = await openIncomingBatch();
    await pressControl('Receive by scan');
    await scanCodes(scanned.code);

    await pressControl('Close');

    expect(screen.getByText('Discard 1 scan?')).toBeOnTheScreen();
  });

  test('discarded scans are not restored', async () => {
    const [scanned] = await openIncomingBatch();
    await pressControl('Receive by scan');
    await scanCodes(scanned.code);
    await pressControl('Close');
    await pressControl('Discard');

    await pressControl('Receive by scan');

    expect(screen.getByText('0 of 2 scanned')).toBeOnTheScreen();
  });
});
