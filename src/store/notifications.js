import * as notificationsApi from '../api/notifications';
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
    const ids = notificationIds.filter(id => !notifications.get(id)?.readAt);
    const summary = { count: ids.length };
    return ids.length > 0
      ? [{ op: 'markNotificationsRead', payload: { ids }, summary }]
      : [];
  });
}

export async function registerDevice({ token, platform }) {
  await notificationsApi.registerDevice(request, { token, platform });
}
