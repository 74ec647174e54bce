import { useMemo } from 'react';

import * as reportsApi from '../api/reports';
import { getAttentionItems } from '../domain/attention';
import { createRangeMatcher } from '../domain/calendar';
import { listBranchPayments, sumPayments } from '../domain/money';
import { selectNewest } from '../domain/ordering';
import {
  getUncachedRange,
  isRangeCached,
  omitClosedThrough,
} from '../domain/retention';
import { FINAL_STATUSES } from '../domain/rules';
import { countByStatus, countDelivered } from '../domain/shipmentFilter';
import { useBranchId, usePermission, useUser } from './currentUser';
import { useFigures } from './figures';
import { useAllShipments } from './recordStore';
import { getNow, useToday } from './syncStore';

export function useDashboardFigures(range) {
  return useFigures('dashboard', reportsApi.getDashboard, range);
}

/**
 * Returns the server's `figures` for the part of `range` that the cache cannot answer, and the
 * cached `shipments` that those leave out. An administrator has no cache.
 */
function useCountSources(range) {
  const today = useToday();
  const allShipments = useAllShipments();
  const isAdministrator = usePermission('view_all_branches');
  const isCached = isRangeCached(range, today) && !isAdministrator;
  const serverRange = isAdministrator ? range : getUncachedRange(range, today);
  const { data } = useFigures(
    'dashboard',
    reportsApi.getDashboard,
    serverRange,
    {
      enabled: !isCached,
    },
  );
  const figures = isCached ? undefined : data;
  const shipments = useMemo(
    () =>
      figures ? omitClosedThrough(allShipments, serverRange.to) : allShipments,
    [figures, allShipments, serverRange.to],
  );
  return { isAdministrator, figures, shipments };
}

/** Counts come from the cache, so they include queued writes and work offline. */
export function useStatusCounts({ from, to }) {
  const { isAdministrator, figures, shipments } = useCountSources({ from, to });
  return useMemo(() => {
    if (isAdministrator) {
      return figures?.statusCounts;
    }
    const counts = countByStatus(shipments, { from, to });
    if (figures) {
      FINAL_STATUSES.forEach(status => {
        counts[status] += figures.statusCounts[status];
      });
    }
    return counts;
  }, [shipments, from, to, isAdministrator, figures]);
}

export function useDeliveredCount({ from, to }) {
  const branchId = useBranchId();
  const { isAdministrator, figures, shipments } = useCountSources({ from, to });
  const cachedCount = useMemo(
    () => countDelivered(shipments, { from, to }, branchId),
    [shipments, from, to, branchId],
  );
  return isAdministrator
    ? figures?.deliveredCount
    : cachedCount + (figures?.deliveredCount ?? 0);
}

/** Stands in for the revenue of a `range` that the server was never asked for. */
export function useCachedRevenue({ from, to }, { enabled }) {
  const today = useToday();
  const shipments = useAllShipments();
  const branchId = useBranchId();
  return useMemo(() => {
    if (!enabled || !branchId || !isRangeCached({ from }, today)) {
      return undefined;
    }
    const isInRange = createRangeMatcher({ from, to });
    return sumPayments(
      listBranchPayments(shipments, branchId).filter(({ at }) => isInRange(at)),
    );
  }, [enabled, shipments, branchId, from, to, today]);
}

export function useUnsyncedRevenue({ from, to }) {
  const shipments = useAllShipments();
  return useMemo(() => {
    const isInRange = createRangeMatcher({ from, to });
    const payments = shipments
      .filter(shipment => shipment.isQueued)
      .flatMap(shipment => shipment.payments)
      .filter(payment => isInRange(payment.at));
    return sumPayments(payments).unsynced;
  }, [shipments, from, to]);
}

export function useAttentionItems() {
  const shipments = useAllShipments();
  const user = useUser();
  return useMemo(
    () => (user ? getAttentionItems(shipments, { user, now: getNow() }) : []),
    [shipments, user],
  );
}

export function useRecentActivity(count) {
  const shipments = useAllShipments();
  return useMemo(
    () => selectNewest(shipments, 'statusAt', count),
    [shipments, count],
  );
}
