import {
  buildIncomingShipment,
  buildPayment,
  buildShipment,
  buildShipments,
  buildShipmentValues,
  DRIVER,
} from '../../test/factories';
import { endTestSession, startTestSession } from '../../test/session';
import {
  changeReturnState,
  changeStatus,
  changeStatuses,
  createShipment,
  reassignShipment,
  recordPickup,
  updateShipment,
} from './shipmentActions';
import { getShipment } from './shipments';
import { syncNow, useSyncStore } from './syncStore';

afterEach(endTestSession);

describe('createShipment', () => {
  async function bookOffline() {
    const { network } = await startTestSession();
    network.setConnected(false);
    return { network, booking: await createShipment(buildShipmentValues()) };
  }

  test('shows an offline booking with a temporary code', async () => {
    const { booking } = await bookOffline();

    expect(booking).toMatchObject({ status: 'pending', isQueued: true });
    expect(booking.code).toMatch(/^TMP-[2-9A-Z]{10}$/);
  });

  test("replaces the booking with the server's record after a reconnect", async () => {
    const { network, booking } = await bookOffline();

    network.setConnected(true);
    await syncNow();

    expect(getShipment(booking.id).code).toMatch(/^KBL-/);
    expect(getShipment(booking.id).isQueued).toBeUndefined();
  });

  test('keeps the temporary code as an alias after a reconnect', async () => {
    const { network, booking } = await bookOffline();

    network.setConnected(true);
    await syncNow();

    expect(getShipment(booking.id).tempCode).toBe(booking.code);
  });
});

describe('updateShipment', () => {
  test('corrects a refused booking together with its queued edit', async () => {
    const { api, network } = await startTestSession();
    network.setConnected(false);
    const booking = await createShipment(buildShipmentValues());
    await updateShipment(booking, { pieces: 2 });
    api.failNext('POST /shipments', 422, 'validation_failed');
    network.setConnected(true);
    await syncNow();

    await updateShipment(getShipment(booking.id), { pieces: 3 });
    await syncNow();

    expect(api.get('shipments', booking.id).pieces).toBe(3);
  });

  test('refuses to change a charge after a payment', async () => {
    const shipment = buildShipment({ payments: [buildPayment()] });
    await startTestSession({ shipments: [shipment] });

    await expect(
      updateShipment(shipment, { shippingCharge: 1 }),
    ).rejects.toMatchObject({ code: 'charges_locked' });
  });

  test('refuses to overwrite an edit that arrived while the form was open', async () => {
    const shipment = buildShipment();
    const { api } = await startTestSession({ shipments: [shipment] });
    api.update('shipments', shipment.id, { pieces: 4, version: 2 });
    await syncNow();

    await expect(
      updateShipment(shipment, { weightKg: 9 }),
    ).rejects.toMatchObject({ code: 'version_conflict' });
  });

  test('saves after a status change that happened while the form was open', async () => {
    const shipment = buildShipment();
    const { api } = await startTestSession({ shipments: [shipment] });
    await changeStatus(shipment.id, 'waiting');
    await syncNow();

    await updateShipment(shipment, { weightKg: 9 });
    await syncNow();

    expect(api.get('shipments', shipment.id).weightKg).toBe(9);
  });
});

describe('changeStatus', () => {
  test('refuses to cancel without a note', async () => {
    const shipment = buildShipment();
    await startTestSession({ shipments: [shipment] });

    await expect(
      changeStatus(shipment.id, 'cancelled', { note: ' ' }),
    ).rejects.toMatchObject({ code: 'note_required' });
  });

  test('queues one write for a double tap', async () => {
    const shipment = buildShipment();
    const { network } = await startTestSession({ shipments: [shipment] });
    network.setConnected(false);

    await Promise.allSettled([
      changeStatus(shipment.id, 'waiting'),
      changeStatus(shipment.id, 'waiting'),
    ]);

    expect(useSyncStore.getState().queuedCount).toBe(1);
  });
});

describe('changeStatuses', () => {
  async function assignThreeArrivedAndOnePending() {
    const arrived = [1, 2, 3].map(() => buildIncomingShipment());
    const pending = buildShipment();
    const shipments = [...arrived, pending];
    const { api } = await startTestSession({ shipments });
    const ids = shipments.map(({ id }) => id);
    const plan = await changeStatuses(ids, 'assigned', {
      assigneeId: DRIVER.id,
    });
    return { api, ids, pending, plan };
  }

  test('changes only the eligible shipments', async () => {
    const { api, ids } = await assignThreeArrivedAndOnePending();

    await syncNow();

    expect(ids.map(id => api.get('shipments', id).status)).toEqual([
      'assigned',
      'assigned',
      'assigned',
      'pending',
    ]);
  });

  test('reports a skipped shipment with its reason', async () => {
    const { pending, plan } = await assignThreeArrivedAndOnePending();

    expect(plan.skipped).toEqual([
      { id: pending.id, code: pending.code, reason: 'invalid_transition' },
    ]);
  });

  test('refuses more than 50 shipments offline', async () => {
    const shipments = buildShipments(51);
    const { network } = await startTestSession({ shipments });
    network.setConnected(false);
    const ids = shipments.map(({ id }) => id);

    await expect(changeStatuses(ids, 'waiting')).rejects.toMatchObject({
      code: 'offline',
    });
  });
});

test('reassignShipment shows the new driver offline', async () => {
  const shipment = buildIncomingShipment({ status: 'assigned' });
  const { network } = await startTestSession({ shipments: [shipment] });
  network.setConnected(false);

  await reassignShipment(shipment.id, DRIVER.id);

  expect(getShipment(shipment.id)).toMatchObject({
    status: 'assigned',
    assigneeName: DRIVER.name,
  });
});

describe('recordPickup', () => {
  const buildUnpaidShipment = () =>
    buildIncomingShipment({ itemValue: 1000, payer: 'receiver' });

  test('collects what the receiver owes and delivers', async () => {
    const shipment = buildUnpaidShipment();
    const { api } = await startTestSession({ shipments: [shipment] });

    await recordPickup(shipment.id, {
      recipientName: 'Zahra',
      payment: { method: 'cash' },
    });
    await syncNow();

    expect(api.get('shipments', shipment.id)).toMatchObject({
      status: 'delivered',
      recipientName: 'Zahra',
      payments: [{ amount: 1000 }, { amount: 200 }],
    });
  });

  test('refuses to hand over an unpaid shipment', async () => {
    const shipment = buildUnpaidShipment();
    await startTestSession({ shipments: [shipment] });

    await expect(
      recordPickup(shipment.id, { recipientName: 'Zahra' }),
    ).rejects.toMatchObject({ code: 'payment_due' });
  });
});

test('changeReturnState stops at the step that belongs to the origin', async () => {
  const shipment = buildIncomingShipment();
  const { network } = await startTestSession({ shipments: [shipment] });
  network.setConnected(false);
  await changeStatus(shipment.id, 'returned', { note: 'Refused' });
  await changeReturnState(shipment.id, 'in_transit_back');

  await expect(
    changeReturnState(shipment.id, 'received_back'),
  ).rejects.toMatchObject({ code: 'origin_only' });
});
