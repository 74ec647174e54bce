import { screen, waitFor } from '@testing-library/react-native';
import {
  DRIVER,
  MANAGER,
  buildIncomingShipment,
  buildPayment,
  buildShipment,
  buildUser,
} from '../../../test/factories';
import { enterText, pressControl } from '../../../test/renderApp';
import renderShipmentDetail from '../../../test/renderShipmentDetail';
import { endTestSession } from '../../../test/session';
import { i18n } from '../../i18n';

afterEach(endTestSession);

const buildAssignedShipment = () =>
  buildIncomingShipment({
    status: 'assigned',
    assigneeId: DRIVER.id,
    assigneeName: DRIVER.name,
  });

async function runMenuAction(name) {
  await pressControl('More actions');
  await pressControl(name);
}

function waitForServerFields(api, { id }, fields) {
  return waitFor(() => expect(api.get('shipments', id)).toMatchObject(fields));
}

test('a cancelled shipment with a payment shows the refund', async () => {
  await renderShipmentDetail(
    buildShipment({
      status: 'cancelled',
      payments: [buildPayment({ kind: 'shipping', amount: 150 })],
    }),
  );

  expect(screen.getByText('Refund due')).toBeOnTheScreen();
  expect(screen.getByText('150')).toBeOnTheScreen();
});

test('a call from the Pashto screen opens a URL without bidi marks', async () => {
  const { services } = await renderShipmentDetail(buildShipment(), {
    user: { ...MANAGER, language: 'ps' },
    preferences: { language: 'ps' },
  });

  await pressControl(i18n.t('common.call', { name: 'Zahra Noori', lng: 'ps' }));

  expect(services.links.open).toHaveBeenCalledWith('tel:+93799876543');
});

test('a note appears on the timeline', async () => {
  await renderShipmentDetail(buildShipment());

  await runMenuAction('Add a note');
  await enterText('Note', 'Corner dented');
  await pressControl('Save');

  expect(await screen.findByText('Corner dented')).toBeOnTheScreen();
});

test('Change driver gives the shipment to another driver', async () => {
  const shipment = buildAssignedShipment();
  const otherDriver = buildUser({ name: 'Nasir Tokhi', role: 'driver' });
  const { api } = await renderShipmentDetail(shipment, {
    users: [MANAGER, DRIVER, otherDriver],
  });

  await runMenuAction('Change driver');
  await pressControl(/Nasir Tokhi/);

  await waitForServerFields(api, shipment, { assigneeId: otherDriver.id });
});

test('Unassign returns the shipment to Arrived', async () => {
  const shipment = buildAssignedShipment();
  const { api } = await renderShipmentDetail(shipment);

  await runMenuAction('Unassign');

  await waitForServerFields(api, shipment, { status: 'arrived' });
});

test('the destination is told that only the origin cancels', async () => {
  await renderShipmentDetail(buildIncomingShipment({ status: 'pending' }));

  await pressControl('More actions');

  expect(
    screen.getByRole('button', {
      name: 'Herat branch sends this shipment',
    }),
  ).toBeDisabled();
});

test('an online payment at the counter needs a reference', async () => {
  await renderShipmentDetail(buildIncomingShipment({ itemValue: 500 }));
  await pressControl('Counter pickup');

  await pressControl('Online', 'radio');
  await pressControl('Collect 500 AFN and deliver');

  expect(screen.getByText('This is required')).toBeOnTheScreen();
});

describe('dispatch without a batch', () => {
  async function requestDispatch() {
    const shipment = buildShipment({
      status: 'waiting',
      payer: 'sender',
      shippingCharge: 200,
    });
    const { api } = await renderShipmentDetail(shipment);
    await pressControl('Change status');
    await pressControl(/^In Transit/);
    return () => api.get('shipments', shipment.id).status;
  }

  test("warns about the sender's unpaid shipping", async () => {
    await requestDispatch();

    expect(
      await screen.findByText(/has not paid shipping on 1 shipment: 200 AFN/),
    ).toBeOnTheScreen();
  });

  test('is sent once it is confirmed', async () => {
    const getServerStatus = await requestDispatch();

    await pressControl('Dispatch');

    await waitFor(() => expect(getServerStatus()).toBe('in_transit'));
  });
});

test("the footer of a returned shipment takes its return's next step", async () => {
  const shipment = buildIncomingShipment({
    status: 'returned',
    returnRecord: { id: 'return-1', reason: 'Refused', state: 'requested' },
  });
  const { api } = await renderShipmentDetail(shipment);

  await pressControl('Send back');
  await pressControl('Send back');

  await waitForServerFields(api, shipment, {
    returnRecord: { state: 'in_transit_back' },
  });
});
