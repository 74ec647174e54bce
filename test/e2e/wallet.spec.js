import { expect, test } from '../support/fixtures';
import { collectShipping } from '../support/money';

test.beforeEach(({ company }) => collectShipping(company, 1000));

test('acceptance 8: a payout is limited to the wallet', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone('kabul.manager', 'Wallet');
  await phone.tap('Request payout');

  await phone.fill('Amount', '1200');
  await phone.tap('Send request');
  await expect(phone.sheet.getByRole('alert')).toHaveText(
    'Enter at most 1,000',
  );

  await phone.fill('Amount', '800');
  await phone.tap('Send request');
  await expect(phone.getRow('Payout of 800')).toContainText('Requested');
  await expect(phone.getText('200 available · 800 requested')).toBeVisible();
  expect(await company.getWallet('kabul.manager')).toEqual({
    balance: 1000,
    available: 200,
  });
});

test("the server's limit is shown when another request came first", async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone('kabul.manager', 'Wallet');
  await phone.tap('Request payout');
  await phone.fill('Amount', '800');
  await company.requestPayout('kabul.manager', 700);

  await phone.tap('Send request');

  await expect(phone.sheet.getByRole('alert')).toHaveText('Enter at most 300');
});

test("an approval appears live on the manager's phone", async ({
  openPhone,
}) => {
  const manager = await openPhone('kabul.manager', 'Wallet');
  const administrator = await openPhone('admin', 'Payouts');
  await manager.tap('Request payout');
  await manager.fill('Amount', '800');
  await manager.tap('Send request');

  await administrator.tap('Approve');
  await administrator.tapInSheet('Approve');

  await expect(manager.getText('−800')).toBeVisible();
  await expect(manager.getText('200 available', { exact: true })).toBeVisible();
});

test("a payout marked as paid appears live on the manager's phone", async ({
  company,
  openPhone,
}) => {
  const { id } = await company.requestPayout('kabul.manager', 800);
  await company.approvePayout(id);
  const manager = await openPhone('kabul.manager', 'Wallet');
  await manager.tap('Payouts', 'tab');
  await expect(manager.getRow('800 AFN')).toContainText('Approved');
  const administrator = await openPhone('admin', 'Payouts');

  await administrator.tap('To pay', 'radio');
  await administrator.tap('Mark as paid');
  await administrator.tapInSheet('Mark as paid');

  await expect(manager.getRow('800 AFN')).toContainText('Paid');
});

test('a rejection shows its reason and releases the amount', async ({
  company,
  openPhone,
}) => {
  await company.requestPayout('kabul.manager', 800);
  const administrator = await openPhone('admin', 'Payouts');

  await administrator.tap('Reject');
  await administrator.fill('Reason', 'Send the invoice first');
  await administrator.tap('Reject');
  await expect(administrator.getText('No request is waiting')).toBeVisible();

  const manager = await openPhone('kabul.manager', 'Wallet');
  await manager.tap('Payouts', 'tab');
  await expect(manager.getRow('Rejected')).toContainText(
    'Send the invoice first',
  );
  await expect(
    manager.getText('1,000 available', { exact: true }),
  ).toBeVisible();
});

test('the wallet stays readable after an offline restart', async ({
  openPhone,
}) => {
  const phone = await openPhone('kabul.manager', 'Wallet');
  await expect(phone.getText('+1,000')).toBeVisible();
  await expect(phone.getText('1,000 available')).toBeVisible();

  await phone.setAirplaneMode(true);
  await phone.restartApp();
  await phone.openRoute('Wallet');

  await expect(phone.getText('1,000 available')).toBeVisible();
  await expect(phone.getText('+1,000')).toBeVisible();
  await expect(phone.getText('Figures as of')).toBeVisible();
});

test("a wallet first opened offline shows the Dashboard's balance, with its time", async ({
  openPhone,
}) => {
  const phone = await openPhone('kabul.manager');
  await expect(phone.getControl('1,000 Wallet, AFN')).toBeVisible();
  await phone.setAirplaneMode(true);

  await phone.openRoute('Wallet');

  await expect(
    phone.getText(/^Wallet as of Today/).locator('..'),
  ).toContainText('1,000');
});
