import captureScreen from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('camera', async ({ openPhone }) => {
  const phone = await openPhone('kabul.manager');
  const { t } = phone;
  await phone.tap(t('common.scan'));
  await captureScreen(phone, 'scan');

  await phone.scan('KBL-999999');
  await expect(phone.getText(t('scan.notAtBranch'))).toBeVisible();
  await captureScreen(phone, 'scan-not-found');

  await phone.setAirplaneMode(true);
  await phone.scan('HEA-999999');
  await expect(phone.getText(t('scan.searchedPhoneOnly'))).toBeVisible();
  await captureScreen(phone, 'scan-offline');

  await phone.tap(t('scan.enterCode'));
  await phone.fill(t('common.trackingCode'), '123');
  await phone.tap(t('scan.findShipment'));
  await captureScreen(phone, 'scan-enter-code');
});

for (const permission of ['denied', 'blocked']) {
  test(`camera ${permission}`, async ({ openPhone }) => {
    const phone = await openPhone('kabul.manager');
    await phone.callDevice('setPermission', 'camera', permission);
    await phone.tap(phone.t('common.scan'));
    await expect(phone.getText(phone.t('scan.cameraOff'))).toBeVisible();
    await captureScreen(phone, `scan-${permission}`);
  });
}
