import { expect, test } from '../support/fixtures';
import {
  PRINTER_NAME,
  countPrintouts,
  openPairedPhone,
  pairPrinter,
  turnPrinterOffAfter,
  waitForPrintouts,
} from '../support/printouts';

/** Opens the detail screen of a new shipment with `fields`. */
async function openNewShipment(
  { company, openPhone },
  { isPaired = true, ...fields } = {},
) {
  const shipment = await company.createShipment(fields);
  const phone = await openPhone('kabul.manager');
  if (isPaired) {
    await pairPrinter(phone);
  }
  await phone.openListedShipment(shipment.code);
  return phone;
}

test('acceptance 12: a label prints, and a printer that is off is not reachable', async ({
  company,
  openPhone,
}) => {
  const phone = await openNewShipment({ company, openPhone });
  await phone.tap('Quick print');
  await waitForPrintouts(phone, 1);

  await phone.callDevice('setState', { isPrinterOn: false });
  await phone.tap('Quick print');

  await expect(phone.getText('Printer not reachable')).toBeVisible();
  await expect(phone.getControl('Retry')).toBeVisible();
  expect(await countPrintouts(phone)).toBe(1);
});

test('Retry resumes at the label that failed', async ({
  company,
  openPhone,
}) => {
  const phone = await openNewShipment({ company, openPhone }, { pieces: 3 });
  await turnPrinterOffAfter(phone, 1);
  await phone.tap('Quick print');
  await expect(phone.getText('Continues from 2 of 3')).toBeVisible();

  await phone.callDevice('setState', { isPrinterOn: true });
  await phone.tap('Retry');

  const labels = await waitForPrintouts(phone, 3);
  expect(labels.map(({ text }) => text.match(/Piece (\S+)/)[1])).toEqual([
    '1/3',
    '2/3',
    '3/3',
  ]);
});

test('without a printer, the job continues after pairing', async ({
  company,
  openPhone,
}) => {
  const phone = await openNewShipment(
    { company, openPhone },
    { isPaired: false },
  );
  await phone.tap('Quick print');
  await expect(phone.getText('No printer paired')).toBeVisible();

  await phone.tap('Printer settings');
  await phone.tap(phone.getRow(PRINTER_NAME));

  await waitForPrintouts(phone, 1);
});

test('with Bluetooth off, the job continues after turning it on', async ({
  company,
  openPhone,
}) => {
  const phone = await openNewShipment({ company, openPhone });
  await phone.callDevice('setState', { isBluetoothOn: false });
  await phone.tap('Quick print');
  await expect(phone.getText('Bluetooth is off')).toBeVisible();

  await phone.tap('Turn on');

  await waitForPrintouts(phone, 1);
});

for (const [status, title] of [
  ['denied', 'Allow Bluetooth'],
  ['blocked', 'Bluetooth is not allowed'],
]) {
  test(`with the permission ${status}, the job continues after it is granted in Settings`, async ({
    company,
    openPhone,
  }) => {
    const phone = await openNewShipment({ company, openPhone });
    await phone.callDevice('setPermission', 'bluetooth', status);
    await phone.tap('Quick print');
    await expect(phone.getText(title, { exact: true })).toBeVisible();

    await phone.tap('Open Settings');
    await expect.poll(() => phone.listOpenedUrls()).toEqual(['app-settings:']);
    await phone.callDevice('setPermission', 'bluetooth', 'granted');

    await waitForPrintouts(phone, 1);
  });
}

test('a forgotten printer leaves none paired', async ({ openPhone }) => {
  const phone = await openPairedPhone(openPhone, 'kabul.manager');
  await phone.openRoute('PrinterSettings');

  await phone.tap('Forget printer');
  await phone.tapInSheet('Forget printer');

  await expect(phone.getControl('Find a printer')).toBeVisible();
});

test('the test page prints at the chosen paper width', async ({
  openPhone,
}) => {
  const phone = await openPairedPhone(openPhone, 'kabul.manager');
  await phone.openRoute('PrinterSettings');

  await phone.tap('80 mm', 'radio');
  await phone.tap('Test print');

  const [{ png }] = await waitForPrintouts(phone, 1);
  expect(png.width).toBe(576);
});

test('a selection prints the label of each selected shipment', async ({
  company,
  openPhone,
}) => {
  const [first, , third] = await company.createShipments(3);
  const phone = await openPairedPhone(openPhone, 'kabul.manager');
  await phone.openRoute('Shipments');
  await phone.longPress(phone.getRow(first.code));
  await phone.tap(phone.getRow(third.code, 'checkbox'));

  await phone.tap('Print labels');

  const printouts = await waitForPrintouts(phone, 2);
  expect(printouts.map(({ text }) => text)).toEqual([
    expect.stringContaining(first.code),
    expect.stringContaining(third.code),
  ]);
});
