import { screen } from '@testing-library/react-native';
import { buildPayment, buildShipment } from '../../../test/factories';
import { openRoute, pressControl, renderApp } from '../../../test/renderApp';
import { endTestSession } from '../../../test/session';

afterEach(endTestSession);

async function openPayments(paymentFields) {
  const shipment = buildShipment();
  const payments = paymentFields.map(fields =>
    buildPayment({ shipmentId: shipment.id, ...fields }),
  );
  await renderApp({ shipments: [{ ...shipment, payments }] });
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

test('an older range loads every page on request to show its totals', async () => {
  const { api } = await renderApp();
  const buildPage = (length, nextCursor) => ({
    items: Array.from({ length }, () =>
      buildPayment({ amount: 10, shipmentCode: 'KBL-000001' }),
    ),
    nextCursor,
  });
  api.stub('GET /payments', ({ params }) =>
    params.cursor ? buildPage(40, null) : buildPage(50, 'second'),
  );
  await openRoute('Payments');
  await pressControl('Custom');
  await pressControl('Previous month');
  await pressControl('Previous month');
  await pressControl(/^1 /);
  await pressControl('Apply');

  await pressControl('Load all to see the totals');

  expect(await screen.findByText('Shipping 0 + items 900')).toBeOnTheScreen();
});
