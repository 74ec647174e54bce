import { waitFor } from '@testing-library/react-native';

import {
  buildShipment,
  buildShipmentValues,
  buildUser,
  DRIVER,
  MANAGER,
  PASSWORD,
} from '../../test/factories';
import { endTestSession, startTestSession } from '../../test/session';
import { useRecordStore } from './recordStore';
import { signIn, signOut, startApp, useSessionStore } from './sessionStore';
import { createShipment } from './shipmentActions';
import { syncNow, useSyncStore } from './syncStore';

const OTHER_USER = buildUser({ username: 'laila' });
const INACTIVE_USER = buildUser({ username: 'omar', active: false });

function signInAs(user) {
  return signIn({ identifier: user.username, password: PASSWORD });
}

async function startWithQueuedBooking() {
  const session = await startTestSession({
    users: [OTHER_USER],
    shipments: [buildShipment()],
  });
  session.network.setConnected(false);
  await createShipment(buildShipmentValues());
  return session;
}

afterEach(endTestSession);

test.each([
  ['invalid_credentials', MANAGER.username, 'wrong-password'],
  ['account_inactive', INACTIVE_USER.username, PASSWORD],
  ['driver_role', DRIVER.username, PASSWORD],
])('signIn rejects with %s', async (code, identifier, password) => {
  await startTestSession({ isSignedIn: false, users: [INACTIVE_USER] });

  await expect(signIn({ identifier, password })).rejects.toMatchObject({
    code,
  });
  expect(useSessionStore.getState().status).toBe('signedOut');
});

test('startApp restores the session and its data without a request', async () => {
  const { api, services } = await startWithQueuedBooking();
  api.requests.length = 0;

  await startApp(services);

  expect(useSessionStore.getState().user).toEqual(MANAGER);
  expect(useRecordStore.getState().shipmentList).toHaveLength(2);
  expect(api.requests).toEqual([]);
});

test('signOut clears the cache and keeps the outbox', async () => {
  const { services } = await startWithQueuedBooking();

  await signOut();

  expect([...services.storage.values.keys()]).toEqual([
    expect.stringContaining(':outbox:'),
  ]);
});

describe('after another user has signed in', () => {
  async function switchUserWithQueuedBooking() {
    const { api, network } = await startWithQueuedBooking();
    await signOut();
    network.setConnected(true);
    await signInAs(OTHER_USER);
    await syncNow();
    return api;
  }

  test("that user does not see the first user's queued items", async () => {
    await switchUserWithQueuedBooking();

    expect(useSyncStore.getState().items).toEqual([]);
  });

  test('a queued item is sent only by the user who made it', async () => {
    const api = await switchUserWithQueuedBooking();

    await signOut();
    await signInAs(MANAGER);
    await syncNow();

    expect(api.listRequests('POST /shipments')).toMatchObject([
      { user: { id: MANAGER.id } },
    ]);
  });
});

test('a response that arrives after sign-out is not stored', async () => {
  const { api, services } = await startTestSession();
  const pull = api.delayNextResponse('GET /sync');
  api.put('shipments', buildShipment());
  const sync = syncNow();
  const releaseResponse = await pull;

  await signOut();
  releaseResponse();
  await sync;

  expect(useRecordStore.getState().shipmentList).toEqual([]);
  expect(services.storage.values.size).toBe(0);
});

test('the outbox of an expired session is sent after the next sign-in', async () => {
  const { api, network } = await startWithQueuedBooking();
  api.revokeSessions();

  network.setConnected(true);
  await waitFor(() => expect(useSessionStore.getState().hasExpired).toBe(true));
  await signInAs(MANAGER);
  await syncNow();

  expect(api.list('shipments')).toHaveLength(2);
});
