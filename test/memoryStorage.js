/** AsyncStorage in memory. While `isFull` is true, every write fails. */
export function createMemoryStorage() {
  const values = new Map();
  const storage = {
    values,
    isFull: false,
    getItem: async key => values.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    getAllKeys: async () => Array.from(values.keys()),
    setItem: (key, value) => storage.setMany({ [key]: value }),
    async setMany(entries) {
      if (storage.isFull) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    removeItem: key => storage.removeMany([key]),
    async removeMany(keys) {
      keys.forEach(key => values.delete(key));
    },
  };
  return storage;
}

export function createMemoryTokenStorage() {
  let json = null;
  return {
    load: async () => JSON.parse(json),
    async save(session) {
      json = JSON.stringify(session);
    },
    async clear() {
      json = null;
    },
  };
}
