import { OUTBOX_PREFIX } from '../../src/sync/userStorage';
import {
  createMemoryStorage,
  createMemoryTokenStorage,
} from '../memoryStorage';

/** A phone's storage and keychain, which outlive the app's process. */
export default class Device {
  storage = createMemoryStorage();
  tokenStorage = createMemoryTokenStorage();
  /** The last stored value of every outbox item that ever existed, by id. */
  outboxHistory = new Map();
  outboxWriteCount = 0;
  process = { isKilled: true };
  scheduledKill = null;

  /**
   * Kills the app at its `writeCount`th write from now.
   *
   * @param kill.isCommitted Whether that write still reaches the disk.
   */
  scheduleKill({ writeCount, isCommitted }) {
    this.scheduledKill = { writeCount, isCommitted };
  }

  recordOutboxWrite(entries) {
    Object.entries(entries)
      .filter(([key]) => key.includes(OUTBOX_PREFIX))
      .map(([, text]) => JSON.parse(text))
      .filter(Boolean)
      .forEach(item => {
        this.outboxHistory.set(item.id, item);
        this.outboxWriteCount += 1;
      });
  }

  async runWrite(process, write) {
    const kill = this.scheduledKill;
    if (!process.isKilled && kill && --kill.writeCount === 0) {
      this.scheduledKill = null;
      process.isKilled = true;
      if (kill.isCommitted) {
        await write();
      }
    }
    if (process.isKilled) {
      throw new Error('The process is killed');
    }
    await write();
  }

  /** Kills the running process. Returns the storage services of a new one. */
  startProcess() {
    this.process.isKilled = true;
    const process = { isKilled: false };
    this.process = process;
    const guardWrite = write => value =>
      this.runWrite(process, () => write(value));
    return {
      storage: {
        getMany: this.storage.getMany,
        getAllKeys: this.storage.getAllKeys,
        removeMany: guardWrite(this.storage.removeMany),
        setMany: guardWrite(async entries => {
          await this.storage.setMany(entries);
          this.recordOutboxWrite(entries);
        }),
      },
      tokenStorage: {
        load: this.tokenStorage.load,
        save: guardWrite(this.tokenStorage.save),
        clear: guardWrite(this.tokenStorage.clear),
      },
    };
  }
}
