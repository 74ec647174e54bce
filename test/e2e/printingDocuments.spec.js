import { waitForDelay } from '../../src/services/timing';
import { openBatch } from '../support/batchSteps';
import bookShipment from '../support/bookShipment';
import fillShipmentForm from '../support/fillShipmentForm';
import { expect, test } from '../support/fixtures';
import { openPairedPhone, waitForPrintouts } from '../support/printouts';
import {
  decodeOneBitQrCode,
  listPixels,
  thresholdToRows,
} from '../support/raster';

const CASH_ON_DELIVERY = {
  itemValue: 1000,
  shippingCharge: 200,
  payer: 'receiver',
};

async function printLabels(phone, shipment) {
  await phone.openListedShipment(shipment.code);
  await phone.tap(phone.t('shipmentDetail.quickPrint'));
  return waitForPrintouts(phone, shipment.pieces);
}

/** Returns the index at which each run of true values starts. */
function findRunStarts(values) {
  return values.flatMap((value, index) =>
    value && !values[index - 1] ? [index] : [],
  );
}

/** Counts the shapes that white columns separate in the first line under a label's second rule. */
function countReceiverNameShapes(png) {
  const rows = thresholdToRows(png);
  const ruleTops = findRunStarts(
    rows.map(row => row.filter(Boolean).length > png.width * 0.9),
  );
  const nameRows = rows.slice(ruleTops[1] + 8, ruleTops[1] + 58);
  return findRunStarts(rows[0].map((_, x) => nameRows.some(row => row[x])))
    .length;
}

test('the QR of a 384-dot label decodes after thresholding to one bit', async ({
  company,
  openPhone,
}) => {
  const shipment = await company.createShipment();
  const phone = await openPairedPhone(openPhone, 'kabul.manager');

  const [{ png }] = await printLabels(phone, shipment);

  expect(png.width).toBe(384);
  expect(decodeOneBitQrCode(png)).toBe(shipment.code);
});

test('each piece has its own label, with one code and the amount marked as the total', async ({
  company,
  openPhone,
}) => {
  const shipment = await company.createShipment({
    pieces: 2,
    ...CASH_ON_DELIVERY,
  });
  const phone = await openPairedPhone(openPhone, 'kabul.manager');

  const labels = await printLabels(phone, shipment);

  labels.forEach(({ png, text }, index) => {
    expect(decodeOneBitQrCode(png)).toBe(shipment.code);
    expect(text).toContain(`Piece ${index + 1}/2`);
    expect(text).toContain('Total due 1,200 AFN Collect once for all 2 pieces');
  });
});

test('after collection, scanning the second piece shows nothing due', async ({
  company,
  openPhone,
}) => {
  const shipment = await company.createShipment({
    pieces: 2,
    status: 'arrived',
    ...CASH_ON_DELIVERY,
  });
  const phone = await openPairedPhone(openPhone, 'herat.manager');
  const [, secondLabel] = await printLabels(phone, shipment);
  await phone.goBack();
  await company.createPayment('herat.manager', shipment, {
    kind: 'item',
    amount: 1000,
  });
  await company.createPayment('herat.manager', shipment, {
    kind: 'shipping',
    amount: 200,
  });

  await phone.tap('Scan');
  await phone.scan(decodeOneBitQrCode(secondLabel.png));

  await expect(phone.getText('Paid in full')).toBeVisible();
});

for (const [network, expectedCode] of [
  ['online', /^KBL-000001$/],
  ['offline', /^TMP-\w{10}$/],
]) {
  test(`Save and print ${network} puts one code on both pieces`, async ({
    openPhone,
  }) => {
    const phone = await openPairedPhone(openPhone, 'kabul.manager');
    await phone.setAirplaneMode(network === 'offline');
    await phone.tap(/New shipment/);
    await fillShipmentForm(phone, { pieces: '2' });

    await phone.tap('Save and print');

    const labels = await waitForPrintouts(phone, 2);
    const [firstCode, secondCode] = labels.map(({ png }) =>
      decodeOneBitQrCode(png),
    );
    expect(firstCode).toMatch(expectedCode);
    expect(secondCode).toBe(firstCode);
  });
}

