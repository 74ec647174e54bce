import { addDays, getDayBounds } from './calendar';
import { isHeldByDriver } from './drivers';
import { hasOpenReturn } from './returns';
import { FINAL_STATUSES, isFinalStatus, LIMITS } from './rules';

/** Tells whether the cache holds every record of `range`. */
export function isRangeCached(range, today) {
  return range.from >= addDays(today, 1 - LIMITS.cacheDays);
}

/** Returns the part of `range` that precedes the cached days. Without `range`, it has no start. */
export function getUncachedRange(range, today) {
  const lastUncachedDay = addDays(today, -LIMITS.cacheDays);
  return {
    from: range?.from,
    to: range?.to < lastUncachedDay ? range.to : lastUncachedDay,
  };
}

/** Leaves out the shipments that closed on or before `lastDay`, which a server count includes. */
export function omitClosedThrough(shipments, lastDay) {
  const { end } = getDayBounds({ from: lastDay, to: lastDay });
  return shipments.filter(
    ({ status, statusAt }) => !isFinalStatus(status) || statusAt >= end,
  );
}

/**
 * Returns the GET /shipments parameters for the matches of `filter` that closed
 * before the cached days, or null when the cache holds every match.
 */
export function getHistoryParams(filter, today) {
  const { search, statuses, range, direction, assigneeId, attention } = filter;
  const status = statuses?.length
    ? statuses.filter(isFinalStatus)
    : FINAL_STATUSES;
  const isCached = range && isRangeCached(range, today);
  if (isCached || status.length === 0 || assigneeId || attention) {
    return null;
  }
  return {
    search: search?.trim() || undefined,
    status,
    direction: direction ?? undefined,
    ...getUncachedRange(range, today),
  };
}

/** Returns, per collection, a predicate for the records that stay cached. */
export function createRetentionPredicates(today) {
  const firstDay = addDays(today, -LIMITS.cacheDays);
  const { start } = getDayBounds({ from: firstDay, to: firstDay });
  return {
    shipments: shipment =>
      shipment.updatedAt >= start ||
      !isFinalStatus(shipment.status) ||
      hasOpenReturn(shipment) ||
      shipment.payments.some(isHeldByDriver),
    batches: batch => batch.state !== 'received' || batch.receivedAt >= start,
    expenses: expense => expense.date >= firstDay || expense.createdAt >= start,
    handovers: handover => handover.at >= start,
    notifications: notification => notification.createdAt >= start,
  };
}
