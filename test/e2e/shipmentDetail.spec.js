import { expect, test } from '../support/fixtures';

const ARRIVED_WITH_AMOUNT_DUE = {
  status: 'arrived',
  itemValue: 1000,
  payer: 'receiver',
};

async function waitForOpenedUrl(phone) {
  await expect.poll(() => phone.listOpenedUrls()).toHaveLength(1);
  const [url] = await phone.listOpenedUrls();
  return new URL(url);
}

/** Resolves with the text that the SMS app receives. */
async function sendArrivalSms(phone, shipment) {
  await phone.openShipment(shipment.code);
  await phone.tap(/Tell the receiver/);
  await phone.tap('SMS');
  return (await waitForOpenedUrl(phone)).searchParams.get('body');
}

test('acceptance 5: cancelling needs a note, which the timeline then shows', async ({
  company,
  openPhone,
}) => {
  const shipment = await company.createShipment({ status: 'waiting' });
  const phone = await openPhone('kabul.manager');
  await phone.openShipment(shipment.code);
  await phone.tap('Change status');
  await phone.tap('Cancelled');

  await phone.tap('Cancel shipment');
  await expect(phone.sheet.getByText('This is required')).toBeVisible();
  expect(await company.getShipment(shipment)).toMatchObject({
    status: 'waiting',
  });

  await phone.fill('Note', 'The sender took it back');
  await phone.tap('Cancel shipment');
  await expect(phone.getText('Cancelled', { exact: true })).toBeVisible();
  await expect(
    phone.getRow('The sender took it back', 'listitem'),
  ).toBeVisible();
  await expect
    .poll(() => company.getShipment(shipment))
    .toMatchObject({ status: 'cancelled' });
});

/** Collects the amount due and delivers, in airplane mode. `phone.tapCount` starts after the scan. */
async function recordOfflinePickup(company, openPhone) {
  const shipment = await company.createShipment(ARRIVED_WITH_AMOUNT_DUE);
  const phone = await openPhone('herat.manager');
  await phone.setAirplaneMode(true);
  await phone.openShipment(shipment.code);
  phone.tapCount = 0;
  await phone.tap('Counter pickup');
  await phone.tap('Collect 1,200 AFN and deliver');
  await expect(phone.getText('Delivered', { exact: true })).toBeVisible();
  return { phone, shipment };
}

test('a counter pickup takes at most three taps after the scan', async ({
  company,
  openPhone,
}) => {
  const { phone } = await recordOfflinePickup(company, openPhone);

  expect(phone.tapCount).toBeLessThanOrEqual(3);
});

test('an offline counter pickup reaches the server with its payment', async ({
  company,
  openPhone,
}) => {
  const { phone, shipment } = await recordOfflinePickup(company, openPhone);

  await phone.setAirplaneMode(false);

  await expect
    .poll(() => company.getShipment(shipment))
    .toMatchObject({ status: 'delivered', recipientName: 'Zahra Ahmadi' });
  expect(await company.getWallet('herat.manager')).toMatchObject({
    balance: 1200,
  });
});

test('a counter pickup is one timeline row that names who took the shipment', async ({
  company,
  openPhone,
}) => {
  const shipment = await company.createShipment({ status: 'arrived' });
  const destination = await openPhone('herat.manager');
  const origin = await openPhone('kabul.manager');
  await destination.openShipment(shipment.code);
  await origin.openShipment(shipment.code);

  await destination.tap('Counter pickup');
  await destination.fill('Picked up by', 'Omid Ahmadi');
  await destination.tap('Confirm pickup');

  await expect(origin.screen.getByRole('listitem')).toHaveText([
    /Picked up at the counter by Omid Ahmadi/,
    /Arrived at/,
    /Left/,
    /Ready to send/,
    /Booked at/,
  ]);
});

test('the SMS to the receiver has the branch, the amount due and the tracking link', async ({
  company,
  openPhone,
}) => {
  const shipment = await company.createShipment(ARRIVED_WITH_AMOUNT_DUE);
  const phone = await openPhone('herat.manager');

  const text = await sendArrivalSms(phone, shipment);

  expect((await waitForOpenedUrl(phone)).pathname).toBe('+93701234567');
  expect(text).toContain(`${shipment.code} has arrived at our Herat`);
  expect(text).toContain('1,200 AFN');
  expect(text).toContain(`/track/${shipment.trackingToken}`);
});

test('WhatsApp opens with the message in the chosen language', async ({
  company,
  openPhone,
}) => {
  const shipment = await company.createShipment(ARRIVED_WITH_AMOUNT_DUE);
  const phone = await openPhone('herat.manager');
  await phone.openShipment(shipment.code);

  await phone.tap(/Tell the receiver/);
  await phone.tap('پښتو', 'radio');
  await phone.tap('WhatsApp');

  const url = await waitForOpenedUrl(phone);
  expect(url.host + url.pathname).toBe('wa.me/93701234567');
  expect(url.searchParams.get('text')).toMatch(/۱٬۲۰۰ افغانۍ.*lang=ps$/s);
});

test('the link in the message opens a tracking page without personal details', async ({
  company,
  openPhone,
  page,
}) => {
  const shipment = await company.createShipment({
    ...ARRIVED_WITH_AMOUNT_DUE,
    itemValue: 7654,
    notes: 'Gold earrings',
  });
  await company.send('herat.manager', `POST /shipments/${shipment.id}/notes`, {
    note: 'Corner dented',
  });
  const text = await sendArrivalSms(await openPhone('herat.manager'), shipment);

  await page.goto(text.split('\n').at(-1));

  await expect(
    page.getByRole('heading', { name: shipment.code }),
  ).toBeVisible();
  await expect(page.locator('.route')).toContainText(/Kabul.*Herat/s);
  await expect(page.locator('ol').getByRole('listitem')).toHaveCount(4);
  await expect(page.locator('body')).not.toContainText(
    /Zahra|Karim|123 ?4567|876 ?5432|earrings|dented|7,?654|7,?854|AFN/,
  );
});

test("the other branch's status is disabled and names that branch", async ({
  company,
  openPhone,
}) => {
  const shipment = await company.createShipment({ status: 'in_transit' });
  const phone = await openPhone('kabul.manager');
  await phone.openShipment(shipment.code);

  await phone.tap('Change status');

  await expect(
    phone.getControl('Arrived Herat branch receives this shipment'),
  ).toBeDisabled();
});
