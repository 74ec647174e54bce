import { createApiMock } from '../../test/apiMock';
import { buildIncomingShipment, buildShipment } from '../../test/factories';
import {
  buildCreateOperation,
  buildExpenseOperation,
  buildPaymentOperation,
  buildStatusOperation,
} from '../../test/operations';
import { startPhone, stopPhones } from '../../test/phone';

async function startOffline(shipment = buildShipment({ itemValue: 500 })) {
  const api = createApiMock({ shipments: [shipment] });
  const phone = await startPhone(api);
  phone.disconnect();
  return { api, phone, shipment };
}

afterEach(async () => {
  await stopPhones();
  jest.useRealTimers();
});

describe('a lost response', () => {
  test('records one payment when reconnect and manual sync fire together', async () => {
    const { api, phone, shipment } = await startOffline();
    await phone.enqueue(buildPaymentOperation(shipment, 300));
    api.loseNextResponse('POST /payments');

    await Promise.all([phone.reconnect(), phone.engine.syncNow()]);
    await phone.engine.syncNow();

    expect(api.listRequests('POST /payments')).toHaveLength(2);
    expect(api.get('shipments', shipment.id).payments).toHaveLength(1);
    expect(phone.getItems()).toEqual([]);
  });

  test('shows a payment once when a pull holds it before the retry', async () => {
    const { api, phone, shipment } = await startOffline();
    await phone.enqueue(buildPaymentOperation(shipment, 300));
    api.loseNextResponse('POST /payments');
    [1, 2, 3, 4].forEach(() => api.failNext('POST /payments', 503));

    await phone.reconnect();
    await phone.engine.syncNow();

    expect(phone.engine.getStatus().queuedCount).toBe(1);
    expect(phone.getShipment(shipment.id).payments).toMatchObject([
      { amount: 300, state: 'recorded' },
    ]);
  });

  test('does not let the replayed response overwrite a newer change', async () => {
    const { api, phone, shipment } = await startOffline();
    await phone.enqueue(buildStatusOperation(shipment, 'waiting'));
    api.loseNextResponse('POST /shipments/:id/status');
    await phone.reconnect();
    api.update('shipments', shipment.id, { status: 'cancelled', version: 3 });

    await phone.engine.syncNow();

    expect(phone.getShipment(shipment.id).status).toBe('cancelled');
  });
});

describe('a refused item', () => {
  async function refuseFirstBooking() {
    const { api, phone } = await startOffline();
    const refused = buildCreateOperation({ itemValue: 500 });
    await phone.enqueue(refused);
    await phone.enqueue(buildPaymentOperation(refused.payload, 300));
    await phone.enqueue(buildCreateOperation());
    await phone.enqueue(buildExpenseOperation());
    api.failNext('POST /shipments', 422, 'validation_failed');
    await phone.reconnect();
    return { api, phone, id: refused.payload.id };
  }

  test('blocks only the items that depend on it', async () => {
    const { phone } = await refuseFirstBooking();

    expect(phone.getItems()).toMatchObject([
      { state: 'failed', lastError: { code: 'validation_failed' } },
      { op: 'recordPayment', state: 'queued', isBlocked: true },
    ]);
  });

  test('stays visible with its payment', async () => {
    const { phone, id } = await refuseFirstBooking();

    expect(phone.getShipment(id)).toMatchObject({
      hasSyncFailure: true,
      payments: [{ state: 'pending_sync' }],
    });
  });

  test('is sent with its dependents once corrected', async () => {
    const { api, phone, id } = await refuseFirstBooking();

    await phone.engine.retryItem(phone.getItems()[0].id, {
      payload: { pieces: 3 },
    });
    await phone.engine.syncNow();

    expect(api.get('shipments', id)).toMatchObject({
      pieces: 3,
      payments: [{ amount: 300 }],
    });
  });

  test('leaves its payment for the user to resolve when discarded', async () => {
    const { phone } = await refuseFirstBooking();

    await phone.engine.discardItem(phone.getItems()[0].id);
    await phone.engine.syncNow();

    expect(phone.getItems()).toMatchObject([
      { op: 'recordPayment', state: 'failed' },
    ]);
  });

  test('blocks the delivery that a refused payment was to allow', async () => {
    const { api, phone, shipment } = await startOffline(
      buildIncomingShipment({ status: 'out_for_delivery', itemValue: 500 }),
    );
    await phone.enqueue(
      buildPaymentOperation(shipment, 500),
      buildStatusOperation(shipment, 'delivered'),
    );
    api.failNext('POST /payments', 422, 'payment_exceeds_due');

    await phone.reconnect();

    expect(api.listRequests('POST /shipments/:id/status')).toEqual([]);
  });
});

describe('an item that the server has neither accepted nor refused', () => {
  test.each([408, 429, 500, 503])('stays queued after a %i', async status => {
    const { api, phone } = await startOffline();
    await phone.enqueue(buildExpenseOperation());
    api.stub('POST /expenses', () => api.throwError(status));

    await phone.reconnect();

    expect(phone.getItems()).toMatchObject([{ state: 'queued' }]);
  });

  test('cannot be discarded, because the server may have applied it', async () => {
    const { phone } = await startOffline();
    await phone.enqueue(buildExpenseOperation());

    await phone.engine.discardItem(phone.getItems()[0].id);

    expect(phone.getItems()).toHaveLength(1);
  });

  test('is sent again after a delay', async () => {
    jest.useFakeTimers();
    const api = createApiMock();
    const phone = await startPhone(api);
    api.loseNextRequest('POST /expenses');
    await phone.enqueue(buildExpenseOperation());
    await jest.advanceTimersByTimeAsync(0);
    expect(phone.engine.getStatus().isOnline).toBe(false);

    await jest.advanceTimersByTimeAsync(2000);

    expect(api.list('expenses')).toHaveLength(1);
    expect(phone.engine.getStatus().isOnline).toBe(true);
  });

  test('does not block other items when it is a photo upload', async () => {
    const { api, phone, shipment } = await startOffline();
    const expense = buildExpenseOperation();
    const image = { uri: 'file:///receipt.jpeg' };
    await phone.enqueue(
      expense,
      { op: 'uploadReceipt', payload: { id: expense.payload.id, image } },
      buildPaymentOperation(shipment, 300),
    );
    api.stub('PUT /expenses/:id/receipt', () => api.throwError(504));

    await phone.reconnect();

    expect(phone.getItems()).toMatchObject([{ op: 'uploadReceipt' }]);
  });
});

test('three days offline with restarts lose nothing', async () => {
  jest.useFakeTimers();
  const { api, phone: firstPhone } = await startOffline();
  let phone = firstPhone;
  const bookings = [];
  for (let day = 0; day < 3; day += 1) {
    const booking = buildCreateOperation({ itemValue: 500 });
    await phone.enqueue(booking, buildPaymentOperation(booking.payload, 500));
    await phone.enqueue(buildStatusOperation(booking.payload, 'waiting'));
    bookings.push({ id: booking.payload.id, at: new Date().toISOString() });
    await jest.advanceTimersByTimeAsync(24 * 60 * 60 * 1000);
    phone = await phone.restart();
  }
  api.expireAccessTokens();

  await phone.reconnect();

  expect(bookings.map(({ id }) => api.get('shipments', id))).toMatchObject(
    bookings.map(({ at }) => ({
      status: 'waiting',
      createdAt: at,
      payments: [{ amount: 500, at }],
    })),
  );
  expect(phone.getItems()).toEqual([]);
});
