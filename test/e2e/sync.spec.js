import { runSql } from '../../dev/stack/database';
import bookShipment from '../support/bookShipment';
import fillFuelExpense from '../support/fillFuelExpense';
import { expect, test } from '../support/fixtures';
import {
  changeStatuses,
  collectAmountDue,
  unassignShipment,
} from '../support/queueChanges';

const WITH_DRIVER = { status: 'out_for_delivery', itemValue: 500 };

async function openOfflinePhone(openPhone, username) {
  const phone = await openPhone(username);
  await phone.setAirplaneMode(true);
  return phone;
}

async function reconnectOnSyncScreen(phone) {
  await phone.openRoute('Sync');
  await phone.setAirplaneMode(false);
}

async function getBalance(company) {
  return (await company.getWallet('herat.manager')).balance;
}

function listShipments(company) {
  return company.listRecords('kabul.manager', '/shipments');
}

/** The manager collects 500 offline, while the driver collects `driverAmount` of it. */
async function collectTwice({ company, openPhone }, driverAmount) {
  const shipment = await company.createShipment(WITH_DRIVER);
  const phone = await openOfflinePhone(openPhone, 'herat.manager');
  await collectAmountDue(phone, shipment);
  await company.createPayment('herat.driver', shipment, {
    kind: 'item',
    amount: driverAmount,
  });
  await reconnectOnSyncScreen(phone);
  return phone;
}

async function bookOffline(openPhone) {
  const phone = await openOfflinePhone(openPhone, 'kabul.manager');
  await bookShipment(phone);
  await phone.goBack();
  return phone;
}

/** The manager unassigns a shipment offline while its driver takes it out, then reconnects. */
async function causeVersionConflict(company, openPhone) {
  const shipment = await company.createShipment({ status: 'assigned' });
  const phone = await openOfflinePhone(openPhone, 'herat.manager');
  await unassignShipment(phone, shipment);
  await company.changeStatus('herat.driver', shipment, 'out_for_delivery');
  await phone.setAirplaneMode(false);
  return phone;
}

test('a dropped change shows a toast', async ({ company, openPhone }) => {
  const phone = await causeVersionConflict(company, openPhone);

  await expect(
    phone.getRow('Your change was not applied', 'status'),
  ).toBeVisible();
});

test("a dropped change's notice opens the shipment with the driver's status", async ({
  company,
  openPhone,
}) => {
  const phone = await causeVersionConflict(company, openPhone);

  await phone.tap('1 change needs your decision');
  await expect(phone.getControl('Change to Arrived', 'heading')).toBeVisible();
  await phone.tap('Open shipment');

  await expect(phone.getText('Left for delivery')).toBeVisible();
  await expect(
    phone.getText('Out for Delivery', { exact: true }),
  ).toBeVisible();
  await expect(phone.getText('Waiting to sync')).toBeHidden();
});

test('a bulk change names the shipment that the server skipped', async ({
  company,
  openPhone,
}) => {
  const shipments = await company.createShipments(3);
  const phone = await openOfflinePhone(openPhone, 'kabul.manager');
  await changeStatuses(phone, shipments, 'waiting');
  await company.changeStatus('kabul.supervisor', shipments[1], 'cancelled', {
    note: 'Booked twice',
  });

  await reconnectOnSyncScreen(phone);

  await expect(phone.getText('The server skipped 1 shipment')).toBeVisible();
  await expect(phone.getText(/^KBL-\d+$/)).toHaveText([shipments[1].code]);
  await expect(phone.getText('Cancelled', { exact: true })).toBeVisible();
});

test('a duplicate payment stays, also after a restart, until it is dismissed', async ({
  company,
  openPhone,
}) => {
  const phone = await collectTwice({ company, openPhone }, 500);
  const refundMessage = phone.getText(
    /Nasir Tokhi had already collected the full amount.*Give the 500 AFN back/,
  );
  await expect(refundMessage).toBeVisible();

  await phone.restartApp();
  await phone.tap('1 change needs your decision');
  await expect(refundMessage).toBeVisible();

  await phone.tap('Dismiss');
  await phone.tap('It is settled');
  await expect(phone.getText('Everything is synced')).toBeVisible();
  expect(await getBalance(company)).toBe(500);
});

test('a refused payment is corrected to what is still due, and syncs', async ({
  company,
  openPhone,
}) => {
  const phone = await collectTwice({ company, openPhone }, 200);
  await expect(
    phone.getText(/Only 300 AFN is still due.*give 200/),
  ).toBeVisible();

  await phone.tap('Correct');
  await phone.tap('Save and send');

  await expect(phone.getText('Everything is synced')).toBeVisible();
  await expect.poll(() => getBalance(company)).toBe(500);
});

/** The app applies the server's rules first, so a refusal needs `fields` changed in the next request to `url`. */
function overrideNextRequest(phone, url, fields) {
  return phone.page.route(
    url,
    route =>
      route.continue({
        postData: { ...route.request().postDataJSON(), ...fields },
      }),
    { times: 1 },
  );
}

test('a refused booking is corrected in its form, and syncs', async ({
  company,
  openPhone,
}) => {
  const phone = await bookOffline(openPhone);
  await overrideNextRequest(phone, `${company.serverUrl}/shipments`, {
    weightKg: 0,
  });
  await reconnectOnSyncScreen(phone);

  await phone.tap('Correct');
  await phone.fill('Weight', '6');
  await phone.tap('Save');

  await expect(phone.getText('Everything is synced')).toBeVisible();
  await expect
    .poll(() => listShipments(company))
    .toMatchObject([{ weightKg: 6 }]);
});

test('a refused expense is corrected in its form, and syncs', async ({
  company,
  openPhone,
}) => {
  const phone = await openOfflinePhone(openPhone, 'kabul.supervisor');
  await fillFuelExpense(phone, '250');
  await phone.tap('Save');
  await overrideNextRequest(phone, `${company.serverUrl}/expenses`, {
    amount: 0,
  });
  await reconnectOnSyncScreen(phone);

  await phone.tap('Correct');
  await phone.fill('Amount', '300');
  await phone.tap('Save');

  await expect(phone.getText('Everything is synced')).toBeVisible();
  await expect
    .poll(() => company.send('kabul.manager', 'GET /expenses'))
    .toMatchObject({ items: [{ amount: 300 }] });
});

test('an expired session returns to Sign-in and keeps the outbox', async ({
  company,
  openPhone,
  server,
}) => {
  const phone = await bookOffline(openPhone);
  await runSql(server.database, 'DELETE FROM auth_sessions');
  company.sessions.clear();

  await phone.setAirplaneMode(false);
  await expect(phone.getText('your unsent changes are kept')).toBeVisible();
  expect(await listShipments(company)).toEqual([]);
  await phone.signIn('kabul.manager');

  await expect
    .poll(() => listShipments(company))
    .toMatchObject([{ receiverName: 'Zahra Ahmadi' }]);
});
