import { randomUUID } from 'node:crypto';
import { addDays, getKabulDay } from '../../src/domain/calendar';
import captureScreen from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { createDelivery } from '../support/money';
import selectLongRange from '../support/selectLongRange';
import { pickPhoto } from '../support/receiptPhoto';

const LONG_NOTE =
  'Repair of the delivery van after the Salang crossing, with two tyres, brake pads and a night at the workshop';

async function captureAndDismiss(phone, name) {
  await expect(phone.sheet).toBeVisible();
  await captureScreen(phone, name);
  await phone.callDevice('pressBack');
  await expect(phone.sheet).toBeHidden();
}

async function waitForContent(phone) {
  await expect(phone.screen.getByRole('progressbar')).toHaveCount(0);
}

async function openLoadedRoute(phone, route) {
  await phone.openRoute(route);
  await waitForContent(phone);
}

test('collecting and voiding', async ({ company, openPhone }) => {
  const shipment = await createDelivery(company, {
    itemValue: 1500,
    shippingCharge: 250,
  });
  await company.createPayment('kabul.manager', shipment, {
    kind: 'item',
    amount: 550,
    method: 'online',
    reference: 'HP-204817',
  });
  const phone = await openPhone('kabul.manager');
  const { t } = phone;
  await phone.openShipment(shipment.code);

  await phone.tap(t('payments.collectAmount', { amount: 1200 }));
  await phone.tap(t('payments.markDelivered'), 'checkbox');
  await captureScreen(phone, 'collect');

  await phone.fill(t('common.amount'), '300');
  await phone.tap(t('common.paymentMethods.online'), 'radio');
  const collectLabel = t('payments.collectAmount', {
    amount: t('common.money', { amount: 300 }),
  });
  await phone.tap(collectLabel);
  await captureScreen(phone, 'collect-part');

  await phone.tap(t('common.paymentMethods.cash'), 'radio');
  await phone.tap(collectLabel);
  await expect(phone.sheet).toBeHidden();
  await phone.tap(t('shipmentDetail.tabs.payments'), 'tab');
  await phone.tap(phone.getRow(t('common.paymentMethods.online')));
  await captureScreen(phone, 'payment');

  await phone.tap(t('payments.void'));
  await phone.tap(t('payments.voidReasons.wrongAmount'));
  await captureScreen(phone, 'payment-void');

  await phone.tap(t('payments.void'));
  await phone.getRow(t('payments.voided')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'shipment-payments');
});

test('payments', async ({ openPhone }) => {
  const phone = await openPhone('kabul.manager');
  const { t } = phone;
  await phone.openRoute('Payments');
  await phone.tap(t('calendar.dayCount', { count: 7 }));
  await captureScreen(phone, 'payments');

  await phone.tap(t('common.paymentMethods.online'));
  await captureScreen(phone, 'payments-filtered');
});

test('wallet', async ({ openPhone }) => {
  const phone = await openPhone('kabul.manager');
  const { t } = phone;
  await openLoadedRoute(phone, 'Wallet');
  await captureScreen(phone, 'wallet');

  await phone.tap(t('wallet.tabs.payouts'), 'tab');
  await captureScreen(phone, 'wallet-payouts');

  await phone.tap(phone.getRow(t('payouts.states.rejected')));
  await captureAndDismiss(phone, 'payout');

  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'wallet-offline');
  await phone.setAirplaneMode(false);

  await phone.tap(t('wallet.requestPayout'));
  await phone.fill(t('common.amount'), '99000000');
  await phone.tap(t('wallet.sendRequest'));
  await captureScreen(phone, 'payout-request');
});

test('payout queue', async ({ openPhone }) => {
  const phone = await openPhone('admin');
  const { t } = phone;
  await openLoadedRoute(phone, 'Payouts');
  await captureScreen(phone, 'payouts');

  await phone.tap(phone.getControl(t('payouts.actions.approved')).first());
  await captureAndDismiss(phone, 'payouts-approve');

  await phone.tap(phone.getControl(t('payouts.actions.rejected')).first());
  await captureAndDismiss(phone, 'payouts-reject');

  await phone.tap(t('payouts.tabs.history'), 'radio');
  await waitForContent(phone);
  await captureScreen(phone, 'payouts-history');

  await phone.tap(t('payouts.tabs.approved'), 'radio');
  await waitForContent(phone);
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'payouts-offline');
});

