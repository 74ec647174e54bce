import { act, screen } from '@testing-library/react-native';
import {
  HERAT,
  SUPERVISOR,
  buildIncomingShipment,
  buildPayment,
} from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { endTestSession } from '../../../test/session';
import { showSheet } from '../../store/overlayStore';
import PaymentSheet from './PaymentSheet';

afterEach(endTestSession);

async function openSheet({
  status = 'arrived',
  paymentFields,
  ...options
} = {}) {
  const payments = [buildPayment(paymentFields)];
  const shipment = buildIncomingShipment({ status, itemValue: 100, payments });
  const session = await renderApp({ shipments: [shipment], ...options });
  act(() => {
    showSheet(PaymentSheet, { payment: shipment.payments[0] });
  });
  return session;
}

function expectVoidDisabled(reason) {
  expect(screen.getByRole('button', { name: 'Void payment' })).toBeDisabled();
  expect(screen.getByText(reason)).toBeOnTheScreen();
}

test('voiding says that it needs a connection', async () => {
  const { network } = await openSheet();

  act(() => network.setConnected(false));

  expectVoidDisabled(/needs an internet connection/);
});

test("the receiver's payment of a delivered shipment cannot be voided", async () => {
  await openSheet({ status: 'delivered' });

  expectVoidDisabled(/delivered shipment cannot be voided/);
});

test("another branch's payment cannot be voided", async () => {
  await openSheet({ paymentFields: { branchId: HERAT.id } });

  expectVoidDisabled(/Only the branch that collected/);
});

test('a supervisor is not offered voiding', async () => {
  await openSheet({ user: SUPERVISOR });

  expect(screen.getByText('Item payment')).toBeOnTheScreen();
  expect(screen.queryByText('Void payment')).toBeNull();
});
