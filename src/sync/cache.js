import { getKabulDay } from '../domain/calendar';
import { createRetentionPredicates } from '../domain/retention';
import { buildShipmentSearchKey } from '../domain/search';
import { createCollection } from './collection';
import RecordMap from './RecordMap';
import { CACHE_PREFIX, createUserStorage } from './userStorage';

// A batch holds hundreds of shipment ids.
const CHUNK_SIZES = {
  shipments: 100,
  batches: 20,
  expenses: 100,
  handovers: 100,
  users: 100,
  branches: 100,
  notifications: 100,
};
const COLLECTION_NAMES = Object.keys(CHUNK_SIZES);
const META_KEY = `${CACHE_PREFIX}meta`;
const INITIAL_META = {
  cursor: null,
  hasSnapshot: false,
  lastSyncedAt: null,
  clockOffsetMs: 0,
  prunedOn: null,
};

function mapCollections(getValue) {
  return Object.fromEntries(
    COLLECTION_NAMES.map(name => [name, getValue(name)]),
  );
}

export function createEmptyRecords() {
  return mapCollections(() => new RecordMap());
}

function getEventsKey(shipmentId) {
  return `${CACHE_PREFIX}events:${shipmentId}`;
}

function toCachedShipment(detail) {
  const shipment = { ...detail, searchKey: buildShipmentSearchKey(detail) };
  delete shipment.events;
  return shipment;
}

async function removeCacheKeys(storage) {
  // The cursor goes first, so an interrupted removal ends in a new snapshot.
  await storage.remove([META_KEY]);
  const keys = await storage.listKeys();
  await storage.remove(keys.filter(key => key.startsWith('cache:')));
}

/** Removes the user's cache, of every format version, and keeps the outbox. */
export function clearCache(deviceStorage, userId) {
  return removeCacheKeys(createUserStorage(deviceStorage, userId));
}

/** The records that the server confirmed. Only pulls write them. */
export function createCache(storage) {
  const createCollections = () =>
    mapCollections(name =>
      createCollection(`${CACHE_PREFIX}${name}:`, CHUNK_SIZES[name]),
    );
  let collections = createCollections();
  let meta = INITIAL_META;

  async function load(keys) {
    const [storedMeta] = await storage.read([META_KEY]);
    await Promise.all(
      COLLECTION_NAMES.map(name => collections[name].load(storage, keys)),
    );
    meta = storedMeta ?? INITIAL_META;
  }

  async function discard() {
    collections = createCollections();
    await removeCacheKeys(storage);
  }

  function listRemovedIds(name, page, isRetained) {
    const records = collections[name].getRecords();
    if (page.reset) {
      return records.keys();
    }
    const expiredIds = isRetained
      ? records
          .values()
          .filter(record => !isRetained(record))
          .map(record => record.id)
      : [];
    return [...(page.removed?.[name] ?? []), ...expiredIds];
  }

  /** Returns the storage entries of a GET /sync page, and their `commit`. */
  function preparePage(page, receivedAt) {
    const today = getKabulDay(page.serverTime);
    const isComplete = !page.hasMore;
    const retention =
      isComplete && meta.prunedOn !== today
        ? createRetentionPredicates(today)
        : {};
    const nextMeta = {
      cursor: page.cursor,
      hasSnapshot: isComplete || (meta.hasSnapshot && !page.reset),
      lastSyncedAt: isComplete ? page.serverTime : meta.lastSyncedAt,
      clockOffsetMs: Date.parse(page.serverTime) - receivedAt,
      prunedOn: isComplete ? today : meta.prunedOn,
    };
    const upserts = {
      ...page,
      shipments: page.shipments.map(toCachedShipment),
    };
    const removedIds = mapCollections(name =>
      listRemovedIds(name, page, retention[name]),
    );
    const changes = COLLECTION_NAMES.map(name =>
      collections[name].prepareChange(upserts[name], removedIds[name]),
    );

    const entries = Object.assign({}, ...changes.map(change => change.entries));
    const hasChanges = Object.keys(entries).length > 0;
    removedIds.shipments.forEach(id => {
      entries[getEventsKey(id)] = null;
    });
    page.shipments.forEach(({ id, events }) => {
      entries[getEventsKey(id)] = events;
    });
    entries[META_KEY] = nextMeta;

    function commit() {
      changes.forEach(change => change.commit());
      meta = nextMeta;
    }

    return { entries, commit, hasChanges };
  }

  return {
    load,
    discard,
    preparePage,
    getMeta: () => meta,
    getRecords: () => mapCollections(name => collections[name].getRecords()),
    async readEvents(shipmentId) {
      const [events] = await storage.read([getEventsKey(shipmentId)]);
      return events ?? [];
    },
  };
}
