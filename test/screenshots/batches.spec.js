import captureScreen from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Haji Mohammad Naseem Ahmadzai and Brothers Trading Company';

test('outgoing batch', async ({ company, openPhone }) => {
  const route = { origin: 'kabul', destination: 'jalalabad' };
  const shipments = await company.createShipments(3, route);
  const longNamed = await company.createShipment({
    ...route,
    receiverName: LONG_NAME,
    itemValue: 125000,
  });
  const misrouted = await company.createShipment({ destination: 'mazar' });
  const phone = await openPhone('kabul.manager');
  const { t } = phone;
  await phone.openRoute('Batches');
  await captureScreen(phone, 'batches-outgoing');

  await phone.tap(t('batches.newBatch'));
  await phone.tap(t('batches.create'));
  await captureScreen(phone, 'batch-form-invalid');
  await phone.tap(new RegExp(t('shipmentForm.fields.destBranchId')));
  await captureScreen(phone, 'batch-destinations');
  await phone.tap(/Jalalabad|جلال/, 'radio');
  await phone.fill(t('batches.vehiclePlate'), 'KBL 4-52817');
  await phone.fill(t('batches.driverPhone'), '0701234567');
  await phone.tap(t('batches.create'));
  await expect(phone.getText(t('batches.empty'))).toBeVisible();
  await captureScreen(phone, 'batch-empty');

  await phone.tap(t('batches.scanToAdd'));
  await captureScreen(phone, 'batch-scan-empty');
  for (const { code } of [shipments[0], misrouted, longNamed]) {
    await phone.scan(code);
    await expect(phone.getText(code)).toBeVisible();
  }
  await captureScreen(phone, 'batch-scan');
  await phone.tap(t('common.done'));

  await phone.tap(t('batches.selectToAdd'));
  await phone.tap(phone.getRow(shipments[2].code, 'checkbox'));
  await captureScreen(phone, 'batch-add');
  await phone.getField(t('common.search')).fill('qqqq');
  await captureScreen(phone, 'batch-add-no-results');
  await phone.tap(t('batches.addCount', { number: 1 }));
  await captureScreen(phone, 'batch-open');

  await phone.tap(t('common.more'));
  await captureScreen(phone, 'batch-actions');
  await phone.tap(t('batches.delete'));
  await captureScreen(phone, 'batch-delete');
  await phone.tap(t('common.notNow'));

  await phone.setAirplaneMode(true);
  await phone.tap(t('batches.dispatch'));
  await captureScreen(phone, 'batch-dispatch');
  await phone.tap(t('batches.dispatch'));
  await captureScreen(phone, 'batch-dispatched-offline');
});

test('incoming batch', async ({ company, openPhone }) => {
  const shipments = await company.createShipments(6, {
    origin: 'herat',
    destination: 'kabul',
  });
  const batch = await company.createBatch(shipments, {
    origin: 'herat',
    state: 'dispatched',
    driverPhone: '+93701234567',
  });
  const misrouted = await company.createShipment({ destination: 'mazar' });
  const phone = await openPhone('kabul.manager');
  const { t } = phone;
  await phone.openRoute('Batches');
  await phone.tap(new RegExp(t('batches.incoming.label')), 'radio');
  await captureScreen(phone, 'batches-incoming');

  await phone.tap(phone.getRow(batch.code));
  await captureScreen(phone, 'batch-incoming');
  await phone.tap(t('batches.tickToReceive'));
  await captureScreen(phone, 'batch-receive');
  await phone.tap(t('common.close'));

  await phone.tap(t('batches.scanToReceive'));
  for (const { code } of [...shipments.slice(0, 3), misrouted, shipments[3]]) {
    await phone.scan(code);
  }
  await captureScreen(phone, 'batch-receive-scan');
  await phone.tap(t('batches.scan.seeMissing'));
  await captureScreen(phone, 'batch-unseen');
  await phone.tap(t('batches.scan.keepScanning'));
  await phone.tap(t('common.close'));
  await captureScreen(phone, 'batch-discard-scans');
  await phone.tap(t('batches.scan.keepScanning'));
  await phone.tap(t('batches.receiveCount', { number: 4 }));
  await captureScreen(phone, 'batch-flag-missing');
  await phone.tap(t('batches.receiveAndFlag'));
  await expect(phone.getControl(t('batches.tickToReceive'))).toBeVisible();
  await captureScreen(phone, 'batch-missing');

  await phone.callDevice('setState', { permissions: { camera: 'denied' } });
  await phone.tap(t('batches.scanToReceive'));
  await captureScreen(phone, 'batch-receive-camera-denied');
});

test('empty branch', async ({ openPhone }) => {
  const phone = await openPhone('jalalabad.manager');
  await phone.openRoute('Batches');
  await captureScreen(phone, 'batches-empty');
  await phone.tap(phone.t('batches.incoming.label'), 'radio');
  await captureScreen(phone, 'batches-incoming-empty');
});

test('first sync', async ({ openPhone }) => {
  const phone = await openPhone();
  const failSync = await phone.signInWithPendingSync('kabul.manager');
  await phone.openRoute('Batches');
  await captureScreen(phone, 'batches-loading');

  await failSync();
  await captureScreen(phone, 'batches-error');
});
