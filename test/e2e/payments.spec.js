import { expect, test } from '../support/fixtures';
import { collectShipping, createDelivery } from '../support/money';
import selectLongRange from '../support/selectLongRange';

/** Opens a shipment that is out for delivery, on which the receiver owes 500. */
async function openDelivery(company, openPhone) {
  const shipment = await createDelivery(company);
  const phone = await openPhone('kabul.manager');
  await phone.openShipment(shipment.code);
  return { phone, shipment };
}

test('acceptance 6: Delivered is blocked until the receiver has paid in full', async ({
  company,
  openPhone,
}) => {
  const { phone, shipment } = await openDelivery(company, openPhone);

  await phone.tap('Collect 500');
  await phone.fill('Amount', '300');
  await phone.tap('Collect 300 AFN');
  await phone.tap('Change status');
  await phone.tapInSheet(/^Delivered/);
  await expect(phone.getText('The receiver still owes 200 AFN')).toBeVisible();
  await expect
    .poll(() => company.getWallet('kabul.manager'))
    .toMatchObject({ balance: 300 });
  expect((await company.getShipment(shipment)).status).toBe('out_for_delivery');

  await phone.tap('Collect payment');
  await phone.tap('Collect 200 AFN');
  await phone.tap('Mark as Delivered');

  await expect
    .poll(() => company.getShipment(shipment))
    .toMatchObject({ status: 'delivered' });
  await phone.goBack();
  await phone.tap('Close');
  await phone.openRoute('Wallet');
  await expect(phone.getText('500 available')).toBeVisible();
});

test('acceptance 7: an online payment needs a reference', async ({
  company,
  openPhone,
}) => {
  const { phone, shipment } = await openDelivery(company, openPhone);

  await phone.tap('Collect 500');
  await phone.tap('Online', 'radio');
  await phone.tap('Collect 500 AFN');

  await expect(phone.sheet.getByRole('alert')).toHaveText('This is required');
  await expect(phone.getField('Reference')).toBeFocused();
  expect((await company.getShipment(shipment)).payments).toEqual([]);
});

test('a payment and delivery made offline reach the server once', async ({
  company,
  openPhone,
}) => {
  const { phone, shipment } = await openDelivery(company, openPhone);
  await phone.setAirplaneMode(true);

  await phone.tap('Collect 500');
  await phone.tap('Also mark as Delivered', 'checkbox');
  await phone.tap('Collect 500 AFN');
  await expect(phone.getText('3 changes waiting to sync')).toBeVisible();
  await phone.restartApp();
  await phone.openRoute('Payments');
  await expect(phone.getText('500 AFN more is waiting to sync')).toBeVisible();

  await phone.setAirplaneMode(false);

  await expect(phone.getText('Shipping 100 + items 400')).toBeVisible();
  await expect(phone.getText('waiting to sync')).toHaveCount(0);
  expect((await company.getShipment(shipment)).status).toBe('delivered');
  expect((await company.getWallet('kabul.manager')).balance).toBe(500);
});

test('voiding the payment of a cancelled shipment settles its refund', async ({
  company,
  openPhone,
}) => {
  const shipment = await collectShipping(company, 200);
  await company.changeStatus(
    'kabul.manager',
    await company.getShipment(shipment),
    'cancelled',
    { note: 'Booked by mistake' },
  );
  const phone = await openPhone('kabul.manager', 'Payments');
  await phone.tap(phone.getRow(shipment.code));
  await phone.tap('Payments', 'tab');
  await expect(phone.getText('Refund due: 200 AFN')).toBeVisible();

  await phone.tap(phone.getRow('Shipping · Cash'));
  await phone.tap('Void payment');
  await phone.tap('Money given back');
  await phone.tap('Void payment');

  await expect(phone.getRow('Voided')).toBeVisible();
  await expect(phone.getText('Refund due')).toHaveCount(0);
  expect((await company.getWallet('kabul.manager')).balance).toBe(0);
});

test('a range older than the cache is read from the server', async ({
  company,
  openPhone,
}) => {
  const shipment = await collectShipping(company, 200);
  const phone = await openPhone('kabul.manager', 'Payments');
  const response = phone.page.waitForResponse('**/payments?*');

  await selectLongRange(phone);

  expect((await response).ok()).toBe(true);
  await expect(phone.getRow(shipment.code)).toBeVisible();
  await expect(phone.getText('Shipping 200 + items 0')).toBeVisible();
});

test('a double tap on Collect opens the sheet and records nothing', async ({
  company,
  openPhone,
}) => {
  const { phone } = await openDelivery(company, openPhone);

  await phone.getControl('Collect 500').dblclick();

  await phone.tap('Online', 'radio');
  await expect(phone.getControl('Collect 500 AFN')).toBeVisible();
  expect((await company.getWallet('kabul.manager')).balance).toBe(0);
});
