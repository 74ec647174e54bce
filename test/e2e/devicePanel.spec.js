import { expect, test } from '../support/fixtures';

test.use({ viewport: { width: 1000, height: 880 } });

function clickPanel({ page }, name) {
  return page.locator('#panel').getByRole('button', { name }).click();
}

async function openDriverPanel(openPhone) {
  const phone = await openPhone('herat.manager');
  await phone.setAirplaneMode(true);
  await clickPanel(phone, 'Assignments of herat.driver');
  return phone;
}

test("the panel's driver collects and delivers while the phone is in airplane mode", async ({
  company,
  openPhone,
}) => {
  const shipment = await company.createShipment({
    status: 'assigned',
    itemValue: 500,
  });
  const phone = await openDriverPanel(openPhone);

  await clickPanel(phone, /^Out for Delivery$/);
  await clickPanel(phone, 'Collect 500');
  await clickPanel(phone, /^Delivered$/);

  await expect
    .poll(() => company.getShipment(shipment))
    .toMatchObject({
      status: 'delivered',
      payments: [{ amount: 500, isDriverCash: true }],
    });
});

test("the panel's driver logs a failed attempt and then returns the shipment", async ({
  company,
  openPhone,
}) => {
  const shipment = await company.createShipment({ status: 'out_for_delivery' });
  const phone = await openDriverPanel(openPhone);

  await clickPanel(phone, 'Failed attempt');
  await clickPanel(phone, /^Returned$/);

  await expect
    .poll(async () => (await company.getShipment(shipment)).events)
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ kind: 'failed_attempt' }),
        expect.objectContaining({ to: 'returned', byUserName: 'Nasir Tokhi' }),
      ]),
    );
});

test('a scripted push message is displayed, and a click opens its shipment', async ({
  company,
  openPhone,
}) => {
  const shipment = await company.createShipment({ status: 'delivered' });
  const phone = await openPhone('kabul.manager');

  await clickPanel(phone, 'Push: Delivered');
  await clickPanel(phone, `Delivered ${shipment.code}`);

  await expect(phone.getControl(shipment.code, 'heading')).toBeVisible();
});