test.describe('in Pashto, in the dark theme, on a dense screen', () => {
  test.use({ language: 'ps', colorScheme: 'dark', deviceScaleFactor: 2 });

  for (const [paperMm, expectedWidth] of [
    [58, 384],
    [80, 576],
  ]) {
    test(`a ${paperMm} mm label is black on opaque white, with joined letters and a readable QR`, async ({
      company,
      openPhone,
    }) => {
      const shipment = await company.createShipment({
        receiverName: 'ښایسته ګل ځدراڼ',
      });
      const phone = await openPairedPhone(openPhone, 'kabul.manager', paperMm);

      const [{ png }] = await printLabels(phone, shipment);

      const pixels = listPixels(png);
      expect(png.width).toBe(expectedWidth);
      expect(pixels[0]).toEqual([255, 255, 255, 255]);
      expect(pixels).toContainEqual([0, 0, 0, 255]);
      expect(pixels.every(([, , , alpha]) => alpha === 255)).toBe(true);
      // The 13 letters join into 7 shapes, some of which overlap.
      expect([4, 5, 6, 7]).toContain(countReceiverNameShapes(png));
      expect(decodeOneBitQrCode(png)).toBe(shipment.code);
    });
  }
});

test("the receipt's QR is the tracking link", async ({
  company,
  openPhone,
  request,
}) => {
  const shipment = await company.createShipment();
  const phone = await openPairedPhone(openPhone, 'kabul.manager');
  await phone.openListedShipment(shipment.code);

  await phone.chooseShipmentAction('printReceipt');

  const [{ png }] = await waitForPrintouts(phone, 1);
  const expectedUrl = `${company.serverUrl}/track/${shipment.trackingToken}?lang=en`;
  expect(decodeOneBitQrCode(png)).toBe(expectedUrl);
  expect(await (await request.get(expectedUrl)).text()).toContain(
    shipment.code,
  );
});

test('a receipt printed from the preview shows what is paid and what is due', async ({
  company,
  openPhone,
}) => {
  const shipment = await company.createShipment({ itemValue: 1000 });
  await company.createPayment('kabul.manager', shipment, {
    kind: 'shipping',
    amount: 200,
  });
  const phone = await openPairedPhone(openPhone, 'kabul.manager');
  await phone.openListedShipment(shipment.code);

  await phone.chooseShipmentAction('preview');
  await phone.tap('Receipt', 'radio');
  await phone.tap('Print');

  const [{ text }] = await waitForPrintouts(phone, 1);
  expect(text).toContain(
    'Paid 200 AFN Total due 1,000 AFN Receiver pays 1,000 AFN',
  );
});

test('a long manifest lists each shipment once and ends with totals and signature lines', async ({
  company,
  openPhone,
}) => {
  const shipments = await company.createShipments(13, {
    pieces: 2,
    ...CASH_ON_DELIVERY,
  });
  const batch = await company.createBatch(shipments);
  const phone = await openPairedPhone(openPhone, 'kabul.manager');
  await openBatch(phone, batch.code);

  await phone.tap('Manifest');

  const pages = await waitForPrintouts(phone, 2);
  expect(pages.flatMap(({ text }) => text.match(/KBL-\d+/g))).toEqual(
    shipments.map(({ code }) => code),
  );
  expect(pages[1].text).toContain(
    'Shipments 13 Pieces 26 Weight 32.5 kg Total due 15,600 AFN',
  );
  expect(pages[1].text).toContain("Driver's signature");
});

test("a run sheet lists only the driver's load, offline", async ({
  company,
  openPhone,
}) => {
  const assigned = await company.createShipment({
    status: 'assigned',
    ...CASH_ON_DELIVERY,
  });
  await company.createShipment({ status: 'arrived' });
  await company.createShipment({ status: 'delivered' });
  const phone = await openPairedPhone(openPhone, 'herat.manager');
  await phone.setAirplaneMode(true);
  await phone.openRoute('Assignments');
  await phone.tap('Drivers', 'radio');
  await phone.tap(phone.getRow(assigned.assigneeName));

  await phone.tap('Print run sheet');

  const [{ text }] = await waitForPrintouts(phone, 1);
  expect(text.match(/KBL-\d+/g)).toEqual([assigned.code]);
  expect(text).toMatch(/Total due 1,200 AFN .* Driver's signature/);
});

test('the first label of a session equals a reprint when its font loads slowly', async ({
  company,
  openPhone,
}) => {
  const shipment = await company.createShipment();
  const phone = await openPairedPhone(openPhone, 'kabul.manager');
  await phone.openShipment(shipment.code);
  await phone.page.route('**/Vazirmatn-*', async route => {
    await waitForDelay(500);
    await route.continue();
  });

  await phone.tap('Quick print');
  await waitForPrintouts(phone, 1);
  await phone.tap('Quick print');

  const [firstLabel, reprint] = await waitForPrintouts(phone, 2);
  expect(firstLabel.file.equals(reprint.file)).toBe(true);
});

test("the customer's receipt is one tap after booking", async ({
  openPhone,
}) => {
  const phone = await openPairedPhone(openPhone, 'kabul.manager');
  await bookShipment(phone);

  await phone.tap('Print receipt');

  const [{ text }] = await waitForPrintouts(phone, 1);
  expect(text).toContain('Receipt KBL-000001');
});
