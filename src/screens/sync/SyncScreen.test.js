import { act, screen } from '@testing-library/react-native';
import {
  buildIncomingShipment,
  buildShipment,
  buildShipmentValues,
} from '../../../test/factories';
import { openRoute, pressControl, renderApp } from '../../../test/renderApp';
import { endTestSession } from '../../../test/session';
import { collectPayments } from '../../store/payments';
import {
  addNote,
  changeStatus,
  createShipment,
} from '../../store/shipmentActions';
import { syncNow } from '../../store/syncStore';

afterEach(endTestSession);

/** Queues a booking that the server refuses, and a note that waits for it. */
async function showRefusedBooking() {
  const { api } = await renderApp();
  api.failNext('POST /shipments', 422, 'validation_failed');
  await act(async () => {
    const shipment = await createShipment(buildShipmentValues());
    await addNote(shipment.id, 'Fragile');
    await syncNow();
  });
  await openRoute('Sync');
  return api;
}

test('an item that depends on a refused one says that it waits', async () => {
  await showRefusedBooking();

  expect(
    screen.getByText('Not saved: New shipment to Herat'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Waits for your decision above')).toBeOnTheScreen();
});

test('a retry also sends the items that waited', async () => {
  const api = await showRefusedBooking();

  await pressControl('Send again as it is');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  expect(api.listRequests('POST /shipments/:id/notes')).toHaveLength(1);
});

test('a payment on a shipment that was returned meanwhile is to be given back', async () => {
  const shipment = buildIncomingShipment({ itemValue: 500 });
  const { api } = await renderApp({ shipments: [shipment] });
  api.failNext('POST /payments', 422, 'shipment_closed');
  await act(async () => {
    const parts = [{ kind: 'item', amount: 500 }];
    await collectPayments(shipment.id, { parts, method: 'cash' });
    api.update('shipments', shipment.id, { status: 'returned' });
    await syncNow();
  });

  await openRoute('Sync');

  expect(
    screen.getByText(/takes no payment. Give the 500 AFN back/),
  ).toBeOnTheScreen();
});

test('Sync now without a connection says that it needs one', async () => {
  const { network } = await renderApp();
  await openRoute('Sync');
  act(() => network.setConnected(false));

  await pressControl('Sync now');

  expect(
    await screen.findByText('This needs an internet connection.'),
  ).toBeOnTheScreen();
});

test('dismissing the notices keeps a refused item', async () => {
  const shipments = [buildShipment(), buildShipment()];
  const { api, network } = await renderApp({ shipments });
  api.failNext('POST /shipments', 422, 'validation_failed');
  await act(async () => {
    network.setConnected(false);
    await createShipment(buildShipmentValues());
    for (const { id } of shipments) {
      await changeStatus(id, 'waiting');
      api.update('shipments', id, { status: 'cancelled', version: 2 });
    }
    network.setConnected(true);
    await syncNow();
  });
  await openRoute('Sync');

  await pressControl('Dismiss notices');

  expect(screen.queryByText('Not applied')).toBeNull();
  expect(screen.getByText('Needs your decision')).toBeOnTheScreen();
});

test('a refusal shows a toast on another screen', async () => {
  const { api } = await renderApp();
  api.failNext('POST /shipments', 422, 'validation_failed');

  await act(async () => {
    await createShipment(buildShipmentValues());
    await syncNow();
  });

  expect(
    screen.getByText(/The server refused: New shipment to Herat/),
  ).toBeOnTheScreen();
});

test('a waiting change opens its shipment', async () => {
  const shipment = buildShipment();
  const { network } = await renderApp({ shipments: [shipment] });
  act(() => network.setConnected(false));
  await act(() => addNote(shipment.id, 'Fragile'));
  await openRoute('Sync');

  await pressControl(new RegExp(shipment.code));

  expect(
    await screen.findByRole('heading', { name: shipment.code }),
  ).toBeOnTheScreen();
});
