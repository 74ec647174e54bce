import captureScreen from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('assignments', async ({ company, openPhone }) => {
  const route = { origin: 'herat', destination: 'kabul', itemValue: 1500 };
  await company.createShipment({ ...route, status: 'out_for_delivery' });
  await company.createShipment({ ...route, status: 'assigned' });
  const arrived = await company.createShipment({ ...route, status: 'arrived' });
  const driver = await company.getUser('kabul.driver');
  const phone = await openPhone('kabul.manager');
  const { t } = phone;
  await phone.openRoute('Assignments');
  await phone.tap(phone.getRow(arrived.code, 'checkbox'));
  await captureScreen(phone, 'assignments');

  await phone.tap(t('assignments.drivers'), 'radio');
  await captureScreen(phone, 'assignments-drivers');
  await phone.tap(phone.getRow(driver.name));
  await expect(phone.getText(t('assignments.driverLoad'))).toBeVisible();
  await captureScreen(phone, 'driver-load');

  await phone.tap(t('common.more'));
  await captureScreen(phone, 'driver-load-actions');
  await phone.callDevice('pressBack');
  await phone.tap(phone.getControl(t('assignments.failedAttempt')).first());
  await captureScreen(phone, 'failed-attempt');
  await phone.callDevice('pressBack');

  await phone.setAirplaneMode(true);
  await phone.tap(phone.screen.getByRole('button').last());
  await captureScreen(phone, 'driver-load-send');
  await phone.tap(t('assignments.send'));
  await captureScreen(phone, 'driver-load-offline');
});

test('empty branch', async ({ openPhone }) => {
  const phone = await openPhone('jalalabad.manager');
  await phone.openRoute('Assignments');
  await captureScreen(phone, 'assignments-empty');
  await phone.tap(phone.t('assignments.drivers'), 'radio');
  await captureScreen(phone, 'assignments-drivers-free');
  await phone.tap(phone.getRow(phone.t('assignments.free')).first());
  await captureScreen(phone, 'driver-load-empty');
});
