import { runSql } from '../../dev/stack/database';
import { expect, test } from '../support/fixtures';

async function openEmployee(openPhone, name, username = 'herat.manager') {
  const phone = await openPhone(username, 'Employees');
  await phone.tap(phone.getRow(name));
  return phone;
}

async function submitNewEmployee(phone, texts) {
  await phone.tap('Add employee');
  const fieldTexts = {
    Name: 'Yusuf Rahimi',
    Phone: '۰۷۸۸۱۲۳۴۵۶',
    Username: ' Yusuf.R ',
    Password: 'first-password',
    ...texts,
  };
  for (const [label, text] of Object.entries(fieldTexts)) {
    await phone.fill(label, text);
  }
  await phone.tap('Save');
}

async function sendSignIn({ serverUrl }, identifier, password) {
  const response = await fetch(`${serverUrl}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ identifier, password }),
  });
  return response.json();
}

async function confirmDeactivation(phone) {
  await phone.tap('Deactivate');
  await phone.tapInSheet('Deactivate');
}

test('an added driver is listed and can sign in', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone('herat.manager', 'Employees');

  await submitNewEmployee(phone);

  await expect(phone.getRow('Yusuf Rahimi')).toContainText('Free');
  expect(await sendSignIn(company, 'yusuf.r', 'first-password')).toMatchObject({
    user: { role: 'driver', phone: '+93788123456' },
  });
});

for (const [label, text, message] of [
  ['Username', 'kabul.driver', 'Another account has this username'],
  ['Phone', '0700100001', 'Another account has this phone number'],
]) {
  test(`a ${label} that is in use is refused at its field`, async ({
    openPhone,
  }) => {
    const phone = await openPhone('herat.manager', 'Employees');

    await submitNewEmployee(phone, { [label]: text });

    await expect(phone.getRow(message, 'alert')).toBeVisible();
    await expect(phone.getField(label)).toBeFocused();
  });
}

test("an edited driver's new name shows in the list", async ({ openPhone }) => {
  const phone = await openEmployee(openPhone, 'Nasir Tokhi');

  await phone.tap('Edit');
  await phone.fill('Name', 'Nasir Ahmad Tokhi');
  await phone.tap('Save');
  await phone.goBack();

  await expect(phone.getRow('Nasir Ahmad Tokhi')).toBeVisible();
});

test('a reset password signs the driver in', async ({ company, openPhone }) => {
  const phone = await openEmployee(openPhone, 'Nasir Tokhi');

  await phone.tap('Reset password');
  await phone.fill('New password', 'second-password');
  await phone.tap('Save');

  await expect(phone.sheet).toBeHidden();
  expect(
    await sendSignIn(company, 'herat.driver', 'second-password'),
  ).toMatchObject({ user: { name: 'Nasir Tokhi' } });
});

test('a deactivated driver cannot sign in', async ({ company, openPhone }) => {
  const phone = await openEmployee(openPhone, 'Nasir Tokhi');

  await confirmDeactivation(phone);

  await expect(phone.getText('Inactive: cannot sign in')).toBeVisible();
  await expect(company.getSession('herat.driver')).rejects.toMatchObject({
    response: { data: { code: 'account_inactive' } },
  });
});

test('a reactivated supervisor can sign in', async ({ company, openPhone }) => {
  const phone = await openEmployee(openPhone, 'Yama Noori', 'kabul.manager');

  await phone.tap('Reactivate');

  await expect(phone.getControl('Deactivate')).toBeVisible();
  expect(await company.getUser('kabul.inactive')).toMatchObject({
    active: true,
  });
});

test('deactivating a driver who holds shipments leads to those shipments', async ({
  company,
  openPhone,
}) => {
  const shipment = await company.createShipment({ status: 'assigned' });
  const phone = await openEmployee(openPhone, 'Nasir Tokhi');

  await phone.tap('Deactivate');
  await phone.tap('See shipments');

  await expect(phone.getText(shipment.code)).toBeVisible();
});

test('8 delivered, 1 returned and 1 overdue is a completion rate of 80%', async ({
  company,
  openPhone,
  server,
}) => {
  await company.createShipments(8, { status: 'delivered' });
  const [returned, overdue] = await company.createShipments(2, {
    status: 'out_for_delivery',
  });
  await company.changeStatus('herat.driver', returned, 'returned', {
    note: 'Refused',
  });
  await runSql(
    server.database,
    `UPDATE shipments SET assigned_at = assigned_at - CASE id
       WHEN '${overdue.id}' THEN interval '49 hours' ELSE interval '150 minutes' END`,
  );

  const phone = await openPhone('herat.manager', 'Employees');

  await expect(phone.getRow('Nasir Tokhi')).toContainText(
    [
      '1 on the road · 1 over 48 hours',
      '80%',
      '10Assigned',
      '8Delivered',
      '1Returned',
      '2.5Avg hours',
    ].join(''),
  );
});

test('an administrator narrows the employees to one branch', async ({
  openPhone,
}) => {
  const phone = await openPhone('admin', 'Employees');
  await expect(phone.getRow('Jawad Karimi')).toBeAttached();

  await phone.tap('All branches');
  await phone.tap(/Herat/, 'radio');

  await expect(phone.getRow('Nasir Tokhi')).toBeVisible();
  await expect(phone.getRow('Jawad Karimi')).toBeHidden();
});

test('an administrator cannot change an account', async ({ openPhone }) => {
  const phone = await openEmployee(openPhone, 'Ajmal Zadran', 'admin');

  await expect(phone.getText('jalalabad.driver3')).toBeVisible();
  await expect(phone.getControl(/Edit|Deactivate|Reset password/)).toHaveCount(
    0,
  );
});
