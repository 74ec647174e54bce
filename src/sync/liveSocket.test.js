import { createApiMock } from '../../test/apiMock';
import { buildShipment } from '../../test/factories';
import { startPhone, stopPhones } from '../../test/phone';

let api;
let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  api = createApiMock();
  phone = await startPhone(api);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(async () => {
  await stopPhones();
  jest.useRealTimers();
});

test('pulls a change as soon as it is announced', async () => {
  const { id } = api.put('shipments', buildShipment());

  await jest.advanceTimersByTimeAsync(0);

  expect(phone.getShipment(id)).toBeDefined();
});

test('keeps the token out of the URL', () => {
  expect([...api.sockets].map(socket => socket.url)).toEqual([
    'wss://karwan.test/live',
  ]);
});

test('renews an expired token and pulls what it missed', async () => {
  api.expireAccessTokens();
  api.sockets.forEach(socket => socket.close(4401));
  const { id } = api.put('shipments', buildShipment());

  await jest.advanceTimersByTimeAsync(1000);

  expect(phone.engine.getStatus().isLive).toBe(true);
  expect(phone.getShipment(id)).toBeDefined();
});

test('makes six requests in an idle hour', async () => {
  api.requests.length = 0;

  await jest.advanceTimersByTimeAsync(60 * 60 * 1000);

  expect(api.requests).toHaveLength(6);
});

test('makes no request without a network', async () => {
  phone.disconnect();
  api.requests.length = 0;

  await jest.advanceTimersByTimeAsync(60 * 60 * 1000);

  expect(api.requests).toEqual([]);
});
