import { addDays, getKabulDay } from '../../src/domain/calendar';
import { buildShipmentValues } from '../factories';
import Phone from './Phone';
import Server from './Server';

const USERNAME = 'kabul.manager';
const CLOCK_ERROR_MS = 5 * 60 * 60 * 1000;
const TODAY = getKabulDay(Date.now());
const DAYS = [-3, -2, -1].map(offset => addDays(TODAY, offset));
// Kabul's midnight is 19:30 UTC, so the first two times share their UTC day.
const VISITS = [
  { day: DAYS[0], time: '23:50', amount: 100 },
  { day: DAYS[1], time: '00:10', amount: 200 },
  { day: DAYS[2], time: '12:00', amount: 400 },
];

const server = new Server();
let phone;

function getVisitTime({ day, time }) {
  return Date.parse(`${day}T${time}+04:30`);
}

function setPhoneClock(actualTime) {
  jest.setSystemTime(actualTime + CLOCK_ERROR_MS);
}

/** Books and charges a shipment, and records an expense that is then corrected. */
async function recordVisit({ amount }, destBranchId) {
  const { app } = phone;
  const { id } = await app.createShipment(
    buildShipmentValues({ destBranchId, shippingCharge: amount }),
  );
  await app.collectPayments(id, {
    parts: [{ kind: 'shipping', amount }],
    method: 'cash',
  });
  await app.changeStatus(id, 'waiting');
  const values = { category: 'fuel', amount: 1, date: app.getToday() };
  const expense = await app.createExpense(values);
  await app.updateExpense(expense.id, { ...values, amount: amount / 10 });
}

// The server's clock cannot be set, so the three days are the ones before now.
beforeAll(async () => {
  await server.start();
  const { branchId } = await server.company.getUser('herat.manager');
  phone = new Phone(server, USERNAME);
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  setPhoneClock(jest.getRealSystemTime());
  await phone.launchApp();
  await phone.signIn();
  await phone.syncFully();

  phone.network.setConnected(false);
  await phone.expireAccessToken();
  for (const visit of VISITS) {
    setPhoneClock(getVisitTime(visit));
    await phone.launchApp();
    await recordVisit(visit, branchId);
  }

  setPhoneClock(jest.getRealSystemTime());
  phone.network.setConnected(true);
  await phone.syncFully();
});

afterAll(async () => {
  jest.useRealTimers();
  await server.stop();
});

describe('after three days offline with an expired token and a wrong clock', () => {
  test('the server has applied every operation', async () => {
    const appliedKeys = await server.listAppliedKeys();

    expect(appliedKeys.size).toBe(15);
    expect(appliedKeys).toEqual(new Set(phone.device.outboxHistory.keys()));
  });

  test('the outbox is empty', () => {
    expect(phone.status.items).toEqual([]);
  });

  test('the access token is renewed', async () => {
    const { accessToken } = await phone.device.tokenStorage.load();

    expect(phone.link.expiredTokens).not.toContain(accessToken);
  });

  test('the shipments have codes and times in the order of their booking', async () => {
    const shipments = await server.company.listRecords(USERNAME, '/shipments');

    const bookings = shipments.reverse().map(({ code, createdAt }) => ({
      code,
      minute: Math.round(Date.parse(createdAt) / 60_000),
    }));

    expect(bookings).toEqual(
      VISITS.map((visit, index) => ({
        code: `KBL-00000${index + 1}`,
        minute: getVisitTime(visit) / 60_000,
      })),
    );
  });

  test('the report counts the money on the Kabul day of each action', async () => {
    const { days } = await server.company.send(
      USERNAME,
      `GET /reports?from=${DAYS[0]}&to=${DAYS[2]}`,
    );

    expect(days).toEqual([
      { date: DAYS[0], revenue: 100, expenses: 10 },
      { date: DAYS[1], revenue: 200, expenses: 20 },
      { date: DAYS[2], revenue: 400, expenses: 40 },
    ]);
  });
});
