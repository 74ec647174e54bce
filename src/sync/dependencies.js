import { OPERATIONS } from './operations';

/** Tracks, in sending order, which items wait for one that was not applied. */
export function createDependencyTracker() {
  const missingKeys = new Set();
  return {
    markUnapplied(item) {
      OPERATIONS[item.op].provides?.(item).forEach(key => missingKeys.add(key));
    },
    isBlocked(item) {
      if (missingKeys.size === 0) {
        return false;
      }
      const requiredKeys = OPERATIONS[item.op].requires?.(item) ?? [];
      return requiredKeys.some(key => missingKeys.has(key));
    },
  };
}

/** Adds to `items` what the Sync screen needs, and counts them. */
export function describeItems(items) {
  const dependencies = createDependencyTracker();
  const describedItems = items.map(item => {
    const isFailed = item.state === 'failed';
    const isBlocked = item.state === 'queued' && dependencies.isBlocked(item);
    if (isFailed || isBlocked) {
      dependencies.markUnapplied(item);
    }
    const correction = (isFailed && OPERATIONS[item.op].correction) || null;
    return { ...item, isBlocked, correction };
  });
  const countItems = states =>
    items.filter(item => states.includes(item.state)).length;
  return {
    items: describedItems,
    queuedCount: countItems(['queued']),
    failedCount: countItems(['failed', 'dropped', 'skipped']),
  };
}
