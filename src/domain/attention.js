import { isOverdue } from './drivers';
import { getActivePayments, getRefundDue } from './money';
import { getReturnStep } from './returns';

/** What a branch has to act on, most urgent first. */
export const ATTENTION_PREDICATES = {
  missing: shipment => shipment.isMissing,
  overdue: (shipment, { user, now }) =>
    shipment.destBranchId === user.branchId && isOverdue(shipment, now),
  unassigned: (shipment, { user }) =>
    shipment.status === 'arrived' && shipment.destBranchId === user.branchId,
  refund_due: (shipment, { user }) =>
    getRefundDue(shipment) > 0 &&
    getActivePayments(shipment).some(
      payment => payment.branchId === user.branchId,
    ),
  open_return: (shipment, { user }) =>
    shipment.status === 'returned' &&
    getReturnStep(shipment, user)?.blocker === null,
};

export function getAttentionItems(shipments, context) {
  const undelivered = shipments.filter(
    shipment => shipment.status !== 'delivered',
  );
  return Object.entries(ATTENTION_PREDICATES)
    .map(([kind, predicate]) => ({
      kind,
      count: undelivered.filter(shipment => predicate(shipment, context))
        .length,
      filter: { attention: kind },
    }))
    .filter(item => item.count > 0);
}
