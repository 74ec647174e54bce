import moment from 'moment';
import { getPassword } from '../support/Company';
import { expect, test } from '../support/fixtures';
import { collectShipping } from '../support/money';

/** Collects 200, waits for the Dashboard's `tile` to show it, and turns airplane mode on. */
async function openOfflineDashboard(
  company,
  openPhone,
  { username = 'kabul.manager', tile = 'Wallet' } = {},
) {
  await collectShipping(company, 200);
  const phone = await openPhone(username);
  await expect(phone.getControl(`200 ${tile}, AFN`)).toBeVisible();
  await phone.setAirplaneMode(true);
  return phone;
}

test('a payment at the branch raises its revenue without a refresh', async ({
  company,
  openPhone,
}) => {
  const shipment = await company.createShipment();
  const phone = await openPhone('kabul.manager');

  await company.createPayment('kabul.supervisor', shipment, {
    kind: 'shipping',
    amount: 200,
  });

  await expect(phone.getControl('200 Revenue, AFN')).toBeVisible();
});

test('the last figures stay readable after an offline restart, with their time', async ({
  company,
  openPhone,
}) => {
  const phone = await openOfflineDashboard(company, openPhone);

  await phone.restartApp();

  await expect(phone.getControl('200 Wallet, AFN')).toBeVisible();
  await expect(phone.getText(/Figures as of Today \d\d:\d\d/)).toBeVisible();
});

test('a range first chosen offline shows the cached revenue and the last balance', async ({
  company,
  openPhone,
}) => {
  const phone = await openOfflineDashboard(company, openPhone, {
    username: 'kabul.supervisor',
    tile: 'Revenue',
  });

  await phone.tap('7 days');

  await expect(phone.getControl('200 Revenue, AFN')).toBeVisible();
  await expect(phone.getText('Wallet, AFN').locator('..')).toContainText('200');
});

test('a day that starts offline shows the last balance, with its time', async ({
  company,
  openPhone,
}) => {
  const phone = await openOfflineDashboard(company, openPhone);
  await phone.page.clock.setSystemTime(moment().add(24, 'hours').toDate());

  await phone.restartApp();

  await expect(phone.getControl('200 Wallet, AFN')).toBeVisible();
  await expect(phone.getText(/Wallet as of Yesterday \d\d:\d\d/)).toBeVisible();
});

test("an administrator's range that needs a connection says so once", async ({
  openPhone,
}) => {
  const phone = await openPhone('admin');
  await phone.setAirplaneMode(true);

  await phone.tap('7 days');

  await expect(phone.getText('Could not load this')).toHaveCount(1);
});

test('an administrator switches from all branches to one', async ({
  company,
  openPhone,
}) => {
  await company.createShipment({ origin: 'kabul', destination: 'herat' });
  await company.createShipment({ origin: 'kabul', destination: 'kabul' });
  const phone = await openPhone('admin');
  await expect(phone.getText('Pending').locator('..')).toHaveText('2Pending');

  await phone.tap(/All branches/);
  await phone.tap(/Herat/, 'radio');

  await expect(phone.getText('Pending').locator('..')).toHaveText('1Pending');
});

test('figures that arrive before the first sync ends are shown after it', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const figuresResponse = phone.page.waitForResponse('**/dashboard*');
  await phone.page.route('**/sync*', async request => {
    await (await figuresResponse).finished();
    await request.continue();
  });

  await phone.submitSignIn('kabul.manager', getPassword('kabul.manager'));

  await expect(phone.getControl('0 Revenue, AFN')).toBeVisible();
});
