import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { PNG } from 'pngjs';
import { createFakeNetwork } from '../session';
import { getPassword } from '../support/Company';
import Device from './Device';
import Link from './Link';

const PHOTO = PNG.sync.write(new PNG({ width: 1, height: 1 }));

/** Never connects: the simulation announces changes itself, in seeded order. */
class SilentWebSocket {
  close() {}
}

/** The stores are singletons, so each phone loads its own copy of them. */
function loadApp() {
  let app;
  jest.isolateModules(() => {
    app = {
      axios: require('axios'),
      ...require('../../src/store/batches'),
      ...require('../../src/store/connection'),
      ...require('../../src/store/expenses'),
      ...require('../../src/store/handovers'),
      ...require('../../src/store/notifications'),
      ...require('../../src/store/payments'),
      ...require('../../src/store/recordStore'),
      ...require('../../src/store/sessionStore'),
      ...require('../../src/store/shipmentActions'),
      ...require('../../src/store/syncStore'),
    };
  });
  return app;
}

/** The app's real stores, sync engine and API client on a simulated device. */
export default class Phone {
  app = loadApp();
  device = new Device();
  network = createFakeNetwork();
  /** What the app sent to the crash reporter. */
  reportedErrors = [];

  constructor(server, username) {
    this.server = server;
    this.username = username;
    this.link = new Link(server);
  }

  get user() {
    return this.app.useSessionStore.getState().user;
  }

  get records() {
    return this.app.useRecordStore.getState();
  }

  get status() {
    return this.app.useSyncStore.getState();
  }

  /** Kills the app if it runs, and starts it from what the device stores. */
  async launchApp() {
    const storageServices = this.device.startProcess();
    const { process } = this.device;
    this.link.loseExchanges();
    this.app.axios.defaults.adapter = this.link.createAdapter(process);
    global.WebSocket = SilentWebSocket;
    await this.app.startApp({
      ...storageServices,
      serverUrl: this.server.url,
      network: this.network,
      imagePicker: {
        toUploadPart: async () => new Blob([PHOTO]),
        deleteImage: async () => {},
      },
      crashReporter: {
        setUserId() {},
        recordError: error => {
          if (!process.isKilled) {
            this.reportedErrors.push(error);
          }
        },
      },
    });
    await flushMicrotasks();
  }

  signIn() {
    return this.app.signIn({
      identifier: this.username,
      password: getPassword(this.username),
    });
  }

  async expireAccessToken() {
    const { accessToken } = await this.device.tokenStorage.load();
    this.link.expiredTokens.add(accessToken);
  }

  /**
   * Lists the shipments of the last page that the phone lacks, although its
   * waiting request continues from that page's cursor.
   */
  listMissedShipments() {
    const { exchanges, lastSyncPage } = this.link;
    const cursor = exchanges[0]?.config.params?.cursor;
    if (!cursor || cursor !== lastSyncPage.cursor) {
      return [];
    }
    return lastSyncPage.shipments.filter(
      ({ id, updatedAt }) =>
        this.records.shipments.get(id)?.updatedAt !== updatedAt,
    );
  }

  /** Syncs over a faultless network, until the app has no request left. */
  async syncFully() {
    this.app.syncNow();
    await flushMicrotasks();
    while (this.link.exchanges.length > 0) {
      await this.link.advance();
      await flushMicrotasks();
    }
  }
}
