import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { OPERATIONS } from '../../src/sync/operations';
import { advanceDelivery, voidPayment } from './otherClients';
import Phone from './Phone';
import { createRandom } from './random';
import { USER_ACTIONS } from './userActions';

const USERNAMES = ['kabul.manager', 'kabul.supervisor', 'herat.manager'];
const CITIES = ['kabul', 'herat'];
const NOTICE_STATES = ['failed', 'dropped', 'skipped'];
const STEP_DURATION_MS = 200;
const NETWORK_FAULTS = [
  [80, null],
  [8, 'loss'],
  [4, 'gatewayTimeout'],
  [8, 'duplicate'],
];

/** Three phones and their users, moved one seeded step at a time. */
export default class Simulation {
  statistics = {};
  /** The outbox items that their user saw as refused and discarded, by id. */
  discardedItems = new Map();
  driverPayments = [];
  voidedPaymentIds = new Set();
  /** The actions whose result disagreed with what reached storage. */
  falseResults = [];
  /** Checked at each pull, since a later change repairs a missed one. */
  missedShipmentCodes = [];
  offlinePhones = new Set();

  /** Pairs of a weight and a step, which takes a phone. */
  steps = [
    [700, this.advanceNetwork],
    [170, this.runUserAction],
    [30, this.announceChanges],
    [25, this.resolveNotice],
    [25, this.toggleConnection],
    [25, this.toggleFullStorage],
    [25, this.runDriverStep],
    [6, this.expireAccessToken],
    [6, this.scheduleKill],
    [4, this.repeatOldWrite],
    [1, this.voidPayment],
    [1, this.signOut],
  ];

  constructor(server, seed) {
    this.server = server;
    this.random = createRandom(seed);
    this.phones = USERNAMES.map(username => new Phone(server, username));
  }

  /** Every operation that a phone stored, with the phone's username. */
  listOperations() {
    return this.phones.flatMap(({ device, username }) =>
      Array.from(device.outboxHistory.values(), item => ({
        ...item,
        username,
      })),
    );
  }

  countOperations() {
    return this.phones.reduce(
      (total, { device }) => total + device.outboxHistory.size,
      0,
    );
  }

  countEvent(name) {
    this.statistics[name] = (this.statistics[name] ?? 0) + 1;
  }

  /** Resolves to whether `action` succeeded. A user sees an AppError or a kill. */
  async attemptAction(phone, action) {
    try {
      await action;
      return true;
    } catch (error) {
      if (error.name !== 'AppError' && !phone.device.process.isKilled) {
        throw error;
      }
      return false;
    }
  }

  /** Relaunches a killed app, and signs in unless the session was refused. */
  async recoverPhone(phone) {
    await flushMicrotasks();
    while (phone.device.process.isKilled || !phone.user) {
      if (phone.device.process.isKilled) {
        this.countEvent('restarts');
        await phone.launchApp();
      } else if (phone.app.useSessionStore.getState().hasExpired) {
        throw new Error(`The server ended the session of ${phone.username}`);
      } else {
        await this.attemptAction(phone, phone.signIn());
        await flushMicrotasks();
      }
    }
  }

  async advanceNetwork(phone) {
    const { link } = phone;
    this.missedShipmentCodes.push(
      ...phone.listMissedShipments().map(({ code }) => code),
    );
    if (link.exchanges.length > 0) {
      const fault = this.random.pickWeighted(NETWORK_FAULTS);
      this.countEvent(await link.advance(fault));
    }
  }

  async runUserAction(phone) {
    const { app, records, user, device } = phone;
    const { random } = this;
    const { outboxWriteCount } = device;
    // Deleting an expense or replacing its photo discards its refused writes.
    const refusedExpenseItems = this.listNotices(phone).filter(
      ({ summary }) => summary.expenseId,
    );
    const startAction = random.pickWeighted(USER_ACTIONS);
    const action = startAction({ app, records, user, random });
    if (!action) {
      return;
    }
    const hasSucceeded = await this.attemptAction(phone, action);
    const isStored = device.outboxWriteCount > outboxWriteCount;
    if (hasSucceeded !== isStored && !device.process.isKilled) {
      this.falseResults.push({ action: `${startAction}`, hasSucceeded });
    }
    await this.recordDiscards(phone, refusedExpenseItems);
  }

  announceChanges(phone) {
    phone.app.syncNow();
  }

