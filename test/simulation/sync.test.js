import { sumAmounts } from '../../src/domain/money';
import { OPERATIONS } from '../../src/sync/operations';
import Server from './Server';
import Simulation from './Simulation';

const SEED = process.env.SIMULATION_SEED ?? '1';
const OPERATION_COUNT = Number(process.env.SIMULATION_OPERATIONS ?? 600);
const TIMEOUT_MS = 120_000 + OPERATION_COUNT * 200;
const MANAGERS = ['kabul.manager', 'herat.manager'];
const LISTED_COLLECTIONS = ['shipments', 'batches', 'expenses', 'handovers'];

const server = new Server();
let simulation;
let operations;
let appliedOperations;
/** Every shipment with its timeline, by id. */
const shipmentDetails = new Map();

function indexById(records) {
  return Object.fromEntries(Array.from(records, record => [record.id, record]));
}

function listIds(records) {
  return records.map(({ id }) => id).sort();
}

function listApplied(...names) {
  return appliedOperations.filter(({ op }) => names.includes(op));
}

/** The payments that the branch's phones and its driver made. */
async function listExpectedPayments(manager) {
  const { branchId } = await server.company.getUser(manager);
  const usernames = simulation.phones
    .filter(({ user }) => user.branchId === branchId)
    .map(({ username }) => username);
  return [
    ...listApplied('recordPayment')
      .filter(({ username }) => usernames.includes(username))
      .map(({ payload }) => payload),
    ...simulation.driverPayments.filter(other => other.branchId === branchId),
  ];
}

function describeOperations(items) {
  return items.map(({ id, op }) => `${id}: ${op}`).sort();
}

function describePayments(payments) {
  return payments.map(({ id, amount }) => `${id}: ${amount}`).sort();
}

/** A list row of a shipment is a summary, so it is replaced by the full record. */
async function listFullRecords(username, name) {
  const records = await server.company.listRecords(username, `/${name}`);
  return name === 'shipments'
    ? records.map(({ id }) => ({
        ...shipmentDetails.get(id),
        events: undefined,
      }))
    : records;
}

async function expectRecordsOfServer({ username, records }) {
  for (const name of LISTED_COLLECTIONS) {
    const expected = await listFullRecords(username, name);
    const shown = Array.from(records[name].values(), record => ({
      ...record,
      searchKey: undefined,
    }));
    expect(indexById(shown)).toEqual(indexById(expected));
  }
  const snapshot = await server.company.send(username, 'GET /sync');
  for (const name of ['users', 'branches', 'notifications']) {
    expect(indexById(records[name].values())).toEqual(
      indexById(snapshot[name]),
    );
  }
}

function printSummary(durationMs) {
  const countDiscarded = state =>
    [...simulation.discardedItems.values()].filter(item => item.state === state)
      .length;
  const summary = {
    seed: SEED,
    seconds: Math.round(durationMs / 1000),
    operations: operations.length,
    applied: appliedOperations.length,
    'applied in part': countDiscarded('skipped'),
    'reported as conflicts': countDiscarded('dropped'),
    'reported as refused': countDiscarded('failed'),
    payments: listApplied('recordPayment').length,
    ...simulation.statistics,
  };
  process.stdout.write(`${JSON.stringify(summary, null, 2)}\n`);
}

beforeAll(async () => {
  await server.start();
  simulation = new Simulation(server, SEED);
  jest.spyOn(Math, 'random').mockImplementation(simulation.random.getFraction);
  jest
    .spyOn(global.crypto, 'randomUUID')
    .mockImplementation(simulation.random.createId);
  jest.useFakeTimers({
    doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'],
  });
  const startTime = Date.now();

  await simulation.run(OPERATION_COUNT);

  const appliedKeys = await server.listAppliedKeys();
  operations = simulation.listOperations();
  appliedOperations = operations.filter(({ id }) => appliedKeys.has(id));
  printSummary(Date.now() - startTime);
  for (const manager of MANAGERS) {
    for (const { id } of await server.company.listRecords(
      manager,
      '/shipments',
    )) {
      const route = `GET /shipments/${id}`;
      shipmentDetails.set(id, await server.company.send(manager, route));
    }
  }
}, TIMEOUT_MS);

