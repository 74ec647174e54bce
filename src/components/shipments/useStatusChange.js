import { throwIfBlocked } from '../../domain/errors';
import { LIMITS } from '../../domain/rules';
import {
  getBulkSizeBlocker,
  getTransitionBlocker,
  planStatusChange,
} from '../../domain/transitions';
import { i18n } from '../../i18n';
import { useUser } from '../../store/sessionStore';
import { changeStatus, changeStatuses } from '../../store/shipmentActions';
import { useSyncStore } from '../../store/syncStore';
import { showToast } from '../feedback/Toaster';
import useAction from '../feedback/useAction';
import { showBulkResult } from './BulkResultSheet';
import { promptForStatus } from './statusPrompts';

const SIZE_LIMITS = {
  payload_too_large: { key: 'bulk.overLimit', limit: LIMITS.bulkSize },
  offline: { key: 'bulk.overOfflineLimit', limit: LIMITS.offlineBulkSize },
};

async function requestSingleChange(shipment, to, user) {
  throwIfBlocked(getTransitionBlocker(shipment, to, user));
  const { id, code } = shipment;
  let isQueued = false;
  await promptForStatus({
    to,
    count: 1,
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
    count,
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
