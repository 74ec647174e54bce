import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useMemo, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/feedback/Banner';
import EmptyState from '../../components/feedback/EmptyState';
import SyncBanner from '../../components/feedback/SyncBanner';
import SyncedPlaceholder from '../../components/feedback/SyncedPlaceholder';
import { showToast } from '../../components/feedback/Toaster';
import useAction from '../../components/feedback/useAction';
import CardSegment from '../../components/layout/CardSegment';
import Footer from '../../components/layout/Footer';
import Header from '../../components/layout/Header';
import List from '../../components/layout/List';
import Screen from '../../components/layout/Screen';
import SectionTitle from '../../components/layout/SectionTitle';
import FailedItemCard from '../../components/outbox/FailedItemCard';
import NoticeCard from '../../components/outbox/NoticeCard';
import QueuedItemRow from '../../components/outbox/QueuedItemRow';
import RefusedPaymentCard from '../../components/outbox/RefusedPaymentCard';
import { useFormatters, useTranslation } from '../../i18n';
import { discardItem, syncNow, useSyncStore } from '../../store/syncStore';
import { spacing } from '../../theme';

const CLOCK_INTERVAL_MS = 30_000;

const isNotice = ({ state }) => state === 'dropped' || state === 'skipped';

function getCardComponent(item) {
  if (isNotice(item)) {
    return NoticeCard;
  }
  return item.op === 'recordPayment' ? RefusedPaymentCard : FailedItemCard;
}

/** Decisions come first, so that a long queue cannot hide one. */
function buildRows(items) {
  const listInState = state => items.filter(item => item.state === state);
  const cardRows = [...listInState('failed'), ...items.filter(isNotice)].map(
    item => ({ id: item.id, type: 'card', item }),
  );
  const queuedRows = listInState('queued').map((item, index, { length }) => ({
    id: item.id,
    type: 'queued',
    item,
    isFirst: index === 0,
    isLast: index === length - 1,
  }));
  return [...cardRows, ...queuedRows];
}

function QueueTitle() {
  const { t } = useTranslation();
  const { formatNumber, joinParts } = useFormatters();
  const queuedCount = useSyncStore(state => state.queuedCount);
  return (
    <SectionTitle style={styles.queueTitle}>
      {joinParts(t('common.waitingToSync'), formatNumber(queuedCount))}
    </SectionTitle>
  );
}

function renderRow({ item: { type, item, isFirst, isLast } }) {
  if (type === 'queued') {
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        {isFirst && <QueueTitle />}
        <QueuedItemRow item={item} />
      </CardSegment>
    );
  }
  const ItemCard = getCardComponent(item);
  return (
    <View style={styles.card}>
      <ItemCard item={item} />
    </View>
  );
}

const getRowType = row => row.type;

function SyncHeader() {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const lastSyncedAt = useSyncStore(state => state.lastSyncedAt);
  const [, forceRender] = useReducer(count => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <Header
      title={t('menu.routes.Sync')}
      subtitle={
        lastSyncedAt
          ? t('sync.lastSynced', { time: formatTimeAgo(lastSyncedAt) })
          : t('sync.neverSynced')
      }
    />
  );
}

/** Offline, or online with a server that fails. */
function ConnectionBanner() {
  const { formatError } = useFormatters();
  const serverError = useSyncStore(
    state => state.isOnline && state.hasSnapshot && state.lastPullError,
  );
  return serverError ? (
    <Banner icon={CircleAlert} message={formatError(serverError)} />
  ) : (
    <SyncBanner />
  );
}

function SyncFooter({ items }) {
  const { t } = useTranslation();
  const { run, isRunning } = useAction();
  const { run: runDismissal } = useAction();
  const notices = items.filter(isNotice);

  async function dismissNotices() {
    for (const { id } of notices) {
      await discardItem(id);
    }
  }

  async function syncAndReport() {
    await syncNow();
    const { lastPullError, queuedCount, failedCount } = useSyncStore.getState();
    if (lastPullError) {
      throw lastPullError;
    }
    if (queuedCount + failedCount === 0) {
      showToast(t('sync.done'));
    }
  }

  return (
    <Footer
      secondaryAction={
        notices.length > 1 && {
          label: t('sync.dismissNotices'),
          onPress: () => runDismissal(dismissNotices),
        }
      }
      primaryAction={{
        label: t('sync.syncNow'),
        icon: RefreshCw,
        isLoading: isRunning,
        onPress: () => run(syncAndReport),
      }}
    />
  );
}

export default function SyncScreen() {
  const { t } = useTranslation();
  const items = useSyncStore(state => state.items);
  const rows = useMemo(() => buildRows(items), [items]);
  return (
    <Screen>
      <SyncHeader />
      <List
        data={rows}
        renderItem={renderRow}
        getItemType={getRowType}
        hasRowGaps={false}
        onRefresh={syncNow}
        header={<ConnectionBanner />}
        placeholder={
          <SyncedPlaceholder count={3}>
            <EmptyState
              icon={CloudCheck}
              title={t('sync.emptyTitle')}
              message={t('sync.emptyMessage')}
            />
          </SyncedPlaceholder>
        }
      />
      <SyncFooter items={items} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  queueTitle: { paddingTop: spacing.md },
});
