import captureScreen from '../support/captureScreen';
import fillShipmentForm from '../support/fillShipmentForm';
import { expect, test } from '../support/fixtures';
import {
  changeStatuses,
  collectAmountDue,
  unassignShipment,
} from '../support/queueChanges';

test.use({ hasDemoHistory: false });

const WITH_DRIVER = { status: 'out_for_delivery', itemValue: 1200 };

test('all synced, then waiting', async ({ company, openPhone }) => {
  const shipment = await company.createShipment({
    ...WITH_DRIVER,
    origin: 'herat',
    destination: 'kabul',
    receiverName: 'Haji Mohammad Ebrahim Khan Popalzai and Brothers Trading',
  });
  const phone = await openPhone('kabul.manager');
  const { t } = phone;
  await phone.openRoute('Sync');
  await captureScreen(phone, 'sync-empty');

  await phone.setAirplaneMode(true);
  await phone.goBack();
  await collectAmountDue(phone, shipment);
  await phone.tap(t('shipments.newShipment'));
  await fillShipmentForm(phone);
  await phone.tap(t('common.save'));
  await phone.goBack();
  await phone.openRoute('Sync');
  await captureScreen(phone, 'sync-waiting');

  await phone.page.route(`${company.serverUrl}/shipments`, route =>
    route.continue({ postData: {} }),
  );
  await phone.setAirplaneMode(false);
  await phone.tap(t('common.discard'));
  await captureScreen(phone, 'sync-discard');
  await phone.tap(t('common.notNow'));
  await captureScreen(phone, 'sync-failed');
});

test('refused payments', async ({ company, openPhone }) => {
  const shipments = await company.createShipments(2, WITH_DRIVER);
  const phone = await openPhone('herat.manager');
  await phone.setAirplaneMode(true);
  for (const [index, amount] of [1200, 500].entries()) {
    await collectAmountDue(phone, shipments[index]);
    await company.createPayment('herat.driver', shipments[index], {
      kind: 'item',
      amount,
    });
  }
  await phone.openRoute('Sync');
  await phone.setAirplaneMode(false);
  await expect(phone.getControl(phone.t('sync.openShipment'))).toBeVisible();
  await captureScreen(phone, 'sync-payments');

  await phone.tap(phone.t('common.correct'));
  await expect(phone.getField(phone.t('common.amount'))).toHaveValue(
    phone.language === 'en' ? '700' : '۷۰۰',
  );
  await captureScreen(phone, 'sync-correct-payment');
  await phone.callDevice('pressBack');
  await phone.tap(phone.getControl(phone.t('common.dismiss')).first());
  await captureScreen(phone, 'sync-dismiss-payment');
});

test('dropped and skipped', async ({ company, openPhone }) => {
  const assigned = await company.createShipment({ status: 'assigned' });
  const pending = await company.createShipments(2, { origin: 'herat' });
  const phone = await openPhone('herat.manager');
  await phone.setAirplaneMode(true);
  await unassignShipment(phone, assigned);
  await changeStatuses(phone, pending, 'waiting');
  await company.changeStatus('herat.driver', assigned, 'out_for_delivery');
  await company.changeStatus('herat.supervisor', pending[0], 'cancelled', {
    note: 'Booked twice',
  });
  await phone.openRoute('Sync');
  await phone.setAirplaneMode(false);
  await expect(phone.getText(phone.t('sync.skipped.label'))).toBeVisible();
  await captureScreen(phone, 'sync-notices');
});
