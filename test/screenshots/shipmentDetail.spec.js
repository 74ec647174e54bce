import captureScreen from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test.use({ hasDemoHistory: false });

const CASH_ON_DELIVERY = {
  itemValue: 1500,
  shippingCharge: 250,
  payer: 'receiver',
};

async function openTab(phone, name) {
  await phone.tap(phone.t(`shipmentDetail.tabs.${name}`), 'tab');
  await phone.page.mouse.wheel(0, 2000);
}

test('out for delivery', async ({ company, openPhone }) => {
  const shipment = await company.createShipment({
    ...CASH_ON_DELIVERY,
    status: 'out_for_delivery',
  });
  await company.createPayment('herat.manager', shipment, {
    kind: 'item',
    amount: 550,
  });
  const phone = await openPhone('herat.manager');
  const { t } = phone;
  await phone.openShipment(shipment.code);
  await captureScreen(phone, 'shipment');

  await phone.tap(t('bulk.changeStatus'));
  await captureScreen(phone, 'shipment-change-status');
  await phone.callDevice('pressBack');

  await phone.tap(t('common.more'));
  await captureScreen(phone, 'shipment-actions');
  await phone.tap(t('shipmentDetail.actions.failedAttempt'));
  await phone.tap(t('assignments.reasons.absent'));
  await captureScreen(phone, 'shipment-failed-attempt');
  await phone.tap(t('assignments.recordAttempt'));

  for (const tab of ['timeline', 'payments', 'details']) {
    await openTab(phone, tab);
    await captureScreen(phone, `shipment-${tab}`);
  }
});

test('at the counter', async ({ company, openPhone }) => {
  const shipment = await company.createShipment({
    ...CASH_ON_DELIVERY,
    status: 'arrived',
  });
  const phone = await openPhone('herat.manager');
  const { t } = phone;
  await phone.openShipment(shipment.code);
  await captureScreen(phone, 'shipment-arrived');

  await phone.tap(new RegExp(t('pickup.tellReceiver')));
  await phone.tap('دری', 'radio');
  await captureScreen(phone, 'tell-receiver');
  await phone.callDevice('pressBack');

  await phone.setAirplaneMode(true);
  await phone.tap(t('pickup.start'));
  await captureScreen(phone, 'counter-pickup');
  await phone.tap(t('pickup.collectAndDeliver', { amount: 1750 }));
  await captureScreen(phone, 'shipment-delivered-offline');
});

test('long text, in the dark theme, at the origin', async ({
  company,
  openPhone,
}) => {
  const shipment = await company.createShipment({
    status: 'arrived',
    destination: 'mazar',
    senderName: 'Haji Abdul Rahman Mohammadzai and Brothers Trading Company',
    receiverName: 'حاجی محمد نعیم خان احمدزی و برادران، شرکت تجارتی',
    description: 'Solar panels, batteries, inverters and mounting rails',
    notes: 'Glass inside. Keep upright and call before delivery.',
    pieces: 120,
    weightKg: 12500.5,
    itemValue: 12500000,
    shippingCharge: 185000,
  });
  const phone = await openPhone('kabul.manager');
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.openShipment(shipment.code);
  await captureScreen(phone, 'shipment-long-text');

  await phone.tap(phone.t('bulk.changeStatus'));
  await captureScreen(phone, 'shipment-status-unavailable');
});

test('returned, with a refund due', async ({ company, openPhone }) => {
  const shipment = await company.createShipment({
    ...CASH_ON_DELIVERY,
    status: 'arrived',
  });
  await company.createPayment('herat.manager', shipment, {
    kind: 'item',
    amount: 550,
  });
  await company.send('herat.manager', `POST /shipments/${shipment.id}/status`, {
    to: 'returned',
    version: shipment.version,
    note: 'Wrong model',
  });
  const phone = await openPhone('herat.manager');
  await phone.openShipment(shipment.code);
  await captureScreen(phone, 'shipment-returned');
});

test('missing from its batch', async ({ company, openPhone }) => {
  const [received, missing] = await company.createShipments(2);
  const batch = await company.createBatch([received, missing], {
    state: 'dispatched',
  });
  await company.send('herat.manager', `POST /batches/${batch.id}/receive`, {
    shipmentIds: [received.id],
  });
  const phone = await openPhone('herat.manager');
  await phone.openShipment(missing.code);
  await captureScreen(phone, 'shipment-missing');
});

test('outside the cache', async ({ company, openPhone }) => {
  const shipment = await company.createShipment({
    origin: 'herat',
    destination: 'mazar',
  });
  const phone = await openPhone('kabul.manager');
  const { page, t } = phone;
  // The list offers a shipment that the server then does not return to this branch.
  await page.route('**/shipments?*', route =>
    route.fulfill({ json: { items: [shipment], nextCursor: null } }),
  );
  const heldRequest = new Promise(resolve => {
    page.route(`**/shipments/${shipment.id}`, resolve, { times: 1 });
  });
  await phone.openRoute('Shipments');
  await phone.screen.getByRole('searchbox').fill(shipment.code);
  await phone.tap(phone.getRow(shipment.receiverName));
  const request = await heldRequest;
  await captureScreen(phone, 'shipment-loading');

  await request.abort();
  await expect(phone.getControl(t('common.retry'))).toBeVisible();
  await captureScreen(phone, 'shipment-no-connection');

  await phone.tap(t('common.retry'));
  await expect(phone.getText(t('common.shipmentNotFound'))).toBeVisible();
  await captureScreen(phone, 'shipment-not-found');
});

test('waiting, then cancelled', async ({ company, openPhone }) => {
  const shipment = await company.createShipment({ status: 'waiting' });
  const phone = await openPhone('kabul.supervisor');
  const { t } = phone;
  await phone.openShipment(shipment.code);
  await phone.tap(t('bulk.changeStatus'));
  await phone.tap(t('status.in_transit'));
  await captureScreen(phone, 'shipment-dispatch');
  await phone.tap(t('common.notNow'));

  await phone.tap(t('common.more'));
  await phone.tap(t('shipmentDetail.actions.addNote'));
  await captureScreen(phone, 'shipment-note');
  await phone.callDevice('pressBack');

  await phone.tap(t('common.more'));
  await phone.tap(t('shipmentDetail.actions.cancel'));
  await phone.tap(t('bulk.reasons.senderRequest'));
  await phone.tap(t('bulk.cancelled.confirm', { count: 1 }));
  await captureScreen(phone, 'shipment-cancelled');
});
