import { act, screen, waitFor } from '@testing-library/react-native';
import { buildNotification, buildShipment } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { endTestSession } from '../../../test/session';
import { signOut } from '../../store/sessionStore';
import { syncNow } from '../../store/syncStore';

afterEach(endTestSession);

async function pullNotifications(api, count) {
  Array.from({ length: count }, () => buildNotification()).forEach(
    notification => api.put('notifications', notification),
  );
  await act(syncNow);
}

function listDisplayedTitles({ push }) {
  return push.display.mock.calls.map(([{ title }]) => title);
}

test('many notifications in one pull are displayed as one summary', async () => {
  const { api, services } = await renderApp();

  await pullNotifications(api, 5);

  await waitFor(() =>
    expect(listDisplayedTitles(services)).toEqual(['5 new notifications']),
  );
});

test('the permission is requested after the first sign-in', async () => {
  const { services } = await renderApp();

  expect(services.permissions.request.mock.calls).toEqual([['notifications']]);
});

test('the permission is not requested a second time', async () => {
  const { services } = await renderApp({
    preferences: { hasAskedForNotifications: true },
  });

  expect(services.permissions.request).not.toHaveBeenCalled();
});

test('a saved "off" preference disables push at startup', async () => {
  const { services } = await renderApp({
    preferences: { areNotificationsEnabled: false },
  });

  expect(services.push.setEnabled.mock.calls).toEqual([[false]]);
});

test('signing out disables push', async () => {
  const { services } = await renderApp();

  await act(signOut);

  expect(services.push.setEnabled).toHaveBeenLastCalledWith(false);
});

test('a received message triggers a sync', async () => {
  const { api, services } = await renderApp();
  const [handleMessage] = services.push.onMessage.mock.lastCall;
  const pullCount = api.listRequests('GET /sync').length;

  await act(async () => handleMessage({ title: 'Delivered', isOpened: false }));

  await waitFor(() =>
    expect(api.listRequests('GET /sync').length).toBeGreaterThan(pullCount),
  );
});

test('a notification that launched the app opens its shipment', async () => {
  const shipment = buildShipment();
  const data = { target: { type: 'shipment', id: shipment.id } };
  const push = {
    register: async () => 'installation-id',
    setEnabled: async () => {},
    onMessage(handler) {
      handler({ data, isOpened: true });
      return () => {};
    },
  };

  await renderApp({ shipments: [shipment], services: { push } });

  expect(
    await screen.findByRole('heading', { name: shipment.code }),
  ).toBeOnTheScreen();
});
