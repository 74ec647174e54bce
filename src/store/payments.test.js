import {
  buildIncomingShipment,
  buildPayment,
  buildShipment,
} from '../../test/factories';
import renderStoreHook from '../../test/renderStoreHook';
import { endTestSession, startTestSession } from '../../test/session';
import { getRangeEndingOn } from '../domain/calendar';
import { collectPayments, usePayments } from './payments';
import { changeStatus } from './shipmentActions';
import { getToday, useSyncStore } from './syncStore';

afterEach(endTestSession);

describe('collectPayments', () => {
  async function startWithAmountDue() {
    const shipment = buildIncomingShipment({
      status: 'out_for_delivery',
      itemValue: 500,
    });
    const { network } = await startTestSession({ shipments: [shipment] });
    network.setConnected(false);
    const collectAmount = (amount, options) =>
      collectPayments(shipment.id, {
        parts: [{ kind: 'item', amount }],
        method: 'cash',
        ...options,
      });
    return { id: shipment.id, collectAmount };
  }

  test('counts queued payments towards the delivery check', async () => {
    const { id, collectAmount } = await startWithAmountDue();
    await collectAmount(300);
    await expect(changeStatus(id, 'delivered')).rejects.toMatchObject({
      code: 'payment_due',
    });

    await collectAmount(200);

    await expect(changeStatus(id, 'delivered')).resolves.toBeUndefined();
  });

  test('queues nothing when the delivery in the same step is blocked', async () => {
    const { collectAmount } = await startWithAmountDue();

    await expect(
      collectAmount(300, { markDelivered: true }),
    ).rejects.toMatchObject({
      code: 'payment_due',
    });
    expect(useSyncStore.getState().items).toEqual([]);
  });

  test('refuses more than is due', async () => {
    const { collectAmount } = await startWithAmountDue();

    await expect(collectAmount(501)).rejects.toMatchObject({
      code: 'payment_exceeds_due',
    });
  });

  test('refuses an online payment without a reference', async () => {
    const { collectAmount } = await startWithAmountDue();

    await expect(
      collectAmount(500, { method: 'online' }),
    ).rejects.toMatchObject({
      code: 'reference_required',
    });
  });
});

test('usePayments totals unsynced money separately', async () => {
  const shipment = buildShipment({
    itemValue: 500,
    payments: [buildPayment({ amount: 100 })],
  });
  const { network } = await startTestSession({ shipments: [shipment] });
  network.setConnected(false);
  await collectPayments(shipment.id, {
    parts: [{ kind: 'item', amount: 300 }],
    method: 'cash',
  });

  const { result } = renderStoreHook(() =>
    usePayments({ range: getRangeEndingOn(getToday(), 7) }),
  );

  expect(result.current.totals).toMatchObject({ total: 100, unsynced: 300 });
});
