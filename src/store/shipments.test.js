import { act, waitFor } from '@testing-library/react-native';

import {
  buildShipment,
  buildShipmentValues,
  getTimestamp,
} from '../../test/factories';
import renderStoreHook from '../../test/renderStoreHook';
import { endTestSession, startTestSession } from '../../test/session';
import { getRangeEndingOn } from '../domain/calendar';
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

afterEach(endTestSession);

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

test('useShipmentTimeline shows a note once when it is pulled before its retry succeeds', async () => {
  const { api } = await startTestSession();
  const { id } = await createShipment(buildShipmentValues());
  await syncNow();
  api.loseNextResponse('POST /shipments/:id/notes');
  api.failNext('POST /shipments/:id/notes', 504);
  api.failNext('POST /shipments/:id/notes', 504);
  await addNote(id, 'Box is torn');
  await syncNow();

  const { result } = renderStoreHook(() => {
    const { shipment } = useShipment(id);
    return { shipment, rows: useShipmentTimeline(shipment) };
  });

  await waitFor(() => expect(result.current.rows).toHaveLength(2));
  expect(result.current.shipment.queuedEvents).toHaveLength(1);
  expect(result.current.rows[1].isQueued).toBeUndefined();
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
  const filter = {
    statuses: ['delivered'],
    range: getRangeEndingOn(getToday(), 90),
  };

  const { result } = renderStoreHook(() =>
    useTotalMatchCount(filter, shipments),
  );

  await waitFor(() => expect(result.current).toBe(71));
});

test('lookUpShipment does not report a miss when it cannot ask the server', async () => {
  const { network } = await startTestSession();
  network.setConnected(false);

  await expect(lookUpShipment('kbl 999')).rejects.toMatchObject({
    code: 'offline',
  });
});
