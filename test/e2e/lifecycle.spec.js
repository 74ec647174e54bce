import { dispatchAllToHerat, openBatch } from '../support/batchSteps';
import bookShipment from '../support/bookShipment';
import { expect, test } from '../support/fixtures';

const CODE = 'KBL-000001';

/** Kabul books and dispatches one shipment and keeps its batch open on screen; Herat receives it. */
async function moveShipmentToHerat(kabul, herat) {
  await bookShipment(kabul);
  await expect(kabul.getControl(CODE, 'heading')).toBeVisible();
  await kabul.goBack();
  await dispatchAllToHerat(kabul);

  await openBatch(herat, 'Dispatched', 'Incoming');
  await herat.tap('Receive by list');
  await herat.tap('Receive 1');
  await expect(kabul.getRow(CODE)).toContainText('Arrived');
}

async function advanceReturn(phone, action) {
  await phone.tap(action);
  await phone.tapInSheet(action);
}

test('two branches take a shipment from booking to Delivered', async ({
  openPhone,
}) => {
  const kabul = await openPhone('kabul.manager');
  const herat = await openPhone('herat.manager');
  await moveShipmentToHerat(kabul, herat);

  await herat.openRoute('Assignments');
  await herat.tap(herat.getRow(CODE, 'checkbox'));
  await herat.tap('Assign 1 to a driver');
  await herat.tap(/Nasir Tokhi/);
  await expect(kabul.getRow(CODE)).toContainText('Assigned');

  await herat.tap('Drivers', 'radio');
  await herat.tap(/Nasir Tokhi/);
  await herat.tap('Send 1 Out for Delivery');
  await herat.tap('Send out');
  await expect(kabul.getRow(CODE)).toContainText('Out for Delivery');

  await herat.tap(herat.getRow(CODE));
  await herat.tap('Mark Delivered');
  await herat.tap('Mark as Delivered');
  await expect(kabul.getRow(CODE)).toContainText('Delivered');
});

test('two branches take a shipment from booking to a closed return', async ({
  openPhone,
}) => {
  const kabul = await openPhone('kabul.manager');
  const herat = await openPhone('herat.manager');
  await moveShipmentToHerat(kabul, herat);
  await kabul.goBack();
  await kabul.openRoute('Returns');
  await kabul.tap('Their turn', 'radio');

  await herat.openRoute('Returns');
  await herat.tap('Start a return');
  await herat.tap(herat.getRow(CODE, 'checkbox'));
  await herat.tap('Return 1 to the sender');
  await herat.tap('Receiver refused');
  await herat.tap('Start return');
  await expect(kabul.getText('Reason: Receiver refused')).toBeVisible();
  await expect(
    kabul.getText('Waiting for Herat to send it back'),
  ).toBeVisible();

  await advanceReturn(herat, 'Send back');
  await kabul.tap(/Our turn/, 'radio');
  await advanceReturn(kabul, 'Receive back');
  await advanceReturn(kabul, 'Close return');

  await herat.tap('Closed', 'radio');
  await expect(herat.getField('Step 4 of 4: Closed')).toBeVisible();
});
