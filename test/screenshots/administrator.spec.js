import captureScreen from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('menu, settings and a driver', async ({ openPhone }) => {
  const phone = await openPhone('admin');
  await phone.tap(phone.t('menu.title'));
  await captureScreen(phone, 'menu-administrator');
  await phone.callDevice('pressBack');

  await phone.openRoute('Settings');
  await captureScreen(phone, 'settings-administrator');

  await phone.openRoute('Employees');
  await phone.tap(phone.getRow(/[%٪]/).first());
  await captureScreen(phone, 'employee-driver-administrator');
});

test('offline', async ({ openPhone }) => {
  const phone = await openPhone('admin');
  const { t } = phone;
  await expect(phone.getControl(t('common.status'), 'tab')).toBeVisible();
  await phone.setAirplaneMode(true);
  await phone.tap(t('calendar.dayCount', { count: 7 }));
  await captureScreen(phone, 'dashboard-administrator-offline');

  await phone.openRoute('Payouts');
  await captureScreen(phone, 'payouts-error');
});

test.describe('a new company', () => {
  test.use({ hasDemoHistory: false });

  test('payouts', async ({ openPhone }) => {
    const phone = await openPhone('admin', 'Payouts');
    await expect(phone.getText(phone.t('payouts.emptyHint'))).toBeVisible();
    await captureScreen(phone, 'payouts-empty');
  });
});
