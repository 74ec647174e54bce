import { createApiClient } from '../src/api/client';
import { createSyncEngine } from '../src/sync/engine';
import { MANAGER, PASSWORD } from './factories';
import { createMemoryStorage, createMemoryTokenStorage } from './memoryStorage';
import { createFakeNetwork } from './session';

const runningEngines = new Set();

export function stopPhones() {
  const engines = Array.from(runningEngines);
  runningEngines.clear();
  return Promise.all(engines.map(engine => engine.stop()));
}

/** Runs the sync engine of one signed-in phone, without the stores. */
export async function startPhone(api, { user = MANAGER, ...overrides } = {}) {
  const device = {
    storage: createMemoryStorage(),
    tokenStorage: createMemoryTokenStorage(),
    network: createFakeNetwork(),
    files: { toUploadPart: async image => image.uri, deleteImage: jest.fn() },
    ...overrides,
  };
  const client = createApiClient({
    serverUrl: 'https://karwan.test',
    tokenStorage: device.tokenStorage,
  });
  if (!(await client.restoreSession())) {
    await client.signIn({ identifier: user.username, password: PASSWORD });
  }
  const notices = [];
  const onPulledChanges = jest.fn();
  const engine = createSyncEngine({
    ...device,
    user,
    client: client.bindUser(user.id),
    WebSocket: api.WebSocket,
    listeners: { onNotice: item => notices.push(item), onPulledChanges },
  });
  runningEngines.add(engine);
  await engine.start();
  await engine.syncNow();

  return {
    ...device,
    engine,
    notices,
    onPulledChanges,
    enqueue: (...operations) => engine.enqueue(() => operations),
    getShipment: id => engine.getRecords().shipments.get(id),
    getItems: () => engine.getStatus().items,
    disconnect: () => device.network.setConnected(false),
    reconnect() {
      device.network.setConnected(true);
      return engine.syncNow();
    },
    async restart() {
      await engine.stop();
      return startPhone(api, { user, ...device });
    },
  };
}
