import { screen } from '@testing-library/react-native';
import moment from 'moment';
import { buildPayment, buildShipment } from '../../../test/factories';
import { openRoute, pressControl, renderApp } from '../../../test/renderApp';
import { endTestSession } from '../../../test/session';
import { getToday } from '../../store/syncStore';

afterEach(endTestSession);

async function openPayments(paymentFields) {
  const payments = paymentFields.map(buildPayment);
  await renderApp({ shipments: [buildShipment({ payments })] });
  await openRoute('Payments');
}

test('a voided payment is listed but not counted', async () => {
  await openPayments([
    { kind: 'shipping', amount: 200 },
    { kind: 'item', amount: 700, state: 'voided' },
  ]);

  expect(screen.getByText('Voided')).toBeOnTheScreen();
  expect(screen.getByText('Shipping 200 + items 0')).toBeOnTheScreen();
});

test('the totals follow the method filter', async () => {
  await openPayments([
    { amount: 200, method: 'cash' },
    { amount: 700, method: 'online' },
  ]);

  await pressControl('Online');

  expect(screen.getByText('Shipping 0 + items 700')).toBeOnTheScreen();
});

test('a filter with no match can be cleared', async () => {
  await openPayments([{ kind: 'item', amount: 200 }]);
  await pressControl('Shipping');

  await pressControl('Clear filters');

  expect(screen.getByText('+200')).toBeOnTheScreen();
});

test("an older range adds the server's subtotals to the cached payments", async () => {
  const shipment = buildShipment({ payments: [buildPayment({ amount: 200 })] });
  const [payment] = shipment.payments;
  const { api } = await renderApp({ shipments: [shipment] });
  api.stub('GET /payments', {
    items: [{ ...payment, shipmentCode: shipment.code }],
    nextCursor: null,
  });
  api.stub('GET /payments/subtotals', {
    items: [{ kind: 'item', method: 'cash', state: 'recorded', amount: 700 }],
  });
  await openRoute('Payments');
  await pressControl('Custom');
  await pressControl('Previous month');
  await pressControl('Previous month');
  await pressControl(/^1 /);
  await pressControl('Next month');
  await pressControl('Next month');
  await pressControl(moment(getToday()).format('D MMM YYYY'));

  await pressControl('Apply');

  expect(await screen.findByText('Shipping 0 + items 900')).toBeOnTheScreen();
});

test('a list that has payments leads to the scanner to collect another', async () => {
  await openPayments([{ amount: 200 }]);

  await pressControl('Scan to collect');

  expect(await screen.findByTestId('scanner')).toBeOnTheScreen();
});
