import { createId } from '../domain/identifiers';
import { OUTBOX_PREFIX } from './userStorage';

/**
 * @typedef {object} OutboxItem
 * @property {string} id Also the request's Idempotency-Key.
 * @property {number} sequence The order of sending.
 * @property {string} op A key of OPERATIONS.
 * @property {object} payload The request's path ids and body.
 * @property {object} summary What the overlay and the Sync screen display.
 * @property {Record<string, number>} versions The shipment versions to send.
 * @property {string} at When the user acted, on the server's clock.
 * @property {'queued'|'sent'|'failed'|'dropped'|'skipped'} state A `sent` item
 * waits for the pull that confirms it. `dropped` and `skipped` are notices.
 * @property {number} tries
 * @property {{code: string, fields?: object}|null} lastError
 * @property {Record<string, {previousVersion: number, version: number}>} [versionChanges]
 * What the acknowledged write did to each shipment's version.
 */

function listVersionedIds(item) {
  return Object.keys({ ...item.versions, ...item.versionChanges });
}

/** Stores one item to a key, so that updating one costs the same at any length. */
export function createOutbox(storage) {
  const items = new Map();
  const itemIdsByShipment = new Map();
  let nextSequence = 0;

  function setItem(item) {
    items.set(item.id, item);
    nextSequence = Math.max(nextSequence, item.sequence + 1);
    listVersionedIds(item).forEach(shipmentId => {
      const itemIds = itemIdsByShipment.get(shipmentId) ?? new Set();
      itemIdsByShipment.set(shipmentId, itemIds.add(item.id));
    });
  }

  function deleteItem(item) {
    items.delete(item.id);
    listVersionedIds(item).forEach(shipmentId => {
      const itemIds = itemIdsByShipment.get(shipmentId);
      itemIds.delete(item.id);
      if (itemIds.size === 0) {
        itemIdsByShipment.delete(shipmentId);
      }
    });
  }

  function listForShipment(shipmentId) {
    return Array.from(itemIdsByShipment.get(shipmentId) ?? [], id =>
      items.get(id),
    ).sort((first, second) => first.sequence - second.sequence);
  }

  /** Moves a cached version past this device's acknowledged writes. */
  function rebaseVersion(shipmentId, cachedVersion) {
    return listForShipment(shipmentId).reduce((version, item) => {
      const change = item.versionChanges?.[shipmentId];
      return change?.previousVersion === version ? change.version : version;
    }, cachedVersion);
  }

  /** Returns the storage entries of a change, and their `commit`. */
  function prepareChange({ saved = [], removed = [] }) {
    return {
      entries: Object.fromEntries([
        ...saved.map(item => [OUTBOX_PREFIX + item.id, item]),
        ...removed.map(item => [OUTBOX_PREFIX + item.id, null]),
      ]),
      commit() {
        saved.forEach(setItem);
        removed.forEach(deleteItem);
      },
    };
  }

  async function applyChange(change) {
    const { entries, commit } = prepareChange(change);
    await storage.write(entries);
    commit();
  }

  return {
    prepareChange,
    applyChange,
    listForShipment,
    get: id => items.get(id),
    list: () => Array.from(items.values()),

    /** The iterator also reaches items that are added or updated meanwhile. */
    iterate: () => items.values(),

    async load(allKeys) {
      const keys = allKeys.filter(key => key.startsWith(OUTBOX_PREFIX));
      (await storage.read(keys))
        .filter(Boolean)
        .sort((first, second) => first.sequence - second.sequence)
        .forEach(setItem);
    },

    /** Persists all of `operations` or none. */
    async add(operations, at) {
      const saved = operations.map(
        ({ op, payload, summary = {}, versions = {} }, index) => ({
          id: createId(),
          sequence: nextSequence + index,
          op,
          payload,
          summary,
          versions: Object.fromEntries(
            Object.entries(versions).map(([shipmentId, version]) => [
              shipmentId,
              rebaseVersion(shipmentId, version),
            ]),
          ),
          at,
          state: 'queued',
          tries: 0,
          lastError: null,
        }),
      );
      await applyChange({ saved });
      return saved;
    },
  };
}
