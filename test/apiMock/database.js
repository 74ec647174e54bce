const COLLECTION_NAMES = [
  'shipments',
  'batches',
  'expenses',
  'handovers',
  'users',
  'branches',
  'notifications',
];
const PAGE_SIZE = 200;

export class HttpError extends Error {
  constructor(status, code, details) {
    super(`${status} ${code}`);
    this.status = status;
    this.body = { code, message: code, ...details };
  }
}

function mapCollections(getValue) {
  return Object.fromEntries(COLLECTION_NAMES.map(name => [name, getValue()]));
}

/** The mock server's records, and the change log that GET /sync reads. */
export function createDatabase(onChange) {
  const tables = mapCollections(() => new Map());
  const changes = [];

  function logChange(name, id) {
    changes.push({ name, id });
    onChange();
  }

  const database = {
    get: (name, id) => tables[name].get(id),
    list: name => Array.from(tables[name].values()),

    require(name, id) {
      if (!tables[name].has(id)) {
        throw new HttpError(404, 'not_found');
      }
      return tables[name].get(id);
    },

    put(name, record) {
      const stored = name === 'shipments' ? { events: [], ...record } : record;
      tables[name].set(record.id, stored);
      logChange(name, record.id);
      return stored;
    },

    update: (name, id, fields) =>
      database.put(name, { ...database.require(name, id), ...fields }),

    remove(name, id) {
      tables[name].delete(id);
      logChange(name, id);
    },

    readChanges(cursor) {
      const start = Number(cursor ?? 0);
      const end = Math.min(changes.length, start + PAGE_SIZE);
      const page = mapCollections(() => []);
      const removed = { shipments: [], batches: [], expenses: [] };
      changes.slice(start, end).forEach(({ name, id }) => {
        const record = tables[name].get(id);
        if (!record) {
          removed[name].push(id);
        } else if (!page[name].includes(record)) {
          page[name].push(record);
        }
      });
      return {
        ...page,
        removed,
        cursor: String(end),
        hasMore: end < changes.length,
        reset: !cursor,
        serverTime: new Date().toISOString(),
      };
    },
  };
  return database;
}