  /** Records those of `notices` that the user's last action removed. */
  async recordDiscards(phone, notices) {
    await this.recoverPhone(phone);
    notices
      .filter(notice => !phone.status.items.some(({ id }) => id === notice.id))
      .forEach(notice => this.discardedItems.set(notice.id, notice));
  }

  async discardItem(phone, item) {
    await this.attemptAction(phone, phone.app.discardItem(item.id));
    await this.recordDiscards(phone, [item]);
  }

  listNotices(phone) {
    return phone.status.items.filter(item =>
      NOTICE_STATES.includes(item.state),
    );
  }

  /** The user discards, retries or corrects an item on the Sync screen. */
  async resolveNotice(phone) {
    const [item] = this.listNotices(phone);
    if (item?.state === 'failed' && this.random.drawBoolean(0.3)) {
      const retry =
        item.correction === 'payment'
          ? phone.app.correctItem(item.id, { amount: 1 })
          : phone.app.retryItem(item.id);
      await this.attemptAction(phone, retry);
    } else if (item) {
      await this.discardItem(phone, item);
    }
  }

  toggleConnection(phone) {
    if (this.offlinePhones.has(phone)) {
      if (this.random.drawBoolean()) {
        this.offlinePhones.delete(phone);
        phone.network.setConnected(true);
      }
    } else if (this.random.drawBoolean(0.15)) {
      this.countEvent('offline periods');
      this.offlinePhones.add(phone);
      phone.network.setConnected(false);
      phone.link.loseExchanges();
    }
  }

  toggleFullStorage({ device: { storage } }) {
    storage.isFull = !storage.isFull && this.random.drawBoolean(0.08);
    if (storage.isFull) {
      this.countEvent('full storage periods');
    }
  }

  async runDriverStep() {
    const payment = await advanceDelivery(this, this.random.pickItem(CITIES));
    if (payment) {
      this.driverPayments.push(payment);
    }
  }

  async voidPayment() {
    const payment = await voidPayment(this, this.random.pickItem(CITIES));
    if (payment) {
      this.voidedPaymentIds.add(payment.id);
    }
  }

  async expireAccessToken(phone) {
    this.countEvent('expired tokens');
    await phone.expireAccessToken();
  }

  scheduleKill({ device }) {
    device.scheduleKill({
      writeCount: this.random.getInteger(1, 4),
      isCommitted: this.random.drawBoolean(),
    });
  }

  async repeatOldWrite({ link }) {
    if (link.lastAcceptedWrite) {
      this.countEvent('late duplicates');
      await link.send(link.lastAcceptedWrite);
    }
  }

  async signOut(phone) {
    this.countEvent('sign-outs');
    await this.attemptAction(phone, phone.app.signOut());
    phone.link.loseExchanges();
  }

  /** Ends the faults, and has each user clear the Sync screen. */
  async drainOutboxes() {
    for (const phone of this.phones) {
      phone.device.scheduledKill = null;
      phone.device.storage.isFull = false;
      phone.network.setConnected(true);
      await phone.syncFully();
      while (this.listNotices(phone).length > 0) {
        await this.discardItem(phone, this.listNotices(phone)[0]);
        await phone.syncFully();
      }
    }
  }

  /** A run continues past `operationCount`, up to twice that, until its seed has drawn the rare operations. */
  isComplete(operationCount) {
    const count = this.countOperations();
    if (count < operationCount) {
      return false;
    }
    const kinds = new Set(this.listOperations().map(({ op }) => op));
    const hasEveryKind =
      kinds.size === Object.keys(OPERATIONS).length &&
      this.voidedPaymentIds.size > 0;
    return hasEveryKind || count >= 2 * operationCount;
  }

  /** Runs until the phones have queued `operationCount` writes, and settles. */
  async run(operationCount) {
    for (const phone of this.phones) {
      await phone.launchApp();
      await this.recoverPhone(phone);
      await phone.syncFully();
    }
    while (!this.isComplete(operationCount)) {
      const phone = this.random.pickItem(this.phones);
      await this.random.pickWeighted(this.steps).call(this, phone);
      await this.recoverPhone(phone);
      jest.advanceTimersByTime(STEP_DURATION_MS);
      await flushMicrotasks();
    }
    await this.drainOutboxes();
    for (const phone of this.phones) {
      await phone.syncFully();
    }
  }
}
