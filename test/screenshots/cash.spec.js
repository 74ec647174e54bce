import captureScreen from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('driver cash', async ({ company, openPhone }) => {
  const shipment = await company.createShipment({
    origin: 'herat',
    destination: 'kabul',
    status: 'out_for_delivery',
    itemValue: 12500,
  });
  await company.createPayment('kabul.driver', shipment, {
    kind: 'item',
    amount: 12500,
  });
  const phone = await openPhone('kabul.manager');
  const { t } = phone;
  await phone.openRoute('DriverCash');
  await captureScreen(phone, 'driver-cash');

  const receiveButton = phone.getControl(t('driverCash.receive')).first();
  await phone.tap(receiveButton.locator('..').getByRole('button').first());
  await captureScreen(phone, 'driver-cash-payments');

  await phone.setAirplaneMode(true);
  await phone.tap(receiveButton);
  await phone.tap(t('driverCash.record'));
  await captureScreen(phone, 'driver-cash-handover-error');
  await phone.fill(t('driverCash.counted'), '12000');
  await captureScreen(phone, 'driver-cash-handover');

  await phone.tap(t('driverCash.record'));
  await phone.tap(t('driverCash.history.tab'), 'radio');
  await captureScreen(phone, 'driver-cash-history-offline');
});

test('day close', async ({ openPhone }) => {
  const phone = await openPhone('kabul.manager');
  const { t } = phone;
  await phone.openRoute('DayClose');
  await captureScreen(phone, 'day-close');

  await phone.setAirplaneMode(true);
  await phone.tap(t('calendar.yesterday'));
  await phone.fill(t('dayClose.counted'), '9000');
  await captureScreen(phone, 'day-close-counted-offline');

  await phone.tap(t('dayClose.otherDay'));
  await captureScreen(phone, 'day-close-other-day');
});

test.describe('a new branch', () => {
  test.use({ hasDemoHistory: false });

  test('driver cash', async ({ openPhone }) => {
    const phone = await openPhone('kabul.manager');
    await phone.openRoute('DriverCash');
    await expect(phone.getText(phone.t('driverCash.held.empty'))).toBeVisible();
    await captureScreen(phone, 'driver-cash-empty');
  });
});
