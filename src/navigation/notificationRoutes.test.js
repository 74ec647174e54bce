import { MANAGER, SUPERVISOR, buildNotification } from '../../test/factories';
import { getNotificationRoute } from './notificationRoutes';

test.each([
  ['shipments_dispatched', 'in_transit', 'incoming'],
  ['shipments_delivered', 'delivered', 'outgoing'],
])(
  '%s for several shipments opens the %s, %s list',
  (kind, status, direction) => {
    const notification = buildNotification({ kind, params: { status } });

    expect(getNotificationRoute(notification, MANAGER)).toEqual({
      name: 'Shipments',
      params: { filter: { statuses: [status], direction } },
    });
  },
);

test("a record that the user's role cannot open leads to the notifications", () => {
  const notification = buildNotification({ target: { type: 'payout' } });

  expect(getNotificationRoute(notification, SUPERVISOR)).toEqual({
    name: 'Notifications',
  });
});
