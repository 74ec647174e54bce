import { createRangeMatcher } from './calendar';
import { isHeldByDriver } from './drivers';
import { listBranchPayments, sumAmounts, sumPayments } from './money';
import { countDelivered } from './shipmentFilter';

/**
 * Totals one day of a branch. Payments that wait to sync are included, because
 * that cash is in the drawer. `driverCash` is what drivers hold now, whichever
 * day they collected it.
 */
export function getDayClose({ shipments, expenses, handovers }, branchId, day) {
  const range = { from: day, to: day };
  const isInDay = createRangeMatcher(range);
  const branchPayments = listBranchPayments(shipments, branchId);
  const payments = branchPayments.filter(
    payment => payment.state !== 'voided' && isInDay(payment.at),
  );
  const dayHandovers = handovers.filter(handover => isInDay(handover.at));
  const sumHandovers = field =>
    dayHandovers.reduce((total, handover) => total + handover[field], 0);

  const counterCash = sumAmounts(
    payments.filter(
      payment => payment.method === 'cash' && !payment.isDriverCash,
    ),
  );
  const handedOverCash = sumHandovers('counted');
  const expenseTotal = sumAmounts(
    expenses.filter(expense => expense.date === day),
  );
  return {
    counterCash,
    handedOverCash,
    handoverDifference: sumHandovers('difference'),
    online: sumAmounts(payments.filter(payment => payment.method === 'online')),
    driverCash: sumAmounts(branchPayments.filter(isHeldByDriver)),
    expenses: expenseTotal,
    cashOnHand: counterCash + handedOverCash - expenseTotal,
    unsynced: sumPayments(payments).unsynced,
    bookedCount: shipments.filter(
      shipment =>
        shipment.originBranchId === branchId && isInDay(shipment.createdAt),
    ).length,
    deliveredCount: countDelivered(shipments, range, branchId),
  };
}
