import { expect, test } from '../support/fixtures';

async function openDriverLoad(company, openPhone) {
  const driver = await company.getUser('herat.driver');
  const phone = await openPhone('herat.supervisor', 'Assignments');
  await phone.tap('Drivers', 'radio');
  await phone.tap(phone.getRow(driver.name));
  return phone;
}

test('an unassigned shipment returns to the list to assign', async ({
  company,
  openPhone,
}) => {
  const shipment = await company.createShipment({ status: 'assigned' });
  const phone = await openDriverLoad(company, openPhone);

  await phone.tap('Unassign');
  await phone.tap('Assign shipments');

  await expect(phone.getRow(shipment.code, 'checkbox')).toBeVisible();
  await expect
    .poll(() => company.getShipment(shipment))
    .toMatchObject({ status: 'arrived', assigneeId: null });
});

test('a shipment moves to another driver', async ({ company, openPhone }) => {
  const shipment = await company.createShipment({ status: 'assigned' });
  const phone = await openDriverLoad(company, openPhone);

  await phone.tap('Change driver');
  await phone.tap(/Omid Sultani/);

  await expect
    .poll(() => company.getShipment(shipment))
    .toMatchObject({ status: 'assigned', assigneeName: 'Omid Sultani' });
});

test('a supervisor can take a delivery', async ({ company, openPhone }) => {
  const shipment = await company.createShipment({ status: 'assigned' });
  const supervisor = await company.getUser('herat.supervisor');
  const phone = await openDriverLoad(company, openPhone);

  await phone.tap('Change driver');
  await phone.tap(phone.getRow(supervisor.name));

  await expect
    .poll(() => company.getShipment(shipment))
    .toMatchObject({ status: 'assigned', assigneeId: supervisor.id });
});

test('a whole load moved offline reaches the other driver after reconnection', async ({
  company,
  openPhone,
}) => {
  const shipments = await company.createShipments(2, { status: 'assigned' });
  const phone = await openDriverLoad(company, openPhone);
  await phone.setAirplaneMode(true);
  await phone.tap('More actions');
  await phone.tap('Change driver');
  await phone.tap(/Omid Sultani/);
  await expect(phone.getText('No shipments with this driver')).toBeVisible();

  await phone.setAirplaneMode(false);

  for (const shipment of shipments) {
    await expect
      .poll(() => company.getShipment(shipment))
      .toMatchObject({ assigneeName: 'Omid Sultani' });
  }
});

test('a failed attempt records its reason and keeps the status', async ({
  company,
  openPhone,
}) => {
  const shipment = await company.createShipment({ status: 'out_for_delivery' });
  const phone = await openDriverLoad(company, openPhone);

  await phone.tap('Failed attempt');
  await phone.tap('Nobody at the address');
  await phone.tap('Record attempt');

  await expect
    .poll(() => company.getShipment(shipment))
    .toMatchObject({
      status: 'out_for_delivery',
      events: expect.arrayContaining([
        expect.objectContaining({
          kind: 'failed_attempt',
          note: 'Nobody at the address',
        }),
      ]),
    });
});
