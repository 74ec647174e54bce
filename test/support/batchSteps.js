import { expect } from '@playwright/test';

export async function openBatch(phone, code, direction = 'Outgoing') {
  await phone.openRoute('Batches');
  await phone.tap(new RegExp(direction), 'radio');
  await phone.tap(phone.getRow(code));
}

/** Makes a batch of every shipment that waits for Herat, dispatches it and stays on its detail. */
export async function dispatchAllToHerat(phone) {
  await phone.openRoute('Batches');
  await phone.tap('New batch');
  await phone.tap(/Destination branch/);
  await phone.tap(/Herat/, 'radio');
  await phone.tap('Create batch');
  await phone.tap('Add from list');
  await phone.tap('Select all', 'checkbox');
  await phone.tap(/^Add \d+ to the batch$/);
  await phone.tap('Dispatch');
  await phone.tapInSheet('Dispatch');
  await expect(phone.getControl('Print manifest')).toBeVisible();
}
