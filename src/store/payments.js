import { useMemo } from 'react';

import * as paymentsApi from '../api/payments';
import { createRangeMatcher, getKabulDay } from '../domain/calendar';
import { throwIfBlocked } from '../domain/errors';
import { listBranchPayments, sumPayments } from '../domain/money';
import { sortNewestFirst } from '../domain/ordering';
import { getNoteBlocker, getTransitionBlocker } from '../domain/transitions';
import { enqueue, request } from './connection';
import { useBranchId } from './currentUser';
import { useAllShipments, useRecordStore } from './recordStore';
import {
  buildPaymentOperations,
  buildVersionedOperation,
} from './shipmentOperations';
import { requireShipment } from './shipments';
import { syncNow } from './syncStore';
import { useRangeList } from './useRangeList';

const PAYMENT_SOURCE = {
  name: 'payments',
  listRecords: paymentsApi.listPayments,
  getSubtotals: paymentsApi.getPaymentSubtotals,
  getDay: payment => getKabulDay(payment.at),
  isUnknownToServer: payment => payment.isQueued,
  sumItems: sumPayments,
};

/** Returns every cached payment that the user's branch collected. */
export function useBranchPayments() {
  const shipments = useAllShipments();
  const branchId = useBranchId();
  return useMemo(
    () => listBranchPayments(shipments, branchId),
    [shipments, branchId],
  );
}

export function useUnsyncedPaymentTotal() {
  const payments = useBranchPayments();
  return useMemo(() => sumPayments(payments).unsynced, [payments]);
}

export function usePayments({ range: { from, to }, kind, method }) {
  const payments = useBranchPayments();
  const shipments = useRecordStore(state => state.shipments);
  const cachedItems = useMemo(() => {
    const isInRange = createRangeMatcher({ from, to });
    const matches = payments.filter(
      payment =>
        isInRange(payment.at) &&
        (!kind || payment.kind === kind) &&
        (!method || payment.method === method),
    );
    return sortNewestFirst(matches, 'at').map(payment => ({
      ...payment,
      shipmentCode: shipments.get(payment.shipmentId).code,
    }));
  }, [payments, shipments, from, to, kind, method]);

  return useRangeList(PAYMENT_SOURCE, { from, to, kind, method }, cachedItems);
}

/** Queues one payment per part and, optionally, Delivered: all or none. */
export async function collectPayments(
  shipmentId,
  { markDelivered = false, ...collection },
) {
  await enqueue((records, user) => {
    const shipment = requireShipment(records, shipmentId);
    const { operations, paidShipment } = buildPaymentOperations(
      shipment,
      collection,
    );
    if (!markDelivered) {
      return operations;
    }
    throwIfBlocked(getTransitionBlocker(paidShipment, 'delivered', user));
    return [
      ...operations,
      buildVersionedOperation('changeStatus', shipment, { to: 'delivered' }),
    ];
  });
}

export async function voidPayment({ id }, reason) {
  throwIfBlocked(getNoteBlocker(reason));
  await paymentsApi.voidPayment(request, { id, reason: reason.trim() });
  await syncNow();
}
