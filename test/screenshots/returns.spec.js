import captureScreen from '../support/captureScreen';
import { test } from '../support/fixtures';

test('returns', async ({ company, openPhone }) => {
  const shipment = await company.createShipment({
    origin: 'herat',
    destination: 'kabul',
    status: 'arrived',
  });
  const phone = await openPhone('kabul.manager');
  const { t } = phone;
  await phone.openRoute('Returns');
  await phone.tap(t('returns.start'));
  await phone.tap(phone.getRow(shipment.code, 'checkbox'));
  await captureScreen(phone, 'return-start');

  await phone.setAirplaneMode(true);
  await phone.tap(t('returns.returnCount', { number: 1 }));
  await phone.tap(t('bulk.reasons.refused'));
  await phone.tap(t('bulk.returned.confirm', { count: 1 }));
  await captureScreen(phone, 'returns-own-offline');

  await phone.setAirplaneMode(false);
  await phone.tap(
    phone.getControl(t('returns.next.in_transit_back.action')).first(),
  );
  await captureScreen(phone, 'return-confirmation');
  await phone.tap(t('returns.next.in_transit_back.action'));
  await phone.tap(new RegExp(t('returns.groups.otherBranch.label')), 'radio');
  await captureScreen(phone, 'returns-other');
  await phone.tap(t('returns.groups.closed.label'), 'radio');
  await captureScreen(phone, 'returns-closed');
});

test('empty branch', async ({ openPhone }) => {
  const phone = await openPhone('jalalabad.manager');
  await phone.openRoute('Returns');
  await captureScreen(phone, 'returns-empty');
  await phone.tap(phone.t('returns.start'));
  await captureScreen(phone, 'return-start-empty');
});
