import { act, screen } from '@testing-library/react-native';
import { buildShipment } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { endTestSession } from '../../../test/session';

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

test('a missing parcel needs attention', async () => {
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
