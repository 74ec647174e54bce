import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildShipment } from '../../../test/factories';
import { openRoute, renderApp } from '../../../test/renderApp';
import { endTestSession } from '../../../test/session';
import { syncNow } from '../../store/syncStore';

afterEach(endTestSession);

test('a tile counts the cached shipments in its status', async () => {
  await renderApp({
    shipments: [
      buildShipment({ status: 'pending' }),
      buildShipment({ status: 'pending' }),
      buildShipment({ status: 'waiting' }),
    ],
  });

  expect(screen.getByRole('button', { name: 'Pending' })).toHaveTextContent(
    '2Pending',
  );
});

test('a missing shipment needs attention', async () => {
  await renderApp({
    shipments: [buildShipment({ status: 'in_transit', isMissing: true })],
  });

  expect(screen.getByText('1 shipment is missing')).toBeOnTheScreen();
});

test('losing the connection shows the offline banner', async () => {
  const { network } = await renderApp();

  act(() => network.setConnected(false));

  expect(screen.getByRole('button', { name: 'Offline' })).toBeOnTheScreen();
});

test('a change made under another screen is counted on return', async () => {
  const shipment = buildShipment({ status: 'pending' });
  const { api } = await renderApp({ shipments: [shipment] });
  await openRoute('Settings');
  api.update('shipments', shipment.id, { status: 'waiting' });
  await act(syncNow);

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(
    await screen.findByRole('button', { name: 'Waiting' }),
  ).toHaveTextContent('1Waiting');
});
