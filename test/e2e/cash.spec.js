import { expect, test } from '../support/fixtures';
import { openPairedPhone, waitForPrintouts } from '../support/printouts';

async function collectItemValue(company, username, amount, paymentFields) {
  const shipment = await company.createShipment({
    status: 'out_for_delivery',
    itemValue: amount,
  });
  await company.createPayment(username, shipment, {
    kind: 'item',
    amount,
    ...paymentFields,
  });
  return shipment;
}

function getValueRow(phone, label) {
  return phone.getText(label, { exact: true }).locator('..');
}

test('a driver card lists the payments that the driver holds', async ({
  company,
  openPhone,
}) => {
  const { code } = await collectItemValue(company, 'herat.driver', 1500);
  const phone = await openPhone('herat.manager', 'DriverCash');

  await phone.tap('1 payment');

  await expect(phone.getRow(code)).toContainText('1,500');
});

test('an offline handover reaches the server with expected, counted and difference', async ({
  company,
  openPhone,
}) => {
  await collectItemValue(company, 'herat.driver', 1500);
  await collectItemValue(company, 'herat.driver', 500);
  const phone = await openPhone('herat.manager');
  await phone.setAirplaneMode(true);
  await phone.openRoute('DriverCash');

  await phone.tap('Receive cash');
  await phone.fill('Counted', '۱٬۹۰۰');
  await expect(phone.getText('100 AFN short')).toBeVisible();
  await phone.tap('Record handover');
  await expect(phone.getText('No driver holds cash')).toBeVisible();
  await phone.tap('History', 'radio');
  await expect(phone.getText('Waiting to sync', { exact: true })).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect
    .poll(() => company.listRecords('herat.manager', '/handovers'))
    .toMatchObject([{ expected: 2000, counted: 1900, difference: -100 }]);
});

test.describe('day close', () => {
  test.beforeEach(async ({ company }) => {
    await collectItemValue(company, 'herat.manager', 3000);
    await collectItemValue(company, 'herat.manager', 700, {
      method: 'online',
      reference: 'HP-20431',
    });
    await collectItemValue(company, 'herat.driver', 1500);
    await company.createShipment({ status: 'delivered' });
    await company.createShipment({ origin: 'herat', destination: 'kabul' });
    await company.createExpense('herat.manager', 400);
  });

  test('prints the figures of the day and the count, offline', async ({
    openPhone,
  }) => {
    const phone = await openPairedPhone(openPhone, 'herat.manager');
    await phone.setAirplaneMode(true);
    await phone.openRoute('DayClose');
    await phone.fill('Counted in the drawer', '2650');
    await expect(phone.getText('50 AFN over')).toBeVisible();

    await phone.tap('Print day close');

    const [{ text }] = await waitForPrintouts(phone, 1);
    for (const expectedLine of [
      'Cash at the counter +3,000',
      'Expenses −400',
      'Expected in the drawer 2,600 AFN',
      'Counted in the drawer 2,650 AFN',
      'Difference +50',
      'Online payments 700 AFN',
      'With drivers now 1,500 AFN',
      'Booked 1 Delivered 1',
    ]) {
      expect(text).toContain(expectedLine);
    }
  });

  test('keeps the drawer count after a restart', async ({ openPhone }) => {
    const phone = await openPhone('herat.manager', 'DayClose');
    await phone.fill('Counted in the drawer', '2650');
    await phone.goBack();

    await phone.restartApp();
    await phone.openRoute('DayClose');

    await expect(phone.getField('Counted in the drawer')).toHaveValue('2650');
  });

  test('keeps a separate drawer count for each day', async ({ openPhone }) => {
    const phone = await openPhone('herat.manager', 'DayClose');
    await phone.fill('Counted in the drawer', '2650');
    await phone.tap('Yesterday');
    await phone.fill('Counted in the drawer', '900');

    await phone.tap('Today');

    await expect(phone.getField('Counted in the drawer')).toHaveValue('2650');
  });

  test('leaves today out of yesterday', async ({ openPhone }) => {
    const phone = await openPhone('herat.manager', 'DayClose');
    const expectedRow = getValueRow(phone, 'Expected in the drawer');
    await expect(expectedRow).toContainText('2,600 AFN');

    await phone.tap('Yesterday');

    await expect(expectedRow).toHaveText('Expected in the drawer0 AFN');
  });
});
