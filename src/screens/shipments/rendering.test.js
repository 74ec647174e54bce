import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildShipments } from '../../../test/factories';
import { openRoute, renderApp } from '../../../test/renderApp';
import { endTestSession } from '../../../test/session';
import RouteLabel from '../../components/shipments/RouteLabel';
import { syncNow } from '../../store/syncStore';

// Each render of a card renders its RouteLabel once, so the mock's calls are the card's renders.
jest.mock('../../components/shipments/RouteLabel', () => jest.fn(() => null));

afterEach(endTestSession);

const listRenderedCodes = () =>
  RouteLabel.mock.calls.map(([{ record }]) => record.code);

/** Opens the list, and returns the shipments that it mounted. */
async function renderShipments(count) {
  const { api } = await renderApp({ shipments: buildShipments(count) });
  RouteLabel.mockClear();
  await openRoute('Shipments');
  const mounted = new Set(RouteLabel.mock.calls.map(([{ record }]) => record));
  RouteLabel.mockClear();
  return { api, mounted: [...mounted] };
}

test('a list of 10,000 shipments mounts only the rows near the screen', async () => {
  const { mounted } = await renderShipments(10_000);

  expect(screen.getByText('All 10,000')).toBeOnTheScreen();
  expect(mounted.length).toBeLessThan(30);
});

test('one changed shipment of 10,000 renders one row', async () => {
  const { api, mounted } = await renderShipments(10_000);
  const { id, code } = mounted[1];

  api.update('shipments', id, { status: 'waiting' });
  await act(syncNow);

  expect(listRenderedCodes()).toEqual([code]);
});

test('adding a shipment to the selection renders one row', async () => {
  const { mounted } = await renderShipments(5);
  fireEvent(screen.getByText(mounted[0].code), 'longPress');
  RouteLabel.mockClear();

  fireEvent.press(screen.getByText(mounted[1].code));

  expect(listRenderedCodes()).toEqual([mounted[1].code]);
});

test('a keystroke that keeps the same matches renders no row', async () => {
  await renderShipments(5);

  fireEvent.changeText(screen.getByRole('searchbox'), 'Zahra');

  expect(screen.getByText('5 shipments')).toBeOnTheScreen();
  expect(listRenderedCodes()).toEqual([]);
});
