import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import EmptyState from '../../components/feedback/EmptyState';
import SyncBanner from '../../components/feedback/SyncBanner';
import SyncedPlaceholder from '../../components/feedback/SyncedPlaceholder';
import useAction from '../../components/feedback/useAction';
import CardSegment from '../../components/layout/CardSegment';
import Footer from '../../components/layout/Footer';
import Header from '../../components/layout/Header';
import List from '../../components/layout/List';
import Screen from '../../components/layout/Screen';
import SectionTitle from '../../components/layout/SectionTitle';
import NotificationRow from '../../components/notifications/NotificationRow';
import { getKabulDay } from '../../domain/calendar';
import { useFormatters, useTranslation } from '../../i18n';
import {
  markNotificationsRead,
  useNotifications,
} from '../../store/notifications';
import { syncNow } from '../../store/syncStore';
import { spacing } from '../../theme';

/** Each day is one card. */
function buildRows(notifications) {
  const days = notifications.map(({ createdAt }) => getKabulDay(createdAt));
  return notifications.map((notification, index) => ({
    id: notification.id,
    notification,
    day: days[index],
    isFirst: days[index] !== days[index - 1],
    isLast: days[index] !== days[index + 1],
  }));
}

function DayRow({ row: { notification, day, isFirst, isLast }, isTop }) {
  const { formatRelativeDay } = useFormatters();
  return (
    <>
      {isFirst && (
        <SectionTitle style={[styles.day, !isTop && styles.laterDay]}>
          {formatRelativeDay(day)}
        </SectionTitle>
      )}
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <NotificationRow notification={notification} />
      </CardSegment>
    </>
  );
}

function renderRow({ item, index }) {
  return <DayRow row={item} isTop={index === 0} />;
}

export default function NotificationsScreen() {
  const { t } = useTranslation();
  const { run } = useAction();
  const notifications = useNotifications();
  const rows = useMemo(() => buildRows(notifications), [notifications]);
  const unreadIds = notifications
    .filter(({ readAt }) => !readAt)
    .map(({ id }) => id);
  const hasUnread = unreadIds.length > 0;
  return (
    <Screen>
      <Header
        title={t('menu.routes.Notifications')}
        subtitle={
          hasUnread && t('dashboard.unreadCount', { count: unreadIds.length })
        }
      />
      <List
        data={rows}
        renderItem={renderRow}
        hasRowGaps={false}
        onRefresh={syncNow}
        header={<SyncBanner />}
        placeholder={
          <SyncedPlaceholder>
            <EmptyState
              icon={Bell}
              title={t('notifications.emptyTitle')}
              message={t('notifications.emptyMessage')}
            />
          </SyncedPlaceholder>
        }
      />
      {hasUnread && (
        <Footer
          secondaryAction={{
            label: t('notifications.markAllRead'),
            icon: CheckCheck,
            onPress: () => run(() => markNotificationsRead(unreadIds)),
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: { paddingBottom: spacing.sm },
  laterDay: { paddingTop: spacing.lg },
});
