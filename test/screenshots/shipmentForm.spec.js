import captureScreen from '../support/captureScreen';
import fillShipmentForm from '../support/fillShipmentForm';
import { expect, test } from '../support/fixtures';

test.use({ hasDemoHistory: false });

test('new shipment', async ({ company, openPhone }) => {
  await company.createShipment({ senderName: 'Arghandab Mobile Shop' });
  await company.createShipment({
    senderName: 'Arghandab Mobile Shop',
    receiverName: 'نجیب‌الله رحیمی',
    receiverPhone: '+93772345678',
    description: 'Chargers and cables',
  });
  const phone = await openPhone('kabul.manager');
  const { t } = phone;
  await phone.tap(t('shipments.newShipment'));
  await captureScreen(phone, 'shipment-form');

  await phone.fill(t('shipmentForm.fields.senderPhone'), '079');
  await captureScreen(phone, 'shipment-form-suggestion');
  await phone.tap(/Arghandab/);
  await captureScreen(phone, 'shipment-form-known-sender');

  await phone.tap(/Zahra/);
  await phone.fill(t('shipmentForm.fields.weightKg'), '4.5');
  await phone.fill(t('shipmentForm.fields.shippingCharge'), '250');
  await phone.fill(t('shipmentForm.fields.itemValue'), '1500');
  await captureScreen(phone, 'shipment-form-charges');

  await phone.tap('Phone parts');
  await phone.tap(t('common.save'));
  await expect(phone.getControl(/KBL-000003/, 'heading')).toBeVisible();
  await captureScreen(phone, 'shipment-booked');
});

test('errors', async ({ openPhone }) => {
  const phone = await openPhone('kabul.manager');
  await phone.tap(phone.t('shipments.newShipment'));
  await phone.tap(phone.t('common.save'));
  await captureScreen(phone, 'shipment-form-errors');
});

test('offline', async ({ openPhone }) => {
  const phone = await openPhone('kabul.manager');
  await phone.setAirplaneMode(true);
  await phone.tap(phone.t('shipments.newShipment'));
  await fillShipmentForm(phone);
  await phone.tap(phone.t('common.save'));
  await captureScreen(phone, 'shipment-booked-offline');
});

test('refused by the server', async ({ openPhone }) => {
  const phone = await openPhone('kabul.manager');
  const { t } = phone;
  await phone.page.route('**/shipments', route =>
    route.fulfill({
      status: 422,
      json: {
        code: 'validation_failed',
        fields: { senderPhone: { code: 'invalid_phone' } },
      },
    }),
  );
  await phone.tap(t('shipments.newShipment'));
  await fillShipmentForm(phone);
  await phone.tap(t('common.save'));
  await expect(phone.getText(t('common.notSaved'))).toBeVisible();
  await captureScreen(phone, 'shipment-refused');

  await phone.tap(t('common.correct'));
  await captureScreen(phone, 'shipment-form-refused');
});

test('locked', async ({ company, openPhone }) => {
  const shipment = await company.createShipment({ status: 'delivered' });
  const phone = await openPhone('kabul.manager');
  await phone.openEditForm(shipment.code);
  await captureScreen(phone, 'shipment-form-locked');
});

test('locked charges', async ({ company, openPhone }) => {
  const shipment = await company.createShipment();
  await company.createPayment('kabul.manager', shipment, {
    kind: 'shipping',
    amount: 200,
  });
  const phone = await openPhone('kabul.manager');
  await phone.openEditForm(shipment.code);
  await phone
    .getField(phone.t('shipmentForm.fields.notes'))
    .scrollIntoViewIfNeeded();
  await captureScreen(phone, 'shipment-form-charges-locked');
});

test('long name', async ({ company, openPhone }) => {
  await company.createShipment({
    senderName: 'Haji Abdul Rahman Mohammadzai and Brothers Trading Company',
  });
  const phone = await openPhone('kabul.manager');
  const { t } = phone;
  await phone.tap(t('shipments.newShipment'));
  await phone.fill(t('shipmentForm.fields.senderPhone'), '079');
  await captureScreen(phone, 'shipment-form-long-suggestion');

  await phone.tap(/Haji/);
  await captureScreen(phone, 'shipment-form-long-sender');

  await phone.tap(t('common.close'));
  await captureScreen(phone, 'shipment-form-discard');
});
