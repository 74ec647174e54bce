import captureScreen from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('manager', async ({ openPhone }) => {
  const phone = await openPhone('kabul.manager');
  const { t } = phone;
  await captureScreen(phone, 'dashboard');

  await phone.tap(t('menu.title'));
  await captureScreen(phone, 'menu');
  await phone.callDevice('pressBack');

  await phone.tap(t('calendar.custom'));
  await captureScreen(phone, 'date-range');
  await phone.callDevice('pressBack');

  await phone
    .getText(t('dashboard.attentionHints.unassigned'))
    .scrollIntoViewIfNeeded();
  await captureScreen(phone, 'dashboard-attention');

  await phone.tap(t('dashboard.lastDays'), 'tab');
  await phone.tap(t('dashboard.recentActivity'), 'tab');
  await captureScreen(phone, 'dashboard-chart');

  await phone.setAirplaneMode(true);
  await phone.page.reload();
  await expect(phone.getControl(t('common.status'), 'tab')).toBeVisible();
  await captureScreen(phone, 'dashboard-offline');

  await phone.tap(t('calendar.dayCount', { count: 7 }));
  await captureScreen(phone, 'dashboard-last-balance');

  await phone.openRoute('Wallet');
  await captureScreen(phone, 'wallet-last-balance');
});

test('supervisor', async ({ openPhone }) => {
  const phone = await openPhone('kabul.supervisor');
  await phone.tap(phone.t('menu.title'));
  await captureScreen(phone, 'menu-supervisor');
});

test('administrator', async ({ openPhone }) => {
  const phone = await openPhone('admin');
  const { t } = phone;
  await captureScreen(phone, 'dashboard-administrator');

  await phone.getRow(t('dashboard.completion')).last().scrollIntoViewIfNeeded();
  await captureScreen(phone, 'dashboard-branch-comparison');

  await phone.tap(phone.getRow(t('dashboard.allBranches')));
  await captureScreen(phone, 'branch-switcher');
});

test('empty branch', async ({ openPhone }) => {
  await captureScreen(await openPhone('jalalabad.manager'), 'dashboard-empty');
});

test('first sync', async ({ openPhone }) => {
  const phone = await openPhone();
  const failSync = await phone.signInWithPendingSync('kabul.manager');
  await captureScreen(phone, 'dashboard-loading');

  await failSync();
  await captureScreen(phone, 'dashboard-error');
});
