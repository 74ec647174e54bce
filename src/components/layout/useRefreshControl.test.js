import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildShipment } from '../../../test/factories';
import { openRoute, renderApp } from '../../../test/renderApp';
import { endTestSession } from '../../../test/session';
import { syncNow } from '../../store/syncStore';

afterEach(endTestSession);

// The screens below the top one stay mounted.
const getRefreshControl = () =>
  screen.UNSAFE_getAllByType(RefreshControl).at(-1);

function pullToRefresh() {
  return act(async () => {
    fireEvent(getRefreshControl(), 'refresh');
  });
}

const isRefreshing = () => getRefreshControl().props.refreshing;

test('a list shows a change that the server did not announce', async () => {
  const { api } = await renderApp();
  await openRoute('Shipments');
  const shipment = buildShipment();
  api.sockets.clear();
  api.put('shipments', shipment);

  await pullToRefresh();

  expect(await screen.findByText(shipment.code)).toBeOnTheScreen();
});

test('the spinner shows until the pull ends', async () => {
  const { api } = await renderApp();
  const pull = api.delayNextResponse('GET /sync');

  await pullToRefresh();
  const releaseResponse = await pull;
  expect(isRefreshing()).toBe(true);

  releaseResponse();
  await waitFor(() => expect(isRefreshing()).toBe(false));
});

test('the spinner does not wait for a connection', async () => {
  const { network } = await renderApp();
  act(() => network.setConnected(false));

  await pullToRefresh();

  await waitFor(() => expect(isRefreshing()).toBe(false));
});

test('the Dashboard requests its figures once', async () => {
  const { api } = await renderApp();
  api.stub('GET /dashboard', {
    revenue: { shipping: 0, item: 0, total: 0 },
    walletBalance: 0,
    days: [],
  });
  await act(syncNow);
  api.requests.length = 0;

  await pullToRefresh();

  expect(api.listRequests('GET /dashboard')).toHaveLength(1);
});
