import { act } from '@testing-library/react-native';

import { buildNotification } from '../../test/factories';
import renderStoreHook from '../../test/renderStoreHook';
import { endTestSession, startTestSession } from '../../test/session';
import {
  markNotificationsRead,
  subscribeToNewNotifications,
  useUnreadCount,
} from './notifications';
import { syncNow } from './syncStore';

afterEach(endTestSession);

test('useUnreadCount decreases when a notification is read offline', async () => {
  const notifications = [buildNotification(), buildNotification()];
  const { network } = await startTestSession({ notifications });
  network.setConnected(false);
  const { result } = renderStoreHook(useUnreadCount);

  await act(() => markNotificationsRead([notifications[0].id]));

  expect(result.current).toBe(1);
});

test('subscribeToNewNotifications skips those of the first sync', async () => {
  const listener = jest.fn();
  const unsubscribe = subscribeToNewNotifications(listener);
  const { api } = await startTestSession({
    notifications: [buildNotification()],
  });

  const notification = api.put('notifications', buildNotification());
  await syncNow();
  unsubscribe();

  expect(listener.mock.calls).toEqual([[notification]]);
});
