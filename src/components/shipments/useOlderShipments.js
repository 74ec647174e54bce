import { useEffect, useState } from 'react';
import { useShipmentHistory } from '../../store/shipments';
import { useSyncStore } from '../../store/syncStore';

const SEARCH_DEBOUNCE_MS = 300;

function useDebouncedValue(value, delayMs) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}

/**
 * The server's matches of `filter` that are too old for the cache. To save mobile data, they load
 * only for a date range, when no cached shipment matches, or once `loadMore` is called.
 */
export default function useOlderShipments(filter, { hasCachedMatches }) {
  const isOnline = useSyncStore(state => state.isOnline);
  const [requestedFilter, setRequestedFilter] = useState(null);
  const isTyping =
    useDebouncedValue(filter.search, SEARCH_DEBOUNCE_MS) !== filter.search;
  const isRequested =
    requestedFilter === filter || Boolean(filter.range) || !hasCachedMatches;
  const history = useShipmentHistory(filter, {
    enabled: isRequested && isOnline && !isTyping,
  });
  const canLoad = history.isAvailable && isOnline;

  return {
    items: history.items,
    hasMore: canLoad && history.hasMore,
    isLoading:
      canLoad &&
      isRequested &&
      (isTyping || history.isPending || history.isLoadingMore),
    needsConnection: history.isAvailable && !isOnline,
    hasFailed: canLoad && Boolean(history.error),
    retry: history.refetch,
    loadMore() {
      setRequestedFilter(filter);
      if (canLoad && !history.error) {
        history.loadMore();
      }
    },
  };
}
