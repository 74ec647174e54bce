import { act, screen, waitFor } from '@testing-library/react-native';
import { buildIncomingShipment, buildPayment } from '../../../test/factories';
import { enterText, pressControl, renderApp } from '../../../test/renderApp';
import { endTestSession } from '../../../test/session';
import { syncNow } from '../../store/syncStore';
import { openCollectSheet } from './CollectSheet';

afterEach(endTestSession);

async function openSheet(overrides, options) {
  const shipment = buildIncomingShipment({
    status: 'out_for_delivery',
    itemValue: 950,
    shippingCharge: 250,
    payer: 'receiver',
    ...overrides,
  });
  const { api } = await renderApp({ shipments: [shipment] });
  act(() => {
    openCollectSheet(shipment.id, options);
  });
  return { api, id: shipment.id };
}

function waitForServerPayments({ api, id }, payments) {
  return waitFor(() =>
    expect(api.get('shipments', id).payments).toMatchObject(payments),
  );
}

test('a part payment settles shipping before the item', async () => {
  const session = await openSheet();

  await enterText('Amount', '۳۰۰');
  await pressControl('Collect 300 AFN');

  await waitForServerPayments(session, [
    { kind: 'item', amount: 50 },
    { kind: 'shipping', amount: 250 },
  ]);
});

test('choosing a kind collects only that kind', async () => {
  const session = await openSheet();

  await pressControl('Item', 'radio');
  await pressControl('Collect 950 AFN');

  await waitForServerPayments(session, [{ kind: 'item', amount: 950 }]);
});

test("the receiver is not asked for the sender's shipping", async () => {
  await openSheet({ payer: 'sender' }, { side: 'receiver' });

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('950');
});

test('the amount is prefilled without separators, so that it can be edited', async () => {
  await openSheet();

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1200');
});

test('an amount above what is due is refused with the limit', async () => {
  await openSheet();

  await enterText('Amount', '1201');
  await pressControl('Collect');

  expect(await screen.findByText('Enter at most 1,200')).toBeOnTheScreen();
});

test('an online payment is sent with its reference', async () => {
  const session = await openSheet({ shippingCharge: 0 });

  await pressControl('Online', 'radio');
  await enterText('Reference', ' HP۴۴۱۲ ');
  await pressControl('Collect 950 AFN');

  await waitForServerPayments(session, [
    { method: 'online', reference: 'HP4412' },
  ]);
});

test('a partial amount unchecks and disables Also mark as Delivered', async () => {
  await openSheet();
  await pressControl('Also mark as Delivered', 'checkbox');

  await enterText('Amount', '300');

  expect(screen.getByRole('checkbox', { checked: false })).toBeDisabled();
});

test('delivery is not offered before the shipment is out for delivery', async () => {
  await openSheet({ status: 'in_transit' });

  expect(screen.getByText('Collect payment')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

describe('when another phone collects while the sheet is open', () => {
  async function openSheetAndSyncPayment(amount) {
    const { api, id } = await openSheet({
      status: 'arrived',
      shippingCharge: 0,
      payer: 'sender',
    });
    api.update('shipments', id, {
      payments: [buildPayment({ shipmentId: id, kind: 'item', amount })],
    });
    await act(syncNow);
  }

  test('it continues with the remainder', async () => {
    await openSheetAndSyncPayment(900);

    await pressControl('Collect the rest');

    expect(await screen.findByText('Collect 50 AFN')).toBeOnTheScreen();
  });

  test('it offers nothing to collect once all is paid', async () => {
    await openSheetAndSyncPayment(950);

    expect(await screen.findByText('Nothing is due.')).toBeOnTheScreen();
    expect(screen.queryByText('Collect 950 AFN')).toBeNull();
  });
});
