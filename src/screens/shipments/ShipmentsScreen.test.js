import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildIncomingShipment,
  buildShipment,
  getTimestamp,
} from '../../../test/factories';
import {
  enterText,
  openRoute,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { endTestSession } from '../../../test/session';

afterEach(endTestSession);

async function renderShipments(shipments) {
  const session = await renderApp({ shipments });
  await openRoute('Shipments');
  return session;
}

function listVisibleCodes() {
  return screen
    .queryAllByText(/^[A-Z]{3}-\d{6}$/)
    .map(element => element.props.children)
    .sort();
}

test('a branch without shipments shows the empty state', async () => {
  await renderShipments([]);

  expect(
    screen.getByText('No shipments yet – create your first'),
  ).toBeOnTheScreen();
});

test('the status filter takes several statuses', async () => {
  const [pending, waiting, inTransit] = [
    'pending',
    'waiting',
    'in_transit',
  ].map(status => buildShipment({ status }));
  await renderShipments([pending, waiting, inTransit]);

  await pressControl('Status');
  await pressControl(/Pending/, 'checkbox');
  await pressControl(/In Transit/, 'checkbox');
  await pressControl('Apply');

  expect(listVisibleCodes()).toEqual([pending.code, inTransit.code]);
});

test('a date preset hides earlier shipments', async () => {
  const recent = buildShipment({ createdAt: getTimestamp({ daysAgo: 2 }) });
  const earlier = buildShipment({ createdAt: getTimestamp({ daysAgo: 9 }) });
  await renderShipments([recent, earlier]);

  await pressControl('Any date');
  await pressControl('Last 7 days', 'radio');

  expect(listVisibleCodes()).toEqual([recent.code]);
});

test('Incoming hides outgoing shipments', async () => {
  const incoming = buildIncomingShipment();
  await renderShipments([incoming, buildShipment()]);

  await pressControl('Incoming');

  expect(listVisibleCodes()).toEqual([incoming.code]);
});

test('the chip of an attention filter removes that filter', async () => {
  const missing = buildShipment({ status: 'in_transit', isMissing: true });
  const pending = buildShipment();
  await renderApp({ shipments: [missing, pending] });
  await pressControl(/1 shipment is missing/);
  expect(listVisibleCodes()).toEqual([missing.code]);

  await pressControl('Remove the Missing filter');

  expect(listVisibleCodes()).toEqual([missing.code, pending.code]);
});

test('Clear filters leads from No results back to every shipment', async () => {
  const shipment = buildShipment();
  await renderShipments([shipment]);
  await enterText('Search', 'nobody');

  await pressControl('Clear filters');

  expect(listVisibleCodes()).toEqual([shipment.code]);
});

describe('older history', () => {
  const oldShipment = buildShipment({
    status: 'delivered',
    receiverName: 'Laila Sultani',
    createdAt: getTimestamp({ daysAgo: 90 }),
  });
  const historyPage = { items: [oldShipment], nextCursor: null };

  async function renderWithHistory() {
    const session = await renderApp({ shipments: [buildShipment()] });
    session.api.stub('GET /shipments', historyPage);
    return session;
  }

  test('follows the cached shipments under its own heading', async () => {
    await renderWithHistory();

    await openRoute('Shipments');

    expect(await screen.findByText(oldShipment.code)).toBeOnTheScreen();
    expect(
      screen.getByText('Finished more than 30 days ago'),
    ).toBeOnTheScreen();
  });

  test('is searched once for a burst of keystrokes', async () => {
    const { api } = await renderWithHistory();
    await openRoute('Shipments');
    const listSearches = () =>
      api
        .listRequests('GET /shipments')
        .map(request => request.params.search)
        .filter(Boolean);
    jest.useFakeTimers();

    for (const text of ['l', 'la', 'lai']) {
      await enterText('Search', text);
    }
    await act(() => jest.advanceTimersByTimeAsync(1000));
    jest.useRealTimers();

    await waitFor(() => expect(listSearches()).toEqual(['lai']));
  });

  test('can be retried after a failure', async () => {
    const { api } = await renderWithHistory();
    api.failNext('GET /shipments', 503, 'service_unavailable');
    await openRoute('Shipments');

    await pressControl(/Older shipments could not be loaded/);

    expect(await screen.findByText(oldShipment.code)).toBeOnTheScreen();
  });

  test('says that it needs a connection', async () => {
    const { network } = await renderWithHistory();
    act(() => network.setConnected(false));

    await openRoute('Shipments');

    expect(screen.getByText(/^Connect to see shipments/)).toBeOnTheScreen();
  });
});
