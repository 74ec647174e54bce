import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  DRIVER,
  buildIncomingShipment,
  buildShipment,
  buildShipments,
} from '../../../test/factories';
import { openRoute, pressControl, renderApp } from '../../../test/renderApp';
import { endTestSession } from '../../../test/session';
import { getShipment } from '../../store/shipments';

afterEach(endTestSession);

const buildDelivery = overrides =>
  buildIncomingShipment({ status: 'out_for_delivery', ...overrides });

const listStatuses = shipments =>
  shipments.map(({ id }) => getShipment(id).status);

async function selectAll(shipments, options) {
  const session = await renderApp({ shipments, ...options });
  await openRoute('Shipments');
  fireEvent(screen.getAllByText(/^[A-Z]{3}-\d{6}$/)[0], 'longPress');
  await pressControl('Select all');
  return session;
}

async function chooseStatus(label) {
  await pressControl('Change status');
  await pressControl(new RegExp(`^${label}`));
}

describe('selection', () => {
  test('the back button ends the selection and keeps the screen', async () => {
    const { services } = await selectAll(buildShipments(2));
    const [, handleBack] = services.backHandler.addEventListener.mock.lastCall;

    act(() => expect(handleBack()).toBe(true));

    expect(
      screen.getByRole('heading', { name: 'Shipments' }),
    ).toBeOnTheScreen();
  });

  async function startEmptySelection() {
    await renderApp({ shipments: buildShipments(2) });
    await openRoute('Shipments');
    await pressControl('Select shipments');
  }

  test('the header button starts a selection with nothing selected', async () => {
    await startEmptySelection();

    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(2);
  });

  test('an empty selection cannot change status', async () => {
    await startEmptySelection();

    expect(
      screen.getByRole('button', { name: 'Change status' }),
    ).toBeDisabled();
  });

  test('Select all stops at 500 and says so', async () => {
    await selectAll(buildShipments(501));

    expect(screen.getByText('500 selected')).toBeOnTheScreen();
    expect(screen.getByText(/The newest 500 are selected/)).toBeOnTheScreen();
  });
});

describe('bulk status', () => {
  test('offers each allowed next status with its count', async () => {
    await selectAll([buildShipment(), buildShipment({ status: 'waiting' })]);

    await pressControl('Change status');

    const options = screen.getAllByRole('button', { name: /shipments/ });
    expect(options).toHaveLength(3);
    expect(options[0]).toHaveTextContent(/^Waiting1 of 2/);
    expect(options[1]).toHaveTextContent(/^In Transit1 of 2/);
    expect(options[2]).toHaveTextContent('Cancelled2 shipments');
  });

  test('says so when no status applies', async () => {
    await selectAll([buildShipment({ status: 'in_transit' })]);

    await pressControl('Change status');

    expect(screen.getByText('No status to change to')).toBeOnTheScreen();
  });

  test('refuses more than 50 offline and says why', async () => {
    const shipments = buildShipments(51);
    const { network } = await selectAll(shipments);
    act(() => network.setConnected(false));

    await chooseStatus('Waiting');

    expect(screen.getByText(/^Offline.*up to 50 shipments/)).toBeOnTheScreen();
    expect(listStatuses(shipments)).not.toContain('waiting');
  });

  test('queues 50 offline', async () => {
    const shipments = buildShipments(50);
    const { network } = await selectAll(shipments);
    act(() => network.setConnected(false));

    await chooseStatus('Waiting');

    expect(
      await screen.findByText('50 shipments are now Waiting'),
    ).toBeOnTheScreen();
  });

  test('Cancelled needs a note', async () => {
    const shipments = buildShipments(2);
    await selectAll(shipments);
    await chooseStatus('Cancelled');

    await pressControl('Cancel shipments');

    expect(screen.getByText('This is required')).toBeOnTheScreen();
    expect(listStatuses(shipments)).toEqual(['pending', 'pending']);
  });

  test('Returned takes a common reason', async () => {
    const { api } = await selectAll([buildDelivery(), buildDelivery()]);
    await chooseStatus('Returned');

    await pressControl('Receiver refused');
    await pressControl('Start returns');

    await waitFor(() =>
      expect(api.listRequests('POST /shipments/bulk-status')).toMatchObject([
        { body: { to: 'returned', note: 'Receiver refused' } },
      ]),
    );
  });

  test('declining the confirmation of Delivered keeps statuses and selection', async () => {
    const shipments = [buildDelivery(), buildDelivery()];
    await selectAll(shipments);
    await chooseStatus('Delivered');

    await pressControl('Not now');

    expect(listStatuses(shipments)).not.toContain('delivered');
    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  test('Delivered skips a shipment with money due and names the reason', async () => {
    const unpaid = buildDelivery({ itemValue: 500 });
    await selectAll([buildDelivery(), unpaid]);
    await chooseStatus('Delivered');

    await pressControl('Mark as Delivered');

    expect(await screen.findByText('1 changed, 1 skipped')).toBeOnTheScreen();
    expect(screen.getByText(unpaid.code)).toBeOnTheScreen();
    expect(
      screen.getByText('The receiver has not paid in full.'),
    ).toBeOnTheScreen();
  });

  test('Assigned does not offer an inactive driver', async () => {
    await selectAll([buildIncomingShipment()], {
      users: [{ ...DRIVER, active: false }],
    });

    await chooseStatus('Assigned');

    expect(
      screen.getByText('This branch has no active driver'),
    ).toBeOnTheScreen();
  });
});
