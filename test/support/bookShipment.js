import { expect } from '@playwright/test';
import fillShipmentForm from './fillShipmentForm';

/** From the Dashboard, books a shipment to Herat and stays on its detail. */
export default async function bookShipment(phone) {
  await phone.tap('New shipment');
  await fillShipmentForm(phone);
  await phone.tap('Save');
  await expect(phone.getText('Shipment booked')).toBeVisible();
}
