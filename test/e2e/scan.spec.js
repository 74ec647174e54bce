import decodeQrCode from '../support/decodeQrCode';
import { expect, test } from '../support/fixtures';

test('acceptance 2: scanning the QR code of a Pending shipment opens its detail', async ({
  company,
  openPhone,
}) => {
  const { code } = await company.createShipment();
  await company.createShipment();
  const phone = await openPhone('kabul.manager', 'Shipments');
  await phone.tap(phone.getRow(code));
  const qrImage = await phone.getControl('QR code', 'img').screenshot();
  await phone.goBack();

  await phone.tap('Scan');
  await phone.scan(decodeQrCode(qrImage));

  await expect(phone.getControl(code, 'heading')).toBeVisible();
  await expect(phone.getText('Pending').first()).toBeVisible();
});

test('the label of a shipment between other branches is not found', async ({
  company,
  openPhone,
}) => {
  const { code } = await company.createShipment();
  const phone = await openPhone('jalalabad.manager');
  await phone.tap('Scan');

  await phone.scan(code);

  await expect(phone.getText('Shipment not found')).toBeVisible();
  await expect(phone.getText('to or from your branch')).toBeVisible();
});

test('a cached shipment scans in airplane mode', async ({
  company,
  openPhone,
}) => {
  const { code } = await company.createShipment();
  const phone = await openPhone('kabul.manager');
  await phone.setAirplaneMode(true);
  await phone.tap('Scan');

  await phone.scan(code);

  await expect(phone.getControl(code, 'heading')).toBeVisible();
});

test('with the camera denied, a code typed in Persian digits opens the detail', async ({
  company,
  openPhone,
}) => {
  await company.createShipment();
  const phone = await openPhone('kabul.manager');
  await phone.callDevice('setPermission', 'camera', 'denied');
  await phone.tap('Scan');

  await phone.tap('Enter code');
  await phone.fill('Tracking code', 'kbl ۰۰۰ ۰۰۱');
  await phone.tap('Find shipment');

  await expect(phone.getControl('KBL-000001', 'heading')).toBeVisible();
});
