import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { CACHE_PREFIX } from '../sync/userStorage';
import { request } from './connection';

const QUERY_PREFIX = `${CACHE_PREFIX}query`;
const PERSISTED_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

// A query also runs offline, so that it restores its stored result and fails
// with a code instead of pausing. Reconnecting refetches it.
const QUERY_OPTIONS = {
  networkMode: 'always',
  refetchOnReconnect: true,
  retry: false,
  // By default only the properties read so far cause a render, and a screen passes its query to parts that mount later.
  notifyOnChangeProps: 'all',
};

/** The `meta` of a query whose result is not worth storing. */
export const NOT_PERSISTED = { isPersisted: false };

/** Holds the server data that is not synced, such as reports and the wallet. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: QUERY_OPTIONS },
});

function createPersisterStorage(storage) {
  return {
    getItem: async key => (await storage.read([key]))[0],
    // The result is on screen already; a full storage only loses its copy.
    setItem: (key, value) => storage.write({ [key]: value }).catch(() => {}),
    removeItem: key => storage.remove([key]),
    async entries() {
      const keys = (await storage.listKeys()).filter(key =>
        key.startsWith(QUERY_PREFIX),
      );
      const values = await storage.read(keys);
      return keys.map((key, index) => [key, values[index]]);
    },
  };
}

/** Stores results in one user's cache. Resolves once expired ones are gone. */
export function persistQueries(userStorage) {
  const persister = experimental_createQueryPersister({
    storage: createPersisterStorage(userStorage),
    prefix: QUERY_PREFIX,
    maxAge: PERSISTED_MAX_AGE_MS,
    filters: { predicate: query => query.meta?.isPersisted !== false },
  });
  queryClient.setDefaultOptions({
    queries: { ...QUERY_OPTIONS, persister: persister.persisterFn },
  });
  return persister.persisterGc();
}

export function clearQueries() {
  queryClient.setDefaultOptions({ queries: QUERY_OPTIONS });
  queryClient.clear();
}

/** Reads a list route that returns {items, nextCursor}, a page at a time. */
export function usePagedQuery(name, listRecords, params, options) {
  const query = useInfiniteQuery({
    queryKey: [name, params],
    queryFn: ({ pageParam }) =>
      listRecords(request, { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    ...options,
  });
  const { data, hasNextPage, isFetching, fetchNextPage } = query;
  const items = useMemo(
    () => data?.pages.flatMap(page => page.items) ?? [],
    [data],
  );
  return {
    items,
    isPending: query.isLoading,
    error: query.error,
    refetch: query.refetch,
    hasMore: hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    updatedAt: query.dataUpdatedAt,
    loadMore() {
      if (hasNextPage && !isFetching) {
        fetchNextPage();
      }
    },
  };
}
