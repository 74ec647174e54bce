import { throwIfBlocked } from '../../domain/errors';
import { getAmountsDue } from '../../domain/money';
import { LIMITS } from '../../domain/rules';
import {
  getBulkSizeBlocker,
  getTransitionBlocker,
  planStatusChange,
} from '../../domain/transitions';
import { i18n } from '../../i18n';
import { useUser } from '../../store/sessionStore';
import { changeStatus, changeStatuses } from '../../store/shipmentActions';
import { getShipment } from '../../store/shipments';
import { useSyncStore } from '../../store/syncStore';
import { showToast } from '../feedback/Toaster';
import useAction from '../feedback/useAction';
import { openCollectSheet } from '../payments/CollectSheet';
import { requestConfirmation } from '../sheets/ConfirmSheet';
import { showBulkResult } from './BulkResultSheet';
import { promptForStatus } from './statusPrompts';

const SIZE_LIMITS = {
  payload_too_large: { key: 'bulk.overLimit', limit: LIMITS.bulkSize },
  offline: { key: 'bulk.overOfflineLimit', limit: LIMITS.offlineBulkSize },
};

/** Resolves with whether a payment was queued. */
async function offerCollection(shipment) {
  const isAccepted = await requestConfirmation({
    title: i18n.t('bulk.paymentDue.title'),
    message: i18n.t('bulk.paymentDue.message', {
      code: shipment.code,
      amount: i18n.t('common.money', {
        amount: getAmountsDue(shipment).receiver,
      }),
    }),
    confirmLabel: i18n.t('payments.collectTitle'),
  });
  return isAccepted && openCollectSheet(shipment.id, { side: 'receiver' });
}

async function queueSingleChange(shipment, to) {
  const { id, code } = shipment;
  let isQueued = false;
  await promptForStatus({
    to,
    shipments: [shipment],
    subject: code,
    async submit(input) {
      await changeStatus(id, to, input);
      isQueued = true;
      showToast(
        i18n.t('bulk.changedOne', { code, status: i18n.t(`status.${to}`) }),
      );
    },
  });
  return isQueued;
}

async function requestSingleChange(shipment, to, user) {
  const blocker = getTransitionBlocker(shipment, to, user);
  if (blocker !== 'payment_due') {
    throwIfBlocked(blocker);
    return queueSingleChange(shipment, to);
  }
  const isCollected = await offerCollection(shipment);
  // The payment may be partial, or may have marked the shipment Delivered itself.
  if (
    isCollected &&
    !getTransitionBlocker(getShipment(shipment.id), to, user)
  ) {
    await queueSingleChange(shipment, to);
  }
  return isCollected;
}

function reportBulkResult(plan, to) {
  if (plan.skipped.length > 0) {
    showBulkResult(plan, to);
  } else {
    const status = i18n.t(`status.${to}`);
    showToast(i18n.t('bulk.changed', { count: plan.changed.length, status }));
  }
}

async function requestBulkChange(shipments, to, user) {
  const preview = planStatusChange(shipments, to, user);
  const count = preview.changed.length;
  if (count === 0) {
    showBulkResult(preview, to);
    return false;
  }
  const sizeBlocker = getBulkSizeBlocker(count, useSyncStore.getState());
  if (sizeBlocker) {
    const { key, limit } = SIZE_LIMITS[sizeBlocker];
    showToast(i18n.t(key, { limit }), 'danger');
    return false;
  }

  const ids = shipments.map(({ id }) => id);
  let plan;
  await promptForStatus({
    to,
    shipments: preview.changed,
    subject: i18n.t('common.shipmentCount', { count }),
    async submit(input) {
      plan = await changeStatuses(ids, to, input);
    },
  });
  if (!plan) {
    return false;
  }
  reportBulkResult(plan, to);
  return plan.changed.length > 0;
}

/**
 * Returns `requestStatusChange(shipments, to)`, which asks for the driver, note or confirmation,
 * queues the change and reports its result or failure. It resolves with whether anything was queued.
 */
export default function useStatusChange() {
  const user = useUser();
  const { run } = useAction();

  return async function requestStatusChange(shipments, to) {
    let isQueued = false;
    await run(async () => {
      isQueued = await (shipments.length === 1
        ? requestSingleChange(shipments[0], to, user)
        : requestBulkChange(shipments, to, user));
    });
    return isQueued;
  };
}
