import { View } from 'react-native';
import { useFormatters, useTranslation } from '../../i18n';
import { createThemedStyles, radius, spacing } from '../../theme';
import AppText from '../AppText';
import ListRow from '../ListRow';
import useNotificationDescription from './useNotificationDescription';
import useOpenNotification from './useOpenNotification';

export default function NotificationRow({ notification }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatTime, joinParts } = useFormatters();
  const openNotification = useOpenNotification();
  const { icon, tone, title, body } =
    useNotificationDescription()(notification);
  const isUnread = !notification.readAt;
  const time = formatTime(notification.createdAt);
  return (
    <ListRow
      aria-label={joinParts(
        isUnread && t('notifications.unread'),
        title,
        body,
        time,
      )}
      icon={icon}
      tone={isUnread ? tone : 'muted'}
      title={title}
      subtitle={body}
      trailing={
        <View style={styles.trailing}>
          <AppText variant="caption" color="textSecondary">
            {time}
          </AppText>
          <View style={[styles.dot, isUnread && styles.unreadDot]} />
        </View>
      }
      onPress={() => openNotification(notification)}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  trailing: { alignItems: 'flex-end', gap: spacing.sm },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  unreadDot: { backgroundColor: colors.accent },
}));
