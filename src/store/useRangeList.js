import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getUncachedRange, isRangeCached } from '../domain/retention';
import { request } from './connection';
import { usePagedQuery } from './queryClient';
import { syncNow, useToday } from './syncStore';

/** Adds the server's subtotals of the days before the cache to the cached and queued records. */
function useRangeTotals(source, params, cachedItems) {
  const today = useToday();
  const isCached = isRangeCached(params, today);
  const uncachedParams = { ...params, ...getUncachedRange(params, today) };
  const lastUncachedDay = uncachedParams.to;
  const { data } = useQuery({
    queryKey: [`${source.name}Subtotals`, uncachedParams],
    queryFn: () => source.getSubtotals(request, uncachedParams),
    enabled: !isCached,
  });
  return useMemo(() => {
    if (isCached) {
      return source.sumItems(cachedItems);
    }
    const uncountedItems = cachedItems.filter(
      item =>
        source.isUnknownToServer(item) || source.getDay(item) > lastUncachedDay,
    );
    return data ? source.sumItems([...data.items, ...uncountedItems]) : null;
  }, [source, isCached, cachedItems, lastUncachedDay, data]);
}

/**
 * Lists the records of a date range: `cachedItems` when the cache covers the
 * range, or else the server's pages with the queued records. `totals` covers
 * the whole range, and is null until the server's part is known.
 *
 * @param source `{name, listRecords, getSubtotals, getDay, isUnknownToServer, sumItems}` of one record type.
 */
export function useRangeList(source, params, cachedItems) {
  const isCached = isRangeCached(params, useToday());
  const paged = usePagedQuery(source.name, source.listRecords, params, {
    enabled: !isCached,
  });
  const totals = useRangeTotals(source, params, cachedItems);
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
  return {
    ...paged,
    items,
    totals,
    refetch: isCached ? syncNow : paged.refetch,
  };
}
