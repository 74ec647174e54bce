import { useMemo } from 'react';

import { getDayClose } from '../domain/dayClose';
import { getDriverCash, isHeldByDriver } from '../domain/drivers';
import { AppError } from '../domain/errors';
import { createId } from '../domain/identifiers';
import { listBranchPayments, sumAmounts } from '../domain/money';
import { enqueue } from './connection';
import { useBranchId } from './currentUser';
import { useBranchPayments } from './payments';
import { useAllShipments, useRecordList } from './recordStore';

export function useDriverCash() {
  const payments = useBranchPayments();
  return useMemo(() => getDriverCash(payments), [payments]);
}

export function useHandovers(driverId) {
  const handovers = useRecordList('handovers', 'at');
  return useMemo(
    () =>
      handovers.filter(handover => !driverId || handover.driverId === driverId),
    [handovers, driverId],
  );
}

export function useDayClose(day) {
  const shipments = useAllShipments();
  const expenses = useRecordList('expenses', 'createdAt');
  const handovers = useHandovers();
  const branchId = useBranchId();
  return useMemo(
    () => getDayClose({ shipments, expenses, handovers }, branchId, day),
    [shipments, expenses, handovers, branchId, day],
  );
}

/** @param handover.paymentIds The payments that the clerk saw while counting. */
export async function recordHandover({
  driverId,
  paymentIds,
  counted,
  note = '',
}) {
  const id = createId();
  const { handovers } = await enqueue((records, user) => {
    const payments = listBranchPayments(
      records.shipments.values(),
      user.branchId,
    ).filter(
      payment =>
        isHeldByDriver(payment) &&
        payment.collectedBy === driverId &&
        paymentIds.includes(payment.id),
    );
    if (payments.length === 0 || payments.length < paymentIds.length) {
      throw new AppError('payment_already_handed_over');
    }
    const summary = {
      name: payments[0].collectedByName,
      amount: counted,
      expected: sumAmounts(payments),
      shipmentIds: payments.map(payment => payment.shipmentId),
    };
    const payload = { id, driverId, paymentIds, counted, note };
    return [{ op: 'recordHandover', payload, summary }];
  });
  return handovers.get(id);
}
