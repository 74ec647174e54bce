import captureScreen from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const SHIPMENT_CODE = /[A-Z]{3}-\d{6}/;

async function chooseStatus(phone, status) {
  await phone.tap(phone.t('bulk.changeStatus'));
  await phone.tap(new RegExp(`^${phone.t(`status.${status}`)}`));
}

test('list and filters', async ({ openPhone }) => {
  const phone = await openPhone('kabul.manager', 'Shipments');
  const { t } = phone;
  await captureScreen(phone, 'shipments');

  await phone.tap(t('common.status'));
  await phone.tap(new RegExp(t('status.delivered')), 'checkbox');
  await phone.tap(new RegExp(t('status.returned')), 'checkbox');
  await captureScreen(phone, 'shipments-status-filter');
  await phone.tap(t('common.apply'));

  await phone.tap(t('shipments.anyDate'));
  await captureScreen(phone, 'shipments-date-filter');
  await phone.tap(t('shipments.lastDays', { dayCount: 7 }), 'radio');
  await captureScreen(phone, 'shipments-filtered');

  await phone.fill(t('common.search'), 'KBL-999999');
  await expect(phone.getText(t('common.noResults'))).toBeVisible();
  await captureScreen(phone, 'shipments-no-results');
});

test('bulk status', async ({ company, openPhone }) => {
  const names = { receiverName: 'عبدالرحمن ښایسته ګل ځدراڼ د حاجي محمد زوی' };
  const incoming = { origin: 'herat', destination: 'kabul' };
  const shipments = [
    await company.createShipment({ ...incoming, status: 'arrived' }),
    await company.createShipment({ ...names, itemValue: 12_500_000 }),
    await company.createShipment({ ...incoming, status: 'out_for_delivery' }),
  ];
  const phone = await openPhone('kabul.manager', 'Shipments');
  await phone.longPress(phone.getRow(shipments[0].code));
  await phone.tap(phone.getRow(shipments[1].code, 'checkbox'));
  await phone.tap(phone.getRow(shipments[2].code, 'checkbox'));
  await captureScreen(phone, 'shipments-selection');

  await phone.tap(phone.t('bulk.changeStatus'));
  await captureScreen(phone, 'bulk-status');
  await phone.callDevice('pressBack');

  for (const status of ['cancelled', 'returned', 'delivered']) {
    await chooseStatus(phone, status);
    await captureScreen(phone, `bulk-${status}`);
    await phone.callDevice('pressBack');
  }

  await chooseStatus(phone, 'assigned');
  await captureScreen(phone, 'bulk-driver');
  await phone.tap(phone.getRow((await company.getUser('kabul.driver')).name));
  await expect(phone.getControl(phone.t('common.done'))).toBeVisible();
  await captureScreen(phone, 'bulk-result');
});

test('blocked status changes', async ({ company, openPhone }) => {
  const unpaid = await company.createShipment({
    origin: 'herat',
    destination: 'kabul',
    status: 'out_for_delivery',
    itemValue: 500,
  });
  const dispatched = await company.createShipment({ status: 'in_transit' });
  const phone = await openPhone('kabul.manager', 'Shipments');
  await phone.longPress(phone.getRow(dispatched.code));
  await phone.tap(phone.t('bulk.changeStatus'));
  await captureScreen(phone, 'bulk-no-options');
  await phone.callDevice('pressBack');

  await phone.tap(phone.getRow(unpaid.code, 'checkbox'));
  await phone.tap(phone.t('bulk.changeStatus'));
  await captureScreen(phone, 'bulk-unpaid');
  await phone.callDevice('pressBack');
  await expect(phone.sheet).toBeHidden();
  await phone.tap(phone.t('common.close'));

  await phone.tap(phone.getRow(unpaid.code));
  await chooseStatus(phone, 'delivered');
  await captureScreen(phone, 'status-payment-due');
});

test('offline', async ({ company, openPhone }) => {
  const { code } = await company.createShipment();
  const phone = await openPhone('kabul.manager', 'Shipments');
  await phone.setAirplaneMode(true);
  await phone.longPress(phone.getRow(code));
  await chooseStatus(phone, 'waiting');
  await expect(phone.getRow(code)).toContainText(
    phone.t('common.waitingToSync'),
  );
  await captureScreen(phone, 'shipments-offline');
});

test('attention filter', async ({ openPhone }) => {
  const phone = await openPhone('kabul.manager');
  await phone.tap(phone.getRow(phone.t('dashboard.attentionHints.overdue')));
  await expect(phone.getRow(SHIPMENT_CODE).first()).toBeVisible();
  await captureScreen(phone, 'shipments-attention');
});

test('empty branch', async ({ openPhone }) => {
  const phone = await openPhone('jalalabad.manager', 'Shipments');
  await captureScreen(phone, 'shipments-empty');
});

test('first sync', async ({ openPhone }) => {
  const phone = await openPhone();
  const failSync = await phone.signInWithPendingSync('kabul.manager');
  await phone.openRoute('Shipments');
  await captureScreen(phone, 'shipments-loading');

  await failSync();
  await captureScreen(phone, 'shipments-error');
});
