import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import {
  buildNotification,
  buildPayment,
  buildShipment,
  buildShipmentValues,
  buildUser,
  getTimestamp,
  HERAT,
} from '../../test/factories';
import { endTestSession, startTestSession } from '../../test/session';
import { getRangeEndingOn } from '../domain/calendar';
import { selectBranch } from './branches';
import { useStatusCounts } from './dashboard';
import {
  markNotificationsRead,
  subscribeToNewNotifications,
  useUnreadCount,
} from './notifications';
import { collectPayments, usePayments } from './payments';
import { queryClient } from './queryClient';
import { startApp } from './sessionStore';
import { addNote, createShipment } from './shipmentActions';
import {
  lookUpShipment,
  useShipment,
  useShipmentHistory,
  useShipmentList,
  useShipmentTimeline,
  useTotalMatchCount,
} from './shipments';
import { getToday, syncNow } from './syncStore';
import { useWallet } from './wallet';

function QueryProvider({ children }) {
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}

function renderStoreHook(useHook) {
  return renderHook(useHook, { wrapper: QueryProvider });
}

function getLastDays(dayCount) {
  return getRangeEndingOn(getToday(), dayCount);
}

afterEach(() => act(endTestSession));

test('useShipmentList puts a new booking first', async () => {
  const older = buildShipment({ createdAt: getTimestamp({ daysAgo: 1 }) });
  const { network } = await startTestSession({ shipments: [older] });
  network.setConnected(false);
  const { result } = renderStoreHook(() => useShipmentList());

  const booking = await act(() => createShipment(buildShipmentValues()));

  expect(result.current.map(({ id }) => id)).toEqual([booking.id, older.id]);
});

test('useShipmentHistory leaves out cached shipments', async () => {
  const [cached, archived] = [buildShipment(), buildShipment()];
  const { api } = await startTestSession({ shipments: [cached] });
  api.stub('GET /shipments', { items: [cached, archived], nextCursor: null });

  const { result } = renderStoreHook(() => useShipmentHistory({}));

  await waitFor(() => expect(result.current.items).toEqual([archived]));
});

test('useShipmentTimeline ends with a queued note', async () => {
  const { network } = await startTestSession();
  const { id } = await createShipment(buildShipmentValues());
  await syncNow();
  network.setConnected(false);
  await addNote(id, 'Box is torn');

  const { result } = renderStoreHook(() =>
    useShipmentTimeline(useShipment(id).shipment),
  );

  await waitFor(() =>
    expect(result.current).toMatchObject([
      { to: 'pending' },
      { note: 'Box is torn', isQueued: true },
    ]),
  );
});

test('lookUpShipment does not report a miss when it cannot ask the server', async () => {
  const { network } = await startTestSession();
  network.setConnected(false);

  await expect(lookUpShipment('kbl 999')).rejects.toMatchObject({
    code: 'offline',
  });
});

test('usePayments totals unsynced money separately', async () => {
  const shipment = buildShipment({
    itemValue: 500,
    payments: [buildPayment({ amount: 100 })],
  });
  const { network } = await startTestSession({ shipments: [shipment] });
  network.setConnected(false);
  await collectPayments(shipment.id, {
    parts: [{ kind: 'item', amount: 300 }],
    method: 'cash',
  });

  const { result } = renderStoreHook(() =>
    usePayments({ range: getLastDays(7) }),
  );

  expect(result.current.totals).toMatchObject({ total: 100, unsynced: 300 });
});

test('useWallet keeps its last figures across an offline restart', async () => {
  const { api, network, services } = await startTestSession();
  api.stub('GET /wallet', { balance: 1000, available: 200 });
  const online = renderStoreHook(useWallet);
  await waitFor(() =>
    expect([...services.storage.values.keys()].join()).toContain('wallet'),
  );
  online.unmount();
  network.setConnected(false);
  await startApp(services);

  const { result } = renderStoreHook(useWallet);

  await waitFor(() =>
    expect(result.current).toMatchObject({
      data: { balance: 1000 },
      error: { code: 'offline' },
    }),
  );
});

test("useStatusCounts follows an administrator's selected branch", async () => {
  const user = buildUser({ username: 'admin', role: 'admin', branchId: null });
  const { api } = await startTestSession({ user });
  api.stub('GET /dashboard', ({ params }) => ({
    statusCounts: { pending: params.branchId === HERAT.id ? 2 : 9 },
  }));
  selectBranch(HERAT.id);

  const { result } = renderStoreHook(() => useStatusCounts(getLastDays(1)));

  await waitFor(() => expect(result.current).toEqual({ pending: 2 }));
});

test("useStatusCounts adds the server's older days to the cached ones, once", async () => {
  const shipments = [0, 60].map(daysAgo =>
    buildShipment({
      status: 'delivered',
      statusAt: getTimestamp({ daysAgo }),
      updatedAt: getTimestamp({ daysAgo: 0 }),
    }),
  );
  const { api } = await startTestSession({ shipments });
  api.stub('GET /dashboard', {
    statusCounts: { delivered: 70, cancelled: 0, returned: 0 },
  });

  const { result } = renderStoreHook(() => useStatusCounts(getLastDays(90)));

  await waitFor(() => expect(result.current.delivered).toBe(71));
});

test('useTotalMatchCount counts the pages that are not loaded', async () => {
  const shipments = [
    buildShipment({
      status: 'delivered',
      statusAt: getTimestamp({ daysAgo: 0 }),
    }),
  ];
  const { api } = await startTestSession({ shipments });
  api.stub('GET /shipments/count', { count: 70 });
  const filter = { statuses: ['delivered'], range: getLastDays(90) };

  const { result } = renderStoreHook(() =>
    useTotalMatchCount(filter, shipments),
  );

  await waitFor(() => expect(result.current).toBe(71));
});

test('useUnreadCount falls offline', async () => {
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
