import { createApiMock } from '../../test/apiMock';
import {
  buildBatch,
  buildShipment,
  buildShipments,
  getTimestamp,
} from '../../test/factories';
import {
  buildCreateOperation,
  buildExpenseOperation,
  buildStatusOperation,
} from '../../test/operations';
import { startPhone, stopPhones } from '../../test/phone';

const ANDROID_SAFE_VALUE_LENGTH = 500 * 1000;

/** Pulls a snapshot page whose fields are overridden by `changes`. */
async function pullModifiedPage(api, phone, changes) {
  api.stub('GET /sync', ({ database }) => ({
    ...database.readChanges(null),
    ...changes,
  }));
  await phone.engine.syncNow();
}

afterEach(async () => {
  await stopPhones();
  jest.useRealTimers();
});

describe('5,000 shipments and 200 queued items', () => {
  async function restartOffline() {
    const api = createApiMock({ shipments: buildShipments(5000) });
    const phone = await startPhone(api);
    phone.disconnect();
    await phone.enqueue(...Array.from({ length: 200 }, buildExpenseOperation));
    return phone.restart();
  }

  test('load offline', async () => {
    const { engine } = await restartOffline();

    expect(engine.getRecords().shipments.size).toBe(5000);
    expect(engine.getStatus().queuedCount).toBe(200);
  });

  test('are stored in values that Android can read', async () => {
    const { storage } = await restartOffline();

    expect(
      Math.max(...Array.from(storage.values.values(), value => value.length)),
    ).toBeLessThan(ANDROID_SAFE_VALUE_LENGTH);
  });
});

test('one changed shipment preserves the identity of the others', async () => {
  const [changed, unchanged, queued] = buildShipments(3);
  const api = createApiMock({ shipments: [changed, unchanged, queued] });
  const phone = await startPhone(api);
  api.stub('POST /shipments/:id/status', () => api.throwError(503));
  await phone.enqueue(buildStatusOperation(queued, 'waiting'));
  const before = phone.engine.getRecords().shipments;

  api.update('shipments', changed.id, { pieces: 2 });
  await phone.engine.syncNow();

  expect(phone.getShipment(changed.id).pieces).toBe(2);
  expect(phone.getShipment(unchanged.id)).toBe(before.get(unchanged.id));
  expect(phone.getShipment(queued.id)).toBe(before.get(queued.id));
});

test('a sent item stays overlaid until a pull confirms it', async () => {
  const api = createApiMock();
  const phone = await startPhone(api);
  api.stub('GET /sync', () => api.throwError(503));
  const booking = buildCreateOperation();
  await phone.enqueue(booking);
  await phone.engine.syncNow();

  const restarted = await phone.restart();

  expect(restarted.getShipment(booking.payload.id).isQueued).toBe(true);
  expect(api.listRequests('POST /shipments')).toHaveLength(1);
});

test('a record that the server removed is gone after a restart', async () => {
  const batch = buildBatch();
  const api = createApiMock({ batches: [batch] });
  const phone = await startPhone(api);
  api.remove('batches', batch.id);
  await phone.engine.syncNow();
  phone.disconnect();

  const { engine } = await phone.restart();

  expect(engine.getRecords().batches.size).toBe(0);
});

test('a reset replaces the cache', async () => {
  const [stale, current] = buildShipments(2);
  const api = createApiMock({ shipments: [stale, current] });
  const phone = await startPhone(api);

  await pullModifiedPage(api, phone, {
    shipments: [api.get('shipments', current.id)],
  });

  expect([...phone.engine.getRecords().shipments.keys()]).toEqual([current.id]);
});

test('pruning removes old closed shipments and keeps open ones', async () => {
  const createdAt = getTimestamp({ daysAgo: 5 });
  const open = buildShipment({ createdAt });
  const closed = buildShipment({ createdAt, status: 'delivered' });
  const api = createApiMock({ shipments: [open, closed] });
  const phone = await startPhone(api);

  await pullModifiedPage(api, phone, {
    reset: false,
    shipments: [],
    serverTime: getTimestamp({ daysAgo: -30 }),
  });

  expect([...phone.engine.getRecords().shipments.keys()]).toEqual([open.id]);
  expect([...phone.storage.values.keys()].join()).not.toContain(closed.id);
});

test('an unreadable cache is replaced by a snapshot', async () => {
  const api = createApiMock({ shipments: buildShipments(2) });
  const phone = await startPhone(api);
  const chunkKey = [...phone.storage.values.keys()].find(key =>
    key.includes(':shipments:'),
  );
  phone.storage.values.set(chunkKey, '[{');

  const { engine } = await phone.restart();

  expect(engine.getRecords().shipments.size).toBe(2);
});

test('an interrupted removal of an unreadable cache ends in a snapshot', async () => {
  const api = createApiMock({ shipments: buildShipments(600) });
  const phone = await startPhone(api);
  const { storage } = phone;
  const isChunkKey = key => key.includes(':shipments:');
  const metaKey = [...storage.values.keys()].find(key => key.endsWith(':meta'));
  const meta = storage.values.get(metaKey);
  // The order of getAllKeys is unspecified; this one lists the cursor last.
  storage.values.delete(metaKey);
  storage.values.set(metaKey, meta);
  storage.values.set([...storage.values.keys()].find(isChunkKey), '[{');
  jest
    .spyOn(storage, 'removeMany')
    .mockImplementationOnce(async keys =>
      keys.forEach(key => storage.values.delete(key)),
    )
    .mockRejectedValueOnce(new Error('The process is killed'));
  await expect(phone.restart()).rejects.toThrow('killed');

  const { engine } = await phone.restart();

  expect(engine.getRecords().shipments.size).toBe(600);
});

test('a change to a record that is not cached is announced', async () => {
  const api = createApiMock();
  const phone = await startPhone(api);
  phone.onPulledChanges.mockClear();

  api.stub('GET /sync', ({ database, params }) => ({
    ...database.readChanges(params.cursor),
    cursor: String(Number(params.cursor) + 1),
  }));
  await phone.engine.syncNow();

  expect(phone.onPulledChanges).toHaveBeenCalled();
});

test('a write is dated by the server clock', async () => {
  jest.useFakeTimers();
  const api = createApiMock();
  const phone = await startPhone(api);
  const serverTime = getTimestamp({ daysAgo: 2 });
  await pullModifiedPage(api, phone, { serverTime });
  phone.disconnect();

  await phone.enqueue(buildExpenseOperation());

  expect(phone.getItems()[0].at).toBe(serverTime);
});

describe('a full storage', () => {
  test('rejects a write and shows nothing', async () => {
    const phone = await startPhone(createApiMock());
    phone.storage.isFull = true;

    await expect(phone.enqueue(buildCreateOperation())).rejects.toMatchObject({
      code: 'storage_full',
    });
    expect(phone.engine.getRecords().shipments.size).toBe(0);
  });

  test('keeps the cursor, so the page is pulled again', async () => {
    const api = createApiMock();
    const phone = await startPhone(api);
    phone.storage.isFull = true;
    const { id } = api.put('shipments', buildShipment());
    await phone.engine.syncNow();
    expect(phone.engine.getStatus().lastPullError.code).toBe('storage_full');

    phone.storage.isFull = false;
    await phone.engine.syncNow();

    expect(phone.getShipment(id)).toBeDefined();
  });
});
