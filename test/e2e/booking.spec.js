import bookShipment from '../support/bookShipment';
import fillShipmentForm from '../support/fillShipmentForm';
import { expect, test } from '../support/fixtures';

const TEMP_CODE = /^TMP-\w{10}$/;

async function getNewestShipment(company) {
  return (await company.send('kabul.manager', 'GET /shipments')).items[0];
}

test('acceptance 1: a new shipment is Pending with a QR code, and the dashboard counts it', async ({
  openPhone,
}) => {
  const phone = await openPhone('jalalabad.manager');

  await bookShipment(phone);

  await expect(phone.getControl('JAA-000001', 'heading')).toBeVisible();
  await expect(phone.getText('Pending', { exact: true })).toBeVisible();
  await expect(phone.getControl('QR code', 'img')).toBeVisible();
  await phone.goBack();
  await expect(phone.getControl('1 Pending')).toBeVisible();
});

test('acceptance 4: the weight of a Delivered shipment is locked', async ({
  company,
  openPhone,
}) => {
  const shipment = await company.createShipment({ status: 'delivered' });
  const phone = await openPhone('kabul.manager');

  await phone.openEditForm(shipment.code);

  await expect(phone.getField('Weight')).not.toBeEditable();
  await expect(
    phone.getText('edited only while Pending or Waiting'),
  ).toBeVisible();
  await expect(phone.getControl('Save')).toBeHidden();
});

test('acceptance 9: a shipment booked offline waits to sync, then gets a server code', async ({
  openPhone,
}) => {
  const phone = await openPhone('kabul.manager');
  await phone.setAirplaneMode(true);

  await bookShipment(phone);
  const badge = phone.getText('Waiting to sync', { exact: true });
  await expect(badge).toBeVisible();
  await expect(phone.getControl(TEMP_CODE, 'heading')).toBeVisible();

  await phone.setAirplaneMode(false);
  await expect(phone.getControl('KBL-000001', 'heading')).toBeVisible();
  await expect(badge).toBeHidden();
});

test('a temporary code scans at the destination after the sync', async ({
  openPhone,
}) => {
  const origin = await openPhone('kabul.manager');
  await origin.setAirplaneMode(true);
  await bookShipment(origin);
  const tempCode = await origin.getControl(TEMP_CODE, 'heading').textContent();
  await origin.setAirplaneMode(false);
  await expect(origin.getControl('KBL-000001', 'heading')).toBeVisible();
  const destination = await openPhone('herat.manager');

  await destination.openShipment(tempCode);

  await expect(destination.getControl('KBL-000001', 'heading')).toBeVisible();
});

test('a shipment between known customers takes at most 10 taps', async ({
  company,
  openPhone,
}) => {
  await company.createShipment({ receiverCity: 'Injil' });
  const phone = await openPhone('kabul.manager');
  const { keyboard } = phone.page;
  phone.tapCount = 0;

  await phone.tap('New shipment');
  await expect(phone.getField("Sender's phone")).toBeFocused();
  await keyboard.type('0798');
  await phone.tap(/Karim Noori.*Use/);
  await phone.tap(/Zahra Ahmadi.*Use/);
  await expect(phone.getField('Weight')).toBeFocused();
  await keyboard.type('7');
  await phone.tap('Phone parts');
  await expect(phone.getField('Shipping charge')).toBeFocused();
  await keyboard.type('350');
  await phone.tap('Save');

  await expect(phone.getControl('KBL-000002', 'heading')).toBeVisible();
  expect(phone.tapCount).toBeLessThanOrEqual(10);
  expect(await getNewestShipment(company)).toMatchObject({
    senderPhone: '+93798765432',
    receiverPhone: '+93701234567',
    receiverCity: 'Injil',
    destBranchId: (await company.getUser('herat.manager')).branchId,
    description: 'Phone parts',
    weightKg: 7,
    shippingCharge: 350,
  });
});

test('the next shipment from a sender starts at the receiver', async ({
  openPhone,
}) => {
  const phone = await openPhone('kabul.manager');
  await bookShipment(phone);

  await phone.tap('New shipment from this sender');

  await expect(phone.getControl(/Karim Noori 079 876 5432/)).toBeVisible();
  await expect(phone.getField("Receiver's phone")).toBeFocused();
});

test("the sender's shipping is collected right after booking", async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone('kabul.manager');
  await bookShipment(phone);

  await phone.tap('Collect 250 AFN from the sender');
  await phone.tap('Collect 250 AFN');

  await expect
    .poll(() => company.getWallet('kabul.manager'))
    .toMatchObject({ balance: 250 });
});

test('a failed save scrolls back to the first error', async ({ openPhone }) => {
  const phone = await openPhone('kabul.manager');
  await phone.tap('New shipment');
  await fillShipmentForm(phone, { senderPhone: '0798' });
  await phone.fill('Note (optional)', 'Fragile');

  await phone.tap('Save');

  await expect(phone.getText('Enter a full phone number')).toBeInViewport();
});

test('an edit reaches the server', async ({ company, openPhone }) => {
  const shipment = await company.createShipment();
  const phone = await openPhone('kabul.manager');
  await phone.openEditForm(shipment.code);

  await phone.fill('Weight', '۳٫۵');
  await phone.tap('Save');

  await expect
    .poll(() => getNewestShipment(company))
    .toMatchObject({ weightKg: 3.5 });
});

test("the keyboard's Next key moves to the following field", async ({
  openPhone,
}) => {
  const phone = await openPhone('kabul.manager');
  await phone.tap('New shipment');

  await phone.getField("Sender's city").press('Enter');

  await expect(phone.getField("Receiver's phone")).toBeFocused();
});
