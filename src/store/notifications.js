import * as notificationsApi from '../api/notifications';
import { splitIntoChunks } from '../domain/chunks';
import { LIMITS } from '../domain/rules';
import { enqueue, request } from './connection';
import { createListeners } from './listeners';
import { useRecordList } from './recordStore';

const notificationListeners = createListeners();

/** Reports each unread notification that a pull adds after the first sync. */
export const subscribeToNewNotifications = notificationListeners.subscribe;
export const publishNotification = notificationListeners.notify;

export function useNotifications() {
  return useRecordList('notifications', 'createdAt');
}

export function useUnreadCount() {
  return useNotifications().filter(({ readAt }) => !readAt).length;
}

export async function markNotificationsRead(notificationIds) {
  await enqueue(({ notifications }) => {
    const unreadIds = notificationIds.filter(
      id => !notifications.get(id)?.readAt,
    );
    return splitIntoChunks(unreadIds, LIMITS.bulkSize).map(ids => ({
      op: 'markNotificationsRead',
      payload: { ids },
      summary: { count: ids.length },
    }));
  });
}

export async function registerDevice({ token, platform }) {
  await notificationsApi.registerDevice(request, { token, platform });
}
