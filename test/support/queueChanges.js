import { expect } from '@playwright/test';

/** Collects all that the receiver owes on `shipment`, from the Dashboard and back to it. */
export async function collectAmountDue(phone, shipment) {
  const amount = shipment.itemValue;
  await phone.openShipment(shipment.code);
  await phone.tap(phone.t('payments.collectAmount', { amount }));
  const checkbox = phone.sheet.getByRole('checkbox');
  if (await checkbox.isChecked()) {
    await phone.tap(checkbox);
  }
  await phone.tap(phone.sheet.getByRole('button').last());
  await expect(phone.sheet).toBeHidden();
  await returnToDashboard(phone);
}

/** Takes an Assigned `shipment` back from its driver, from the Dashboard and back to it. */
export async function unassignShipment(phone, shipment) {
  await phone.openShipment(shipment.code);
  await phone.tap(phone.t('bulk.changeStatus'));
  await phone.tap(phone.t('status.arrived'));
  await expect(
    phone.getText(phone.t('common.waitingToSync')).first(),
  ).toBeVisible();
  await returnToDashboard(phone);
}

/** Selects `shipments` on the Shipments screen, sets them to `status`, and stays there. */
export async function changeStatuses(phone, [first, ...others], status) {
  await phone.openRoute('Shipments');
  await phone.longPress(phone.getRow(first.code));
  for (const { code } of others) {
    await phone.tap(phone.getRow(code, 'checkbox'));
  }
  await phone.tap(phone.t('bulk.changeStatus'));
  await phone.tap(new RegExp(`^${phone.t(`status.${status}`)}`));
  await expect(phone.sheet).toBeHidden();
}

async function returnToDashboard(phone) {
  await phone.restartApp();
  await expect(
    phone.getControl(phone.t('shipments.newShipment')),
  ).toBeVisible();
}
