import * as paymentsApi from '../../api/payments';
import { getExistsKey, getPaidKey } from './keys';

function overlayPayment(draft, { payload, at, state }) {
  const payment = {
    reference: null,
    ...payload,
    branchId: draft.user.branchId,
    collectedBy: draft.user.id,
    collectedByName: draft.user.name,
    isDriverCash: false,
    handoverId: null,
    at,
    state: 'pending_sync',
    voidReason: null,
    isQueued: true,
    hasSyncFailure: state === 'failed',
  };
  draft.update(
    'shipments',
    payment.shipmentId,
    ({ payments }) =>
      !payments.some(({ id }) => id === payment.id) && {
        payments: [...payments, payment],
      },
  );
}

function overlayHandover(draft, { payload, summary, at }) {
  const { id, driverId, paymentIds, counted, note } = payload;
  draft.insert('handovers', {
    id,
    branchId: draft.user.branchId,
    driverId,
    driverName: summary.name,
    expected: summary.expected,
    counted,
    difference: counted - summary.expected,
    note,
    paymentCount: paymentIds.length,
    receivedByName: draft.user.name,
    at,
  });
  summary.shipmentIds.forEach(shipmentId =>
    draft.update('shipments', shipmentId, ({ payments }) => ({
      payments: payments.map(payment =>
        paymentIds.includes(payment.id) && !payment.handoverId
          ? { ...payment, handoverId: id }
          : payment,
      ),
    })),
  );
}

export const PAYMENT_OPERATIONS = {
  recordPayment: {
    send: paymentsApi.recordPayment,
    overlay: overlayPayment,
    provides: ({ payload }) => [getPaidKey(payload.shipmentId)],
    requires: ({ payload }) => [getExistsKey(payload.shipmentId)],
    correction: 'payment',
  },
  recordHandover: {
    send: paymentsApi.recordHandover,
    overlay: overlayHandover,
  },
};
