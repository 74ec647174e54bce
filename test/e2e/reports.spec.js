import { expect, test } from '../support/fixtures';
import { collectShipping } from '../support/money';

async function shareCsv(phone, fileLabel) {
  await phone.openRoute('Reports');
  await phone.tap('Share CSV');
  await phone.tapInSheet(fileLabel);
  const listFiles = async () => (await phone.getDeviceState()).sharedFiles;
  await expect.poll(listFiles).toHaveLength(1);
  return (await listFiles())[0];
}

test('the payment rows are a CSV file in which Excel reads a Dari name', async ({
  company,
  openPhone,
}) => {
  await collectShipping(company, 200, { senderName: 'احمد, "کریم"' });
  const phone = await openPhone('kabul.manager');

  const { fileName, text } = await shareCsv(phone, /^Payment rows/);

  expect(fileName).toMatch(/^karwan-payments-.+\.csv$/);
  expect(text[0]).toBe('\uFEFF');
  const [, dariRow] = text.split('\r\n');
  expect(dariRow).toContain(',200,,"احمد, ""کریم""",079 876 5432,');
});

test('the payment rows escape a name that Excel would run as a formula', async ({
  company,
  openPhone,
}) => {
  await collectShipping(company, 200);
  await collectShipping(company, 300, { senderName: '=1+1' });
  const phone = await openPhone('kabul.manager');

  const { text } = await shareCsv(phone, /^Payment rows/);

  const [, , formulaRow] = text.split('\r\n');
  expect(formulaRow).toContain(",300,,'=1+1,");
});

test('the summary holds the net that the screen shows', async ({
  company,
  openPhone,
}) => {
  await collectShipping(company, 200);
  await company.createExpense('kabul.manager', 450);
  const phone = await openPhone('kabul.manager');

  const { text } = await shareCsv(phone, /^Summary/);

  expect(text).toContain('\r\nNet,-250\r\n');
  await expect(phone.getText('−250', { exact: true })).toBeVisible();
});

test('an administrator narrows the report to one branch', async ({
  company,
  openPhone,
}) => {
  const shipment = await collectShipping(company, 200, { itemValue: 1500 });
  await company.createPayment('herat.manager', shipment, {
    kind: 'item',
    amount: 1500,
  });
  const phone = await openPhone('admin', 'Reports');
  await expect(phone.getText('1,700', { exact: true }).first()).toBeVisible();

  await phone.tap('All branches');
  await phone.tap(phone.getRow('KBL', 'radio'));

  await expect(phone.getText('200', { exact: true }).first()).toBeVisible();
  await expect(phone.getText('1,500')).toHaveCount(0);
});
