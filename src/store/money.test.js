import {
  buildExpense,
  buildIncomingShipment,
  buildPayment,
  DRIVER,
  getTimestamp,
} from '../../test/factories';
import { endTestSession, startTestSession } from '../../test/session';
import { addDays } from '../domain/calendar';
import { createExpense, deleteExpense, updateExpense } from './expenses';
import { recordHandover } from './handovers';
import { collectPayments } from './payments';
import { changeStatus } from './shipmentActions';
import { getToday, syncNow, useSyncStore } from './syncStore';
import { requestPayout } from './wallet';

afterEach(endTestSession);

describe('collectPayments', () => {
  async function startWithAmountDue() {
    const shipment = buildIncomingShipment({
      status: 'out_for_delivery',
      itemValue: 500,
    });
    const { network } = await startTestSession({ shipments: [shipment] });
    network.setConnected(false);
    const collect = (amount, options) =>
      collectPayments(shipment.id, {
        parts: [{ kind: 'item', amount }],
        method: 'cash',
        ...options,
      });
    return { id: shipment.id, collect };
  }

  test('counts queued payments towards the delivery check', async () => {
    const { id, collect } = await startWithAmountDue();
    await collect(300);
    await expect(changeStatus(id, 'delivered')).rejects.toMatchObject({
      code: 'payment_due',
    });

    await collect(200);

    await expect(changeStatus(id, 'delivered')).resolves.toBeUndefined();
  });

  test('queues nothing when the delivery in the same step is blocked', async () => {
    const { collect } = await startWithAmountDue();

    await expect(collect(300, { markDelivered: true })).rejects.toMatchObject({
      code: 'payment_due',
    });
    expect(useSyncStore.getState().items).toEqual([]);
  });

  test('refuses more than is due', async () => {
    const { collect } = await startWithAmountDue();

    await expect(collect(501)).rejects.toMatchObject({
      code: 'payment_exceeds_due',
    });
  });

  test('refuses an online payment without a reference', async () => {
    const { collect } = await startWithAmountDue();

    await expect(collect(500, { method: 'online' })).rejects.toMatchObject({
      code: 'reference_required',
    });
  });
});

describe('recordHandover', () => {
  async function startWithDriverCash() {
    const payment = buildPayment({
      amount: 900,
      isDriverCash: true,
      collectedBy: DRIVER.id,
    });
    const { network } = await startTestSession({
      shipments: [buildIncomingShipment({ payments: [payment] })],
    });
    network.setConnected(false);
    return { driverId: DRIVER.id, paymentIds: [payment.id], counted: 850 };
  }

  test('records the difference', async () => {
    const handover = await recordHandover(await startWithDriverCash());

    expect(handover).toMatchObject({ expected: 900, difference: -50 });
  });

  test('refuses cash that is already handed over', async () => {
    const values = await startWithDriverCash();
    await recordHandover(values);

    await expect(recordHandover(values)).rejects.toMatchObject({
      code: 'payment_already_handed_over',
    });
  });
});

describe('expenses', () => {
  const image = {
    uri: 'file:///receipt.jpeg',
    type: 'image/jpeg',
    fileSize: 1000,
  };
  const getValues = overrides => ({
    category: 'fuel',
    amount: 250,
    date: getToday(),
    ...overrides,
  });

  test('refuses a future date', async () => {
    await startTestSession();

    await expect(
      createExpense(getValues({ date: addDays(getToday(), 1) })),
    ).rejects.toMatchObject({ code: 'future_date' });
  });

  test('refuses to delete an expense after its creation day', async () => {
    const expense = buildExpense({ createdAt: getTimestamp({ daysAgo: 1 }) });
    await startTestSession({ expenses: [expense] });

    await expect(deleteExpense(expense.id)).rejects.toMatchObject({
      code: 'expense_locked',
    });
  });

  test('sends the time of an offline deletion, which the server checks', async () => {
    const expense = buildExpense();
    const { api, network } = await startTestSession({ expenses: [expense] });
    network.setConnected(false);
    await deleteExpense(expense.id);
    const [{ at }] = useSyncStore.getState().items;

    network.setConnected(true);
    await syncNow();

    expect(api.listRequests('DELETE /expenses/:id')[0].body).toEqual({ at });
  });

  test('deletes the local photo once the server has it', async () => {
    const { api, services } = await startTestSession();

    const { id } = await createExpense(getValues(), image);
    await syncNow();

    expect(api.get('expenses', id).hasReceipt).toBe(true);
    expect(services.imagePicker.deleteImage).toHaveBeenCalledWith(image);
  });

  test('deleting a refused expense also discards its photo', async () => {
    const { api, services } = await startTestSession();
    api.failNext('POST /expenses', 422, 'validation_failed');
    const { id } = await createExpense(getValues(), image);
    await syncNow();

    await deleteExpense(id);
    await syncNow();

    expect(useSyncStore.getState().items).toEqual([]);
    expect(services.imagePicker.deleteImage).toHaveBeenCalledWith(image);
  });

  test('saving the form corrects a refused expense', async () => {
    const { api } = await startTestSession();
    api.failNext('POST /expenses', 422, 'validation_failed');
    const { id } = await createExpense(getValues());
    await syncNow();

    await updateExpense(id, getValues({ amount: 300 }));
    await syncNow();

    expect(api.get('expenses', id).amount).toBe(300);
    expect(useSyncStore.getState().items).toEqual([]);
  });
});

test('requestPayout needs a connection', async () => {
  const { network } = await startTestSession();
  network.setConnected(false);

  await expect(requestPayout({ amount: 800 })).rejects.toMatchObject({
    code: 'offline',
  });
});
