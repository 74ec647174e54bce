import { createApiMock } from '../../test/apiMock';
import { buildUser, MANAGER, PASSWORD } from '../../test/factories';
import { createMemoryTokenStorage } from '../../test/memoryStorage';
import { getChanges } from './changes';
import { createApiClient } from './client';

const REFRESH_ROUTE = 'POST /auth/refresh';
const OTHER_USER = buildUser({ username: 'laila' });

let api;
let client;
let tokenStorage;
let onSessionChange;

function createClient() {
  return createApiClient({
    serverUrl: 'https://karwan.test',
    tokenStorage,
    onSessionChange,
  });
}

function signIn(user) {
  return client.signIn({ identifier: user.username, password: PASSWORD });
}

function sendRequest() {
  return getChanges(client.bindUser(MANAGER.id).request);
}

beforeEach(async () => {
  api = createApiMock({ users: [OTHER_USER] });
  tokenStorage = createMemoryTokenStorage();
  onSessionChange = jest.fn();
  client = createClient();
  await signIn(MANAGER);
});

describe('an expired access token', () => {
  beforeEach(() => api.expireAccessTokens());

  test('is refreshed once for five concurrent requests', async () => {
    await Promise.all(Array.from({ length: 5 }, sendRequest));

    expect(api.listRequests(REFRESH_ROUTE)).toHaveLength(1);
    expect(api.listRequests('GET /sync')).toHaveLength(10);
  });

  test('keeps the session when the refresh times out', async () => {
    api.loseNextRequest(REFRESH_ROUTE);

    await expect(sendRequest()).rejects.toMatchObject({ code: 'network' });
    expect(await tokenStorage.load()).not.toBeNull();
  });

  test('keeps the session when a proxy rejects the refresh', async () => {
    api.failNext(REFRESH_ROUTE, 403);

    await expect(sendRequest()).rejects.toMatchObject({
      code: 'service_unavailable',
    });
    expect(onSessionChange).not.toHaveBeenCalled();
  });

  test('is refreshed after a lost response and a restart', async () => {
    api.loseNextResponse(REFRESH_ROUTE);
    await expect(sendRequest()).rejects.toMatchObject({ code: 'network' });
    client = createClient();
    await client.restoreSession();

    await expect(sendRequest()).resolves.toHaveProperty('cursor');
  });

  test('ends the session when the refresh is refused', async () => {
    api.revokeSessions();

    await expect(sendRequest()).rejects.toMatchObject({
      code: 'invalid_token',
    });
    expect(onSessionChange).toHaveBeenCalledWith(null);
    expect(await tokenStorage.load()).toBeNull();
  });

  test('ends the session even when the keychain cannot be cleared', async () => {
    api.revokeSessions();
    tokenStorage.clear = () => Promise.reject(new Error('Keystore is locked'));

    await expect(sendRequest()).rejects.toMatchObject({ code: 'storage_full' });
    expect(onSessionChange).toHaveBeenCalledWith(null);
  });

  test('is not restored by a refresh that ends after sign-out', async () => {
    const refresh = api.delayNextResponse(REFRESH_ROUTE);
    const result = sendRequest();
    const releaseResponse = await refresh;

    await client.signOut();
    releaseResponse();

    await expect(result).rejects.toMatchObject({ code: 'invalid_token' });
    expect(await tokenStorage.load()).toBeNull();
  });
});

test("a request is never sent with another user's token", async () => {
  await signIn(OTHER_USER);

  await expect(sendRequest()).rejects.toMatchObject({ code: 'invalid_token' });
  expect(api.listRequests('GET /sync')).toEqual([]);
});

test('an error carries the code and the fields of the response', async () => {
  const fields = { pieces: { code: 'too_large', limit: 999 } };
  api.failNext('GET /sync', 422, 'validation_failed', { fields });

  await expect(sendRequest()).rejects.toMatchObject({
    code: 'validation_failed',
    fields,
  });
});
