import { getPassword } from '../support/Company';
import { expect, test } from '../support/fixtures';

const PASSWORD = getPassword('kabul.manager');

test('a manager signs in by phone number typed in Persian digits', async ({
  company,
  openPhone,
}) => {
  const { phone: phoneNumber } = await company.getUser('kabul.manager');
  const typedNumber = phoneNumber
    .replace('+93', '0')
    .replace(/\d/g, digit => '۰۱۲۳۴۵۶۷۸۹'[digit]);
  const phone = await openPhone();

  await phone.submitSignIn(typedNumber, PASSWORD);

  await expect(phone.getControl('Kabul Central', 'heading')).toBeVisible();
});

for (const [username, password, message] of [
  ['kabul.manager', 'not-the-password', 'password is wrong'],
  ['kabul.inactive', PASSWORD, 'This account is inactive'],
  ['kabul.driver', PASSWORD, 'sign in to the delivery app'],
]) {
  test(`sign-in as ${username} is refused with "${message}"`, async ({
    openPhone,
  }) => {
    const phone = await openPhone();

    await phone.submitSignIn(username, password);

    await expect(phone.getText(message)).toBeVisible();
  });
}

test('sign-in without a network says so', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.setAirplaneMode(true);

  await phone.submitSignIn('kabul.manager', PASSWORD);

  await expect(phone.getText('No connection to the server')).toBeVisible();
});

test('a changed password signs in after sign-out', async ({ openPhone }) => {
  const phone = await openPhone('kabul.manager', 'Settings');
  await phone.tap('Change password');
  await phone.fill('Current password', PASSWORD);
  await phone.fill('New password', 'a-new-password');
  await phone.tap('Save');
  await phone.tap('Sign out');
  await phone.tapInSheet('Sign out');

  await phone.submitSignIn('kabul.manager', 'a-new-password');

  await expect(phone.getControl('Kabul Central', 'heading')).toBeVisible();
});

test('closing a form with unsaved input asks first', async ({ openPhone }) => {
  const phone = await openPhone('kabul.manager', 'Settings');
  await phone.tap('Change password');
  await phone.fill('New password', 'half-typed');

  await phone.tap('Close');
  await phone.tap('Keep editing');

  await expect(phone.getField('New password')).toHaveValue('half-typed');
});

for (const [username, expectedItems] of [
  [
    'kabul.supervisor',
    [
      'Shipments',
      'Batches',
      'Assignments',
      'Returns',
      'Payments',
      'Expenses',
      'Driver cash',
      'Day close',
      'Notifications',
      'Printer',
      'Sync',
      'Settings',
    ],
  ],
  [
    'admin',
    ['Payouts', 'Employees', 'Reports', 'Notifications', 'Sync', 'Settings'],
  ],
]) {
  test(`the menu of ${username} follows the role`, async ({ openPhone }) => {
    const phone = await openPhone(username);

    await phone.tap('Menu');

    await expect(phone.sheet.getByRole('button')).toHaveText(expectedItems);
  });
}
