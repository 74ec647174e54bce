import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import PackageSearch from 'lucide-react-native/icons/package-search';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import { memo } from 'react';
import { useFormatters, useTranslation } from '../../i18n';
import { useBatches } from '../../store/batches';
import { useBranch } from '../../store/branches';
import { useAttentionItems, useRecentActivity } from '../../store/dashboard';
import ListRow from '../ListRow';
import useOpenShipment from '../shipments/useOpenShipment';
import { STATUS_ICONS } from '../StatusBadge';
import TabbedCard from '../TabbedCard';
import EmptyState from '../feedback/EmptyState';
import DividedRows from '../layout/DividedRows';
import PagedRows from '../sheets/PagedRows';

const RECENT_ACTIVITY_COUNT = 6;
const INITIAL_ATTENTION_COUNT = 7;

const ATTENTION_ROWS = {
  missing: { icon: PackageSearch, tone: 'danger' },
  overdue: { icon: ClockAlert, tone: 'warning' },
  unassigned: { icon: UserCheck, route: 'Assignments' },
  refund_due: { icon: HandCoins, tone: 'danger' },
  open_return: { icon: Undo2, route: 'Returns' },
};

function IncomingBatchRow({ batch }) {
  const { t } = useTranslation();
  const { formatBranchCity, formatTimeAgo, joinParts } = useFormatters();
  const navigation = useNavigation();
  const city = formatBranchCity(useBranch(batch.originBranchId));
  return (
    <ListRow
      icon={Truck}
      title={t('dashboard.batchOnItsWay', { city })}
      subtitle={joinParts(
        t('common.shipmentCount', { count: batch.shipmentIds.length }),
        t('dashboard.batchLeft', { time: formatTimeAgo(batch.dispatchedAt) }),
      )}
      onPress={() => navigation.navigate('BatchDetail', { batchId: batch.id })}
    />
  );
}

function AttentionRow({ item: { kind, count, filter } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { route = 'Shipments', ...rowProps } = ATTENTION_ROWS[kind];
  return (
    <ListRow
      {...rowProps}
      title={t(`dashboard.attention.${kind}`, { count })}
      subtitle={t(`dashboard.attentionHints.${kind}`)}
      onPress={() => navigation.navigate(route, { filter })}
    />
  );
}

function AttentionList() {
  const { t } = useTranslation();
  const items = useAttentionItems();
  const batches = useBatches('incoming').filter(
    batch => batch.state === 'dispatched',
  );
  if (items.length + batches.length === 0) {
    return (
      <EmptyState isCompact icon={Check} title={t('dashboard.noAttention')} />
    );
  }
  return (
    <PagedRows
      items={[...items, ...batches]}
      initialCount={INITIAL_ATTENTION_COUNT}
      renderRow={row =>
        row.kind ? (
          <AttentionRow key={row.kind} item={row} />
        ) : (
          <IncomingBatchRow key={row.id} batch={row} />
        )
      }
    />
  );
}

function RecentActivityList() {
  const { t } = useTranslation();
  const { formatCode, formatTimeAgo, joinParts } = useFormatters();
  const openShipment = useOpenShipment();
  const shipments = useRecentActivity(RECENT_ACTIVITY_COUNT);
  if (shipments.length === 0) {
    return <EmptyState isCompact title={t('dashboard.noActivity')} />;
  }
  return (
    <DividedRows>
      {shipments.map(({ id, code, status, statusAt, receiverName }) => (
        <ListRow
          key={id}
          icon={STATUS_ICONS[status]}
          tone={status}
          title={joinParts(formatCode(code), t(`status.${status}`))}
          subtitle={joinParts(receiverName, formatTimeAgo(statusAt))}
          onPress={() => openShipment({ id })}
        />
      ))}
    </DividedRows>
  );
}

function ActivityCard() {
  const { t } = useTranslation();
  return (
    <TabbedCard
      padding="rows"
      tabs={[
        {
          value: 'attention',
          label: t('dashboard.needsAttention'),
          content: <AttentionList />,
        },
        {
          value: 'activity',
          label: t('dashboard.recentActivity'),
          content: <RecentActivityList />,
        },
      ]}
    />
  );
}

export default memo(ActivityCard);
