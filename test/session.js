import { signIn, signOut, startApp } from '../src/store/sessionStore';
import { syncNow } from '../src/store/syncStore';
import { createApiMock } from './apiMock';
import { MANAGER, PASSWORD } from './factories';
import { createMemoryStorage, createMemoryTokenStorage } from './memoryStorage';

/** Like NetInfo, reports the current state to each new listener. */
export function createFakeNetwork() {
  const listeners = new Set();
  let isConnected = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(value) {
      isConnected = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

/**
 * Starts the data layer against the API mock, signs in and completes a sync.
 * Other options are the mock's initial records, such as `shipments`.
 */
export async function startTestSession({
  user = MANAGER,
  isSignedIn = true,
  services: serviceOverrides,
  ...records
} = {}) {
  const api = createApiMock(records);
  api.put('users', user);
  global.WebSocket = api.WebSocket;
  const services = {
    serverUrl: 'https://karwan.test',
    storage: createMemoryStorage(),
    tokenStorage: createMemoryTokenStorage(),
    network: createFakeNetwork(),
    crashReporter: { setUserId: jest.fn(), recordError: jest.fn() },
    imagePicker: {
      toUploadPart: async image => image.uri,
      deleteImage: jest.fn(),
    },
    ...serviceOverrides,
  };
  await startApp(services);
  if (isSignedIn) {
    await signIn({ identifier: user.username, password: PASSWORD });
    await syncNow();
  }
  return { api, services, network: services.network };
}

export function endTestSession() {
  return signOut();
}
