import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import * as shipmentsApi from '../api/shipments';
import { getRecentReceivers, suggestCustomers } from '../domain/customers';
import { AppError } from '../domain/errors';
import { sortNewestFirst } from '../domain/ordering';
import { getHistoryParams, omitClosedThrough } from '../domain/retention';
import { extractLookupKey, findShipmentByCode } from '../domain/scanning';
import { searchShipments } from '../domain/search';
import { filterShipments, hasCriteria } from '../domain/shipmentFilter';
import { buildTimeline } from '../domain/timeline';
import { findConnection, request, requireRecord } from './connection';
import { useUser } from './currentUser';
import { NOT_PERSISTED, queryClient, usePagedQuery } from './queryClient';
import {
  getAllShipments,
  useAllShipments,
  useRecordStore,
} from './recordStore';
import { getNow, useToday } from './syncStore';
import { useStableValue } from './useStableValue';

const NO_ROWS = [];

export function useShipmentList({ search, ...filter } = {}) {
  const shipments = useAllShipments();
  const user = useUser();
  const stableFilter = useStableValue(filter);
  const filtered = useMemo(
    () =>
      user
        ? filterShipments(shipments, stableFilter, { user, now: getNow() })
        : NO_ROWS,
    [shipments, stableFilter, user],
  );
  return useMemo(() => searchShipments(filtered, search), [filtered, search]);
}

/** Lists the shipments that match `filter` and are too old to be cached. */
export function useShipmentHistory(filter, { enabled = true } = {}) {
  const params = getHistoryParams(filter, useToday());
  const isEnabled = enabled && params !== null;
  const cached = useRecordStore(state => state.shipments);
  const paged = usePagedQuery(
    'shipmentHistory',
    shipmentsApi.listShipments,
    params,
    { enabled: isEnabled, meta: NOT_PERSISTED },
  );
  const items = useMemo(
    () =>
      isEnabled ? paged.items.filter(({ id }) => !cached.has(id)) : NO_ROWS,
    [isEnabled, paged.items, cached],
  );
  return { ...paged, items, isAvailable: params !== null };
}

/**
 * Counts the matches of `filter` on every page: the server's older ones, and the rest from
 * `cachedMatches`. Returns undefined until the server answers, and for a search, which it matches
 * by other rules than the cache.
 */
export function useTotalMatchCount(filter, cachedMatches) {
  const params = getHistoryParams(filter, useToday());
  const isEnabled = params !== null && hasCriteria(filter) && !params.search;
  const { data } = useQuery({
    queryKey: ['shipmentCount', params],
    queryFn: () => shipmentsApi.countShipments(request, params),
    enabled: isEnabled,
  });
  return isEnabled && data
    ? data.count + omitClosedThrough(cachedMatches, params.to).length
    : undefined;
}

export function useShipmentsById(ids) {
  return useRecordStore(
    useShallow(state =>
      (ids ?? []).map(id => state.shipments.get(id)).filter(Boolean),
    ),
  );
}

export function useHasShipments() {
  return useRecordStore(state => state.shipments.size > 0);
}

function getShipmentQueryKey(id) {
  return ['shipment', id];
}

export function useShipment(id) {
  const cached = useRecordStore(state => state.shipments.get(id));
  const query = useQuery({
    queryKey: getShipmentQueryKey(id),
    queryFn: () => shipmentsApi.getShipment(request, id),
    enabled: Boolean(id) && !cached,
    meta: NOT_PERSISTED,
  });
  return {
    shipment: cached ?? query.data,
    isPending: !cached && query.isLoading,
    error: cached ? null : query.error,
    refetch: query.refetch,
  };
}

/** Returns a cached shipment, or an older one that was read from the server. */
export function requireShipment(records, id) {
  return (
    records.shipments.get(id) ??
    queryClient.getQueryData(getShipmentQueryKey(id)) ??
    requireRecord(records.shipments, id)
  );
}

export function getShipment(id) {
  return requireShipment(useRecordStore.getState(), id);
}

export function useShipmentTimeline(shipment) {
  const [stored, setStored] = useState(null);

  // Queued events are taken together with the stored ones, so that a row does
  // not disappear between its confirmation and the read.
  useEffect(() => {
    if (!shipment || shipment.events) {
      return undefined;
    }
    let isCurrent = true;
    findConnection()
      ?.engine.readEvents(shipment.id)
      .catch(() => NO_ROWS)
      .then(events => {
        if (isCurrent) {
          const rows = buildTimeline(events, shipment.queuedEvents);
          setStored({ id: shipment.id, rows });
        }
      });
    return () => {
      isCurrent = false;
    };
  }, [shipment]);

  return useMemo(() => {
    if (shipment?.events) {
      return buildTimeline(shipment.events);
    }
    return stored && stored.id === shipment?.id ? stored.rows : NO_ROWS;
  }, [shipment, stored]);
}

export function findCachedShipment(text) {
  return findShipmentByCode(getAllShipments(), text);
}

/** @param text A code, a temporary code or a tracking URL, scanned or typed. */
export async function lookUpShipment(text) {
  const cached = findCachedShipment(text);
  if (cached) {
    return cached;
  }
  const key = extractLookupKey(text);
  if (!key) {
    throw new AppError('not_found');
  }
  const shipment = await shipmentsApi.lookUpShipment(request, key);
  queryClient.setQueryData(getShipmentQueryKey(shipment.id), shipment);
  return shipment;
}

export function useReturns() {
  const shipments = useAllShipments();
  return useMemo(
    () =>
      sortNewestFirst(
        shipments.filter(shipment => shipment.returnRecord),
        'statusAt',
      ),
    [shipments],
  );
}

// Suggestions follow the typed phone alone, so a sync does not search again.
export function useCustomerSuggestions(phoneText, role) {
  return useMemo(
    () => suggestCustomers(getAllShipments(), phoneText, role),
    [phoneText, role],
  );
}

export function useRecentReceivers(senderPhoneText) {
  return useMemo(
    () => getRecentReceivers(getAllShipments(), senderPhoneText),
    [senderPhoneText],
  );
}
