import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import captureScreen, { getScreenshotPath } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  PRINTER_NAME,
  pairPrinter,
  turnPrinterOffAfter,
  waitForPrintouts,
} from '../support/printouts';

test.use({ hasDemoHistory: false });

async function capturePrompt(phone, code) {
  const title = phone.t(`printing.prompts.${code}.title`);
  await expect(phone.sheet.getByText(title, { exact: true })).toBeVisible();
  await captureScreen(phone, `print-${code.replace('_', '-')}`);
}

test('printer settings', async ({ openPhone }) => {
  const phone = await openPhone('kabul.manager');
  const { t } = phone;
  await phone.openRoute('PrinterSettings');
  await captureScreen(phone, 'printer-empty');

  await phone.callDevice('setState', { isPrinterOn: false });
  await phone.tap(t('printing.find'));
  await expect(phone.getText(t('printing.pairing.noneFound'))).toBeVisible();
  await captureScreen(phone, 'printer-none-found');

  await phone.callDevice('setState', { isPrinterOn: true });
  await phone.tap(t('printing.pairing.searchAgain'));
  await expect(phone.getRow(PRINTER_NAME)).toBeVisible();
  await captureScreen(phone, 'printer-pairing');

  await phone.tap(phone.getRow(PRINTER_NAME));
  await expect(phone.sheet).toBeHidden();
  await captureScreen(phone, 'printer');

  await phone.callDevice('setPermission', 'bluetooth', 'denied');
  await phone.tap(t('printing.testPrint'));
  await capturePrompt(phone, 'permission_denied');

  await phone.callDevice('setPermission', 'bluetooth', 'blocked');
  await phone.tap(t('printing.allow'));
  await capturePrompt(phone, 'permission_blocked');

  await phone.callDevice('setState', { isBluetoothOn: false });
  await phone.callDevice('setPermission', 'bluetooth', 'granted');
  await capturePrompt(phone, 'bluetooth_off');
});

test('a label job', async ({ company, openPhone }) => {
  const shipment = await company.createShipment({ pieces: 3, itemValue: 500 });
  const phone = await openPhone('kabul.manager');
  const { t } = phone;
  await phone.openListedShipment(shipment.code);
  await phone.chooseShipmentAction('preview');
  await expect(phone.getControl(t('printing.preview'), 'img')).toBeVisible();
  await captureScreen(phone, 'print-preview');

  await phone.tap(t('printing.print'));
  await capturePrompt(phone, 'no_printer');

  await turnPrinterOffAfter(phone, 1);
  await phone.tap(t('printing.pairing.title'));
  await phone.tap(phone.getRow(PRINTER_NAME));
  await capturePrompt(phone, 'printer_unreachable');
});

for (const paperMm of [58, 80]) {
  test.describe(`${paperMm} mm paper`, () => {
    test.use({ deviceScaleFactor: 2 });

    test('documents', async ({ company, openPhone }) => {
      const shipments = await company.createShipments(2, {
        receiverName: 'ښایسته ګل ځدراڼ',
        pieces: 3,
        itemValue: 12500,
      });
      const batch = await company.createBatch(shipments, {
        vehiclePlate: 'KBL 4-21507',
        driverPhone: '+93700112233',
      });
      const assigned = await company.createShipment({
        origin: 'herat',
        destination: 'kabul',
        status: 'assigned',
        receiverName: 'Haji Mohammad Nasim Abdul Rahimzai Trading Company',
        itemValue: 100_000_000,
      });
      const phone = await openPhone('kabul.manager');
      const { t } = phone;
      await pairPrinter(phone, paperMm);
      let printedCount = 0;

      async function savePrintout(name, pageCount = 1) {
        printedCount += pageCount;
        const { file } = (await waitForPrintouts(phone, printedCount)).at(-1);
        const filePath = getScreenshotPath(`paper-${paperMm}-${name}`);
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, file);
        await phone.goBack();
      }

      await phone.openListedShipment(shipments[0].code);
      await phone.tap(t('shipmentDetail.quickPrint'));
      await savePrintout('label', 3);

      await phone.tap(phone.getRow(shipments[0].code));
      await phone.chooseShipmentAction('printReceipt');
      await savePrintout('receipt');

      await phone.openRoute('Batches');
      await phone.tap(phone.getRow(batch.code));
      await phone.tap(t('printing.documents.manifest'));
      await savePrintout('manifest');

      await phone.openRoute('Assignments');
      await phone.tap(t('assignments.drivers'), 'radio');
      await phone.tap(phone.getRow(assigned.assigneeName));
      await phone.tap(t('assignments.printRunSheet'));
      await savePrintout('run-sheet');

      await phone.openRoute('DayClose');
      await phone.tap(t('dayClose.print'));
      await savePrintout('day-close');

      await phone.openRoute('PrinterSettings');
      await phone.tap(t('printing.testPrint'));
      await savePrintout('test-page');
    });
  });
}
