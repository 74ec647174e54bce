import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import EmptyState from '../../components/feedback/EmptyState';
import SyncBanner from '../../components/feedback/SyncBanner';
import SyncedPlaceholder from '../../components/feedback/SyncedPlaceholder';
import useAction from '../../components/feedback/useAction';
import DayGroupedList from '../../components/layout/DayGroupedList';
import Footer from '../../components/layout/Footer';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import NotificationRow from '../../components/notifications/NotificationRow';
import { getKabulDay } from '../../domain/calendar';
import { useTranslation } from '../../i18n';
import {
  markNotificationsRead,
  useNotifications,
} from '../../store/notifications';

const getDay = ({ createdAt }) => getKabulDay(createdAt);

function renderRow(notification) {
  return <NotificationRow notification={notification} />;
}

export default function NotificationsScreen() {
  const { t } = useTranslation();
  const { run } = useAction();
  const notifications = useNotifications();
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
      <DayGroupedList
        paged={{ items: notifications }}
        getDay={getDay}
        renderRow={renderRow}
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
