import Bell from 'lucide-react-native/icons/bell';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import { useFormatters, useTranslation } from '../../i18n';
import { useBranches } from '../../store/branches';
import { STATUS_ICONS } from '../StatusBadge';
import { PAYOUT_APPEARANCES } from '../wallet/PayoutBadge';

function getAppearance({ kind, params: { status, state } }) {
  if (kind === 'shipments_missing') {
    return { icon: TriangleAlert, tone: 'danger' };
  }
  if (kind === 'batch_dispatched') {
    return { icon: Truck, tone: 'in_transit' };
  }
  if (state) {
    return { icon: Send, tone: PAYOUT_APPEARANCES[state].tone };
  }
  return { icon: STATUS_ICONS[status] ?? Bell, tone: status ?? 'neutral' };
}

/** Returns a function that gives a notification's `{icon, tone, title, body}`. */
export default function useNotificationDescription() {
  const { t } = useTranslation();
  const { formatBranchCity, joinParts } = useFormatters();
  const branches = useBranches();

  return notification => {
    const { kind, params } = notification;
    const { count, code, status, amount, state, branchId, actorName } = params;
    const titleKey = state
      ? `notifications.payouts.${state}`
      : `notifications.kinds.${kind}`;
    const title = t([titleKey, 'notifications.unknownKind'], {
      count: count ?? 1,
      context: status,
      name: actorName,
      amount,
      city: formatBranchCity(branches.find(({ id }) => id === branchId)),
      status: status && t(`status.${status}`),
    });
    return {
      ...getAppearance(notification),
      title,
      body: joinParts(code, kind !== 'driver_update' && actorName),
    };
  };
}
