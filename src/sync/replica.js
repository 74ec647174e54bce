import { createMutex } from '../domain/mutex';
import { createCache, createEmptyRecords } from './cache';
import { describeItems } from './dependencies';
import { OPERATIONS } from './operations';
import { createOutbox } from './outbox';
import {
  acknowledgeItem,
  recordAttempt,
  refuseItem,
  requeueItem,
  settleItems,
} from './outcomes';
import { applyOverlay } from './overlay';

// Publishing the item list is linear in its length, so a drain does it rarely.
const PROGRESS_INTERVAL_MS = 250;
const DISCARDABLE_STATES = ['failed', 'dropped', 'skipped'];

/**
 * One user's data on this device: the cache, the outbox, and the records that
 * screens show. Changes run one at a time, and reach memory only after storage.
 */
export function createReplica({ storage, user, files, listeners }) {
  const cache = createCache(storage);
  const outbox = createOutbox(storage);
  const runExclusive = createMutex();
  let records = createEmptyRecords();
  let itemsPublishedAt = 0;

  function serialize(change) {
    return (...args) => runExclusive(() => change(...args));
  }

  function getNow() {
    return Date.now() + cache.getMeta().clockOffsetMs;
  }

  function publishItems() {
    itemsPublishedAt = Date.now();
    listeners.onStatus(describeItems(outbox.list()));
  }

  function publishMeta() {
    const { hasSnapshot, lastSyncedAt } = cache.getMeta();
    listeners.onStatus({ hasSnapshot, lastSyncedAt });
  }

  function publishRecords(baseRecords, items) {
    records = applyOverlay(baseRecords, items, user, records);
    listeners.onRecords(records);
    publishItems();
  }

  function rebuildRecords() {
    publishRecords(cache.getRecords(), outbox.list());
  }

  function releaseItems(items) {
    items.forEach(item =>
      Promise.resolve(OPERATIONS[item.op].release?.(item, files)).catch(
        listeners.onError,
      ),
    );
  }

  async function load() {
    const keys = await storage.listKeys();
    await outbox.load(keys);
    try {
      await cache.load(keys);
    } catch (error) {
      listeners.onError(error);
      await cache.discard();
    }
    rebuildRecords();
    publishMeta();
  }

  /**
   * `buildOperations` receives the records as every earlier write left them, so
   * its rule checks also catch a double tap. Resolves to the new records.
   */
  async function enqueue(buildOperations) {
    const operations = buildOperations(records);
    if (operations.length > 0) {
      const at = new Date(getNow()).toISOString();
      publishRecords(records, await outbox.add(operations, at));
    }
    return records;
  }

  async function retryItem(id, correction) {
    const item = outbox.get(id);
    if (item?.state === 'failed') {
      await outbox.applyChange({
        saved: requeueItem(outbox, item, correction),
      });
      rebuildRecords();
    }
  }

  async function discardItem(id) {
    const item = outbox.get(id);
    if (DISCARDABLE_STATES.includes(item?.state)) {
      const removed = OPERATIONS[item.op].discardsLaterWrites
        ? outbox.list().filter(({ payload }) => payload.id === item.payload.id)
        : [item];
      await outbox.applyChange({ removed });
      rebuildRecords();
      releaseItems(removed);
    }
  }

  async function recordResponse(item, response) {
    const saved = acknowledgeItem(outbox, item, response);
    await outbox.applyChange({ saved });
    if (saved[0].skipped.length > 0) {
      listeners.onNotice({ ...saved[0], state: 'skipped' });
    }
    if (Date.now() - itemsPublishedAt >= PROGRESS_INTERVAL_MS) {
      publishItems();
    }
  }

  async function recordRefusal(item, error) {
    const saved = refuseItem(outbox, item, error);
    await outbox.applyChange({ saved });
    rebuildRecords();
    listeners.onNotice(saved[0]);
    return saved[0].state;
  }

  function recordInterruption(item, error) {
    return outbox.applyChange({ saved: [recordAttempt(item, error)] });
  }

  function listNewNotifications(page) {
    return cache.getMeta().hasSnapshot && !page.reset
      ? page.notifications.filter(
          ({ id, readAt }) => !readAt && !records.notifications.has(id),
        )
      : [];
  }

  /** The last page and the end of the `sent` items are one transaction. */
  async function applyPage(page, receivedAt) {
    const newNotifications = listNewNotifications(page);
    const settlement = page.hasMore ? {} : settleItems(outbox);
    const cacheChange = cache.preparePage(page, receivedAt);
    const outboxChange = outbox.prepareChange(settlement);
    await storage.write({ ...cacheChange.entries, ...outboxChange.entries });
    cacheChange.commit();
    outboxChange.commit();

    const hasChanges =
      cacheChange.hasChanges || Object.keys(outboxChange.entries).length > 0;
    if (hasChanges) {
      rebuildRecords();
    }
    publishMeta();
    releaseItems(settlement.removed ?? []);
    newNotifications.forEach(notification =>
      listeners.onNotification(notification),
    );
    return hasChanges;
  }

  return {
    load: serialize(load),
    enqueue: serialize(enqueue),
    retryItem: serialize(retryItem),
    discardItem: serialize(discardItem),
    recordResponse: serialize(recordResponse),
    recordRefusal: serialize(recordRefusal),
    recordInterruption: serialize(recordInterruption),
    applyPage: serialize(applyPage),
    close: serialize(storage.close),
    publishItems,
    getNow,
    getRecords: () => records,
    getCursor: () => cache.getMeta().cursor,
    iterateItems: outbox.iterate,
    readEvents: cache.readEvents,
  };
}