afterAll(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await server.stop();
});

test('the run includes a voided payment', () => {
  expect(simulation.voidedPaymentIds.size).toBeGreaterThan(0);
});

test('the run includes every kind of operation', () => {
  const kinds = new Set(operations.map(({ op }) => op));

  expect(kinds).toEqual(new Set(Object.keys(OPERATIONS)));
});

test('an action succeeds exactly when its operation is stored', () => {
  expect(simulation.falseResults).toEqual([]);
});

test('no cursor moves past a shipment that its phone lacks', () => {
  expect(simulation.missedShipmentCodes).toEqual([]);
});

test('no error reaches the crash reporter', () => {
  expect(simulation.phones.flatMap(phone => phone.reportedErrors)).toEqual([]);
});

test('every outbox is empty', () => {
  expect(simulation.phones.flatMap(phone => phone.status.items)).toEqual([]);
});

test('the operations that were not applied are those reported as refused', () => {
  const appliedIds = new Set(listIds(appliedOperations));
  const unapplied = operations.filter(({ id }) => !appliedIds.has(id));
  const refused = [...simulation.discardedItems.values()].filter(
    ({ state }) => state !== 'skipped',
  );

  expect(describeOperations(unapplied)).toEqual(describeOperations(refused));
});

test('the server holds each applied booking once', () => {
  const bookings = listApplied('createShipment').map(({ payload }) => payload);

  expect([...shipmentDetails.keys()].sort()).toEqual(listIds(bookings));
});

test('each note and status change is in its timeline once, unless reported as skipped', () => {
  const expectedRows = listApplied(
    'addNote',
    'recordFailedAttempt',
    'changeStatus',
    'changeStatuses',
  ).flatMap(({ id, payload, versions }) => {
    const skippedIds = listIds(
      simulation.discardedItems.get(id)?.skipped ?? [],
    );
    return (payload.id ? [payload.id] : Object.keys(versions))
      .filter(shipmentId => payload.note && !skippedIds.includes(shipmentId))
      .map(shipmentId => `${shipmentId}: ${payload.note}`);
  });

  const rows = [...shipmentDetails.values()].flatMap(({ id, events }) =>
    events
      .filter(({ kind, note }) => note && kind !== 'pickup')
      .map(({ note }) => `${id}: ${note}`),
  );

  expect(rows.sort()).toEqual(expectedRows.sort());
});

describe.each(MANAGERS)('the branch of %s', manager => {
  test('has each payment once', async () => {
    const expected = await listExpectedPayments(manager);

    const payments = await server.company.listRecords(manager, '/payments');

    expect(describePayments(payments)).toEqual(describePayments(expected));
  });

  test('has the sum of its unvoided payments in its wallet', async () => {
    const payments = (await listExpectedPayments(manager)).filter(
      ({ id }) => !simulation.voidedPaymentIds.has(id),
    );

    const { balance } = await server.company.getWallet(manager);

    expect(balance).toBe(sumAmounts(payments));
  });
});

describe.each([0, 1, 2])('phone %i', index => {
  test("shows the server's records", async () => {
    await expectRecordsOfServer(simulation.phones[index]);
  });

  test("shows the server's records after a restart", async () => {
    await simulation.phones[index].launchApp();

    await expectRecordsOfServer(simulation.phones[index]);
  });

  test("stores the server's timelines", async () => {
    const { app, records } = simulation.phones[index];

    for (const id of records.shipments.keys()) {
      expect(await app.getConnection().engine.readEvents(id)).toEqual(
        shipmentDetails.get(id).events,
      );
    }
  });
});
