import { dispatchAllToHerat, openBatch } from '../support/batchSteps';
import { expect, test } from '../support/fixtures';

function getBatch(company, { id }) {
  return company.send('kabul.manager', `GET /batches/${id}`);
}

/** Dispatches two shipments to Herat and opens the scanner that receives them there. */
async function startReceiving(company, openPhone) {
  const shipments = await company.createShipments(2);
  const batch = await company.createBatch(shipments, { state: 'dispatched' });
  const phone = await openPhone('herat.manager');
  await openBatch(phone, batch.code, 'Incoming');
  await phone.tap('Receive by scan');
  return { phone, batch, shipments };
}

test('receiving by scan names a shipment outside the batch and its destination', async ({
  company,
  openPhone,
}) => {
  const misrouted = await company.createShipment({
    origin: 'herat',
    destination: 'mazar',
  });
  const { phone } = await startReceiving(company, openPhone);

  await phone.scan(misrouted.code);

  await expect(phone.getText(misrouted.code)).toBeVisible();
  await expect(
    phone.getText('Not in this batch: goes to Mazar-i-Sharif'),
  ).toBeVisible();
  await expect(phone.getText('0 of 2 scanned')).toBeVisible();
});

test('receiving by scan refuses a shipment between other branches', async ({
  company,
  openPhone,
}) => {
  const { code } = await company.createShipment({ destination: 'mazar' });
  const { phone } = await startReceiving(company, openPhone);

  await phone.scan(code);

  await expect(phone.getText('not listed for your branch')).toBeVisible();
});

test('a shipment that is not scanned stays In Transit and is flagged at both branches', async ({
  company,
  openPhone,
}) => {
  const {
    phone: herat,
    batch,
    shipments,
  } = await startReceiving(company, openPhone);
  const [scanned, missing] = shipments;
  const kabul = await openPhone('kabul.manager');
  await openBatch(kabul, batch.code);

  await herat.scan(scanned.code);
  await herat.tap('See missing');
  await expect(herat.sheet).toContainText(missing.code);
  await herat.tap('Keep scanning');
  await herat.tap('Receive 1');
  await herat.tap('Receive the rest');

  for (const phone of [herat, kabul]) {
    await expect(phone.getRow(missing.code)).toContainText(
      /In Transit.*Missing/,
    );
    await expect(phone.getRow(scanned.code)).toContainText('Arrived');
  }
});

test('a missing shipment is received later', async ({ company, openPhone }) => {
  const [received, missing] = await company.createShipments(2);
  const batch = await company.createBatch([received, missing], {
    state: 'dispatched',
  });
  await company.send('herat.manager', `POST /batches/${batch.id}/receive`, {
    shipmentIds: [received.id],
  });
  const phone = await openPhone('herat.manager');
  await openBatch(phone, batch.code, 'Incoming');

  await phone.tap('Receive by list');
  await phone.tap('Receive 1');

  await expect
    .poll(() => company.getShipment(missing))
    .toMatchObject({ status: 'arrived', isMissing: false });
});

test('the scans of a batch that is being received survive a restart', async ({
  company,
  openPhone,
}) => {
  const { phone, batch, shipments } = await startReceiving(company, openPhone);
  await phone.scan(shipments[0].code);
  await expect(phone.getText('1 of 2 scanned')).toBeVisible();

  await phone.restartApp();
  await openBatch(phone, batch.code, 'Incoming');
  await phone.tap('Receive by scan');

  await expect(phone.getText('1 of 2 scanned')).toBeVisible();
});

test('a label that the camera reports 20 times is added once', async ({
  company,
  openPhone,
}) => {
  const [member, first, second] = await company.createShipments(3);
  const batch = await company.createBatch([member]);
  const phone = await openPhone('kabul.manager');
  await openBatch(phone, batch.code);
  await phone.tap('Scan to add');
  // With a real clock, a stall between two reads would count as the label leaving the view.
  await phone.page.clock.setFixedTime(Date.now());

  for (const { code } of [...Array(20).fill(first), second]) {
    await phone.scan(code);
  }

  await expect(phone.getText('3 in this batch')).toBeVisible();
  await expect
    .poll(async () => (await getBatch(company, batch)).shipmentIds)
    .toHaveLength(3);
  expect((await phone.getDeviceState()).vibrations).toEqual([
    'success',
    'success',
  ]);
});

test('a batch made and dispatched offline reaches its destination after reconnection', async ({
  company,
  openPhone,
}) => {
  await company.createShipments(2);
  const kabul = await openPhone('kabul.manager');
  const herat = await openPhone('herat.manager', 'Batches');
  await herat.tap('Incoming', 'radio');
  await kabul.setAirplaneMode(true);
  await dispatchAllToHerat(kabul);
  await expect(kabul.getText('3 changes waiting to sync')).toBeVisible();

  await kabul.setAirplaneMode(false);

  await expect(kabul.getControl('KBL-B0001', 'heading')).toBeVisible();
  await expect(herat.getRow('KBL-B0001')).toContainText(
    /Dispatched.*2 shipments/,
  );
});

test('a removed shipment leaves the batch on the server', async ({
  company,
  openPhone,
}) => {
  const [kept, removed] = await company.createShipments(2);
  const batch = await company.createBatch([kept, removed]);
  const phone = await openPhone('kabul.manager');
  await openBatch(phone, batch.code);

  await phone.tap('More actions');
  await phone.tap('Remove shipments');
  await phone.tap(phone.getRow(removed.code, 'checkbox'));
  await phone.tap('Remove 1 from the batch');

  await expect
    .poll(() => getBatch(company, batch))
    .toMatchObject({ shipmentIds: [kept.id] });
});

test('an edited driver phone is the one that is called', async ({
  company,
  openPhone,
}) => {
  const batch = await company.createBatch(await company.createShipments(1));
  const phone = await openPhone('kabul.manager');
  await openBatch(phone, batch.code);

  await phone.tap('More actions');
  await phone.tap('Edit vehicle and driver');
  await phone.fill("Driver's phone (optional)", '۰۷۰۱۲۳۴۵۶۷');
  await phone.tap('Save');
  await phone.tap('Call the driver');

  await expect.poll(() => phone.listOpenedUrls()).toEqual(['tel:+93701234567']);
});

test('a batch that a colleague deletes says so on the phone that shows it', async ({
  company,
  openPhone,
}) => {
  const batch = await company.createBatch(await company.createShipments(1));
  const supervisor = await openPhone('kabul.supervisor');
  const manager = await openPhone('kabul.manager');
  await openBatch(supervisor, batch.code);
  await openBatch(manager, batch.code);

  await manager.tap('More actions');
  await manager.tap('Delete batch');
  await manager.tap(
    manager.sheet
      .filter({ hasText: 'Delete this batch?' })
      .getByRole('button', { name: 'Delete batch' }),
  );

  await expect(supervisor.getText('This batch is not here')).toBeVisible();
});
