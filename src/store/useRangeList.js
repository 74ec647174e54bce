import { useMemo } from 'react';

import { isRangeCached } from '../domain/retention';
import { usePagedQuery } from './queryClient';
import { syncNow, useToday } from './syncStore';

/**
 * Lists the records of a date range: `cachedItems` when the cache covers the
 * range, or else the server's pages after the queued records. `totals` is null
 * while pages are missing, because a partial sum would mislead.
 */
export function useRangeList({
  name,
  listRecords,
  params,
  cachedItems,
  sumItems,
}) {
  const isCached = isRangeCached(params, useToday());
  const paged = usePagedQuery(name, listRecords, params, {
    enabled: !isCached,
  });
  const items = useMemo(() => {
    if (isCached) {
      return cachedItems;
    }
    const queuedItems = cachedItems.filter(item => item.isQueued);
    const queuedIds = new Set(queuedItems.map(item => item.id));
    return [
      ...queuedItems,
      ...paged.items.filter(item => !queuedIds.has(item.id)),
    ];
  }, [isCached, cachedItems, paged.items]);
  const isComplete = isCached || (paged.updatedAt > 0 && !paged.hasMore);
  const totals = useMemo(
    () => (isComplete ? sumItems(items) : null),
    [isComplete, items, sumItems],
  );
  return {
    ...paged,
    items,
    totals,
    refetch: isCached ? syncNow : paged.refetch,
  };
}
