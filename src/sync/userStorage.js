import { AppError } from '../domain/errors';
import { splitIntoChunks } from './splitIntoChunks';

// A new cache format only needs a new version, since a pull refills the cache.
// A new outbox format needs a migration.
export const CACHE_PREFIX = 'cache:v1:';
export const OUTBOX_PREFIX = 'outbox:v1:';

// Older SQLite versions bind at most 999 parameters in one statement.
const KEYS_PER_CALL = 500;

/** Stores JSON values under keys that belong to one user. */
export function createUserStorage(storage, userId) {
  const userPrefix = `user:${userId}:`;
  let isClosed = false;

  function toStorageKeyChunks(keys) {
    return splitIntoChunks(
      keys.map(key => userPrefix + key),
      KEYS_PER_CALL,
    );
  }

  async function remove(keys) {
    for (const storageKeys of toStorageKeyChunks(keys)) {
      await storage.removeMany(storageKeys);
    }
  }

  return {
    remove,

    async listKeys() {
      return (await storage.getAllKeys())
        .filter(key => key.startsWith(userPrefix))
        .map(key => key.slice(userPrefix.length));
    },

    /** Returns the values in the order of `keys`, with null for absent ones. */
    async read(keys) {
      const values = [];
      for (const storageKeys of toStorageKeyChunks(keys)) {
        const texts = await storage.getMany(storageKeys);
        values.push(...storageKeys.map(key => JSON.parse(texts[key] ?? null)));
      }
      return values;
    },

    /**
     * Writes `entries` in one transaction. A null value deletes its key: the
     * null commits with the other entries, and the key is removed afterwards.
     */
    async write(entries) {
      if (isClosed) {
        throw new AppError('invalid_token');
      }
      const keys = Object.keys(entries);
      const texts = Object.fromEntries(
        keys.map(key => [userPrefix + key, JSON.stringify(entries[key])]),
      );
      try {
        await storage.setMany(texts);
      } catch (cause) {
        throw new AppError('storage_full', { cause });
      }
      // A key that fails to be removed still reads as null.
      await remove(keys.filter(key => entries[key] === null)).catch(() => {});
    },

    /** Refuses further writes, such as that of a response after sign-out. */
    close() {
      isClosed = true;
    },
  };
}
