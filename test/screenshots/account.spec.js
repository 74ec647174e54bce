import { runSql } from '../../dev/stack/database';
import captureScreen from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('sign-in', async ({ openPhone }) => {
  const phone = await openPhone();
  await captureScreen(phone, 'sign-in');
  await expect(phone.getControl(phone.t('settings.language'))).toBeInViewport({
    ratio: 1,
  });

  await phone.submitSignIn('kabul.manager', 'not-the-password');
  await expect(
    phone.getText(phone.t('errors.invalid_credentials')),
  ).toBeVisible();
  await captureScreen(phone, 'sign-in-error');
});

test('settings', async ({ openPhone }) => {
  const phone = await openPhone('kabul.manager');
  const { t } = phone;
  await phone.openRoute('Settings');
  await captureScreen(phone, 'settings');

  await phone.tap(phone.getRow(t('settings.language')));
  await captureScreen(phone, 'settings-language');
  await phone.callDevice('pressBack');

  await phone.tap(phone.getRow(t('settings.theme')));
  await captureScreen(phone, 'settings-theme');
  await phone.callDevice('pressBack');

  await phone.tap(t('settings.signOut'));
  await captureScreen(phone, 'settings-sign-out');
  await phone.callDevice('pressBack');

  await phone.tap(t('settings.changePassword'));
  await phone.tap(t('common.save'));
  await captureScreen(phone, 'change-password-errors');

  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'change-password-offline');
});

test('expired session', async ({ openPhone, server }) => {
  const phone = await openPhone('kabul.manager');
  await runSql(server.database, 'DELETE FROM auth_sessions');
  await phone.page.reload();
  await expect(phone.getText(phone.t('auth.sessionExpired'))).toBeVisible();
  await captureScreen(phone, 'sign-in-expired');
});
