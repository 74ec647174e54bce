import { expect } from '@playwright/test';
import { PNG } from 'pngjs';

export const PRINTER_NAME = 'MTP-II';

/** Runs in the page. A document stays mounted while it prints, so its text can be kept with its raster. */
function recordPrintedText() {
  window.printedTexts = [];
  window.device.subscribe((state, previousState) => {
    if (state.printedImages !== previousState.printedImages) {
      const pages = [
        ...document.querySelectorAll('[data-testid="offscreen-page"]'),
      ];
      window.printedTexts.push(pages.at(-1).innerText);
    }
  });
}

/** Pairs the fake printer in the Printer screen and returns to the previous screen. */
export async function pairPrinter(phone, paperMm = 58) {
  const { t } = phone;
  await phone.page.evaluate(recordPrintedText);
  await phone.openRoute('PrinterSettings');
  await phone.tap(t('printing.find'));
  await phone.tap(t('printing.millimetres', { paperMm }), 'radio');
  await phone.tap(phone.getRow(PRINTER_NAME));
  await expect(phone.sheet).toBeHidden();
  await phone.goBack();
}

export async function openPairedPhone(openPhone, username, paperMm) {
  const phone = await openPhone(username);
  await pairPrinter(phone, paperMm);
  return phone;
}

/** Turns the printer off as soon as it has printed `pageCount` pages. */
export function turnPrinterOffAfter(phone, pageCount) {
  return phone.page.evaluate(limit => {
    const unsubscribe = window.device.subscribe(({ printedImages }) => {
      if (printedImages.length === limit) {
        unsubscribe();
        window.device.setState({ isPrinterOn: false });
      }
    });
  }, pageCount);
}

export function countPrintouts(phone) {
  return phone.page.evaluate(
    () => window.device.getState().printedImages.length,
  );
}

/** Waits for the job to end with `expectedCount` pages in all, and returns each as `{file, png, text}`. */
export async function waitForPrintouts(phone, expectedCount) {
  await expect
    .poll(() => countPrintouts(phone), { timeout: 45_000 })
    .toBeGreaterThanOrEqual(expectedCount);
  await expect(phone.getControl(phone.t('common.cancel'))).toBeHidden();
  const { printedImages } = await phone.getDeviceState();
  expect(printedImages).toHaveLength(expectedCount);
  const texts = await phone.page.evaluate(() => window.printedTexts ?? []);
  return printedImages.map(({ imageBase64 }, index) => {
    const file = Buffer.from(imageBase64, 'base64');
    const text = texts[index]?.replace(/\s+/g, ' ');
    return { file, png: PNG.sync.read(file), text };
  });
}