test('expenses', async ({ openPhone }) => {
  const phone = await openPhone('kabul.manager');
  const { t } = phone;
  await phone.openRoute('Expenses');
  await captureScreen(phone, 'expenses');

  await phone.setAirplaneMode(true);
  await phone.tap(t('expenses.new'));
  await phone.tap(t('common.save'));
  await captureScreen(phone, 'expense-form-errors');

  await phone.tap(t('expenses.categories.other'));
  await phone.fill(t('common.amount'), '12500000');
  await phone.fill(t('common.optionalNote'), LONG_NOTE);
  await pickPhoto(phone, t('expenses.sources.library'));
  await phone.getControl(t('expenses.removePhoto')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'expense-form');

  await phone.tap(t('expenses.viewPhoto'));
  await captureAndDismiss(phone, 'expense-receipt');

  await phone.tap(t('common.save'));
  await phone.getRow(LONG_NOTE).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'expenses-offline');

  await phone.tap(phone.getRow(LONG_NOTE));
  await captureScreen(phone, 'expense-edit');

  await phone.tap(new RegExp(t('common.date')));
  await captureAndDismiss(phone, 'expense-date');

  await phone.tap(t('common.delete'));
  await captureScreen(phone, 'expense-delete');
});

test('locked expense', async ({ openPhone }) => {
  const phone = await openPhone('kabul.manager');
  const { t } = phone;
  await phone.openRoute('Expenses');
  await phone.tap(phone.getRow(t('expenses.categories.fuel')).nth(1));
  await expect(phone.getText(t('errors.expense_locked'))).toBeVisible();
  await captureScreen(phone, 'expense-locked');
});

test('reports', async ({ openPhone }) => {
  const phone = await openPhone('kabul.manager');
  const { t } = phone;
  await openLoadedRoute(phone, 'Reports');
  await captureScreen(phone, 'reports');

  await phone.getText(t('reports.byCategory')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'reports-breakdown');

  await phone.tap(t('reports.shareCsv'));
  await captureAndDismiss(phone, 'reports-share');

  await selectLongRange(phone);
  await waitForContent(phone);
  await captureScreen(phone, 'reports-weeks');

  await phone.setAirplaneMode(true);
  await phone.tap(t('calendar.today'));
  await expect(phone.getControl(t('common.retry'))).toBeVisible();
  await captureScreen(phone, 'reports-error');
});

test('reports with a loss', async ({ company, openPhone }) => {
  await company.send('kabul.manager', 'POST /expenses', {
    id: randomUUID(),
    category: 'rent',
    amount: 120000,
    date: addDays(getKabulDay(Date.now()), -3),
  });
  const phone = await openPhone('kabul.manager');
  await openLoadedRoute(phone, 'Reports');
  await captureScreen(phone, 'reports-loss');
});

test('reports of an administrator', async ({ openPhone }) => {
  const phone = await openPhone('admin');
  await openLoadedRoute(phone, 'Reports');
  await phone.tap(phone.t('calendar.dayCount', { count: 7 }));
  await waitForContent(phone);
  await captureScreen(phone, 'reports-administrator');
});

test('empty branch', async ({ openPhone }) => {
  const phone = await openPhone('jalalabad.manager');
  for (const route of ['Payments', 'Wallet', 'Expenses', 'Reports']) {
    await openLoadedRoute(phone, route);
    await captureScreen(phone, `${route.toLowerCase()}-empty`);
  }
});

test('slow server', async ({ openPhone }) => {
  const phone = await openPhone('kabul.manager');
  await phone.page.route(
    url => /^\/(wallet|payouts|reports)/.test(url.pathname),
    () => {},
  );
  for (const route of ['Wallet', 'Reports']) {
    await phone.openRoute(route);
    await captureScreen(phone, `${route.toLowerCase()}-loading`);
  }
});
