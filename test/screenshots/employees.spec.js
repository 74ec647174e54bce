import { runSql } from '../../dev/stack/database';
import captureScreen from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

async function openEmployees(openPhone, username) {
  const phone = await openPhone(username);
  await phone.openRoute('Employees');
  await expect(phone.getRow(/[%٪]/).first()).toBeVisible();
  return phone;
}

test('list and detail', async ({ openPhone }) => {
  const phone = await openEmployees(openPhone, 'kabul.manager');
  const { t } = phone;
  await captureScreen(phone, 'employees');

  await phone.tap(phone.getRow('Jawad Karimi'));
  await captureScreen(phone, 'employee-driver');
  await phone.tap(t('common.edit'));
  await captureScreen(phone, 'employee-edit');
  await phone.tap(t('common.close'));
  await phone.tap(t('employees.resetPassword'));
  await captureScreen(phone, 'employee-reset-password');
  await phone.callDevice('pressBack');
  await phone.tap(t('employees.deactivate'));
  await captureScreen(phone, 'employee-deactivate');
  await phone.callDevice('pressBack');
  await phone.goBack();

  await phone.getRow('Yama Noori').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'employees-staff');
  await phone.tap(phone.getRow('Yama Noori'));
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'employee-inactive-offline');
});

test('form', async ({ openPhone }) => {
  const phone = await openEmployees(openPhone, 'kabul.manager');
  const { t } = phone;
  await phone.tap(t('employees.add'));
  await captureScreen(phone, 'employee-form');

  await phone.fill(t('employees.username'), 'احمد');
  await phone.tap(t('common.save'));
  await captureScreen(phone, 'employee-form-errors');
});

test('loading and offline', async ({ openPhone }) => {
  const phone = await openPhone('kabul.manager');
  const heldRequest = new Promise(resolve => {
    phone.page.route('**/employees/performance*', resolve, { times: 1 });
  });
  await phone.openRoute('Employees');
  const request = await heldRequest;
  await captureScreen(phone, 'employees-loading');

  await phone.setAirplaneMode(true);
  await request.abort();
  await captureScreen(phone, 'employees-offline');
});

test('administrator', async ({ openPhone }) => {
  const phone = await openEmployees(openPhone, 'admin');
  await captureScreen(phone, 'employees-administrator');
});

test('no drivers', async ({ company, openPhone, server }) => {
  const { branchId } = await company.getUser('jalalabad.manager');
  await runSql(
    server.database,
    `DELETE FROM users WHERE role = 'driver' AND branch_id = '${branchId}'`,
  );
  const phone = await openPhone('jalalabad.manager');
  await phone.openRoute('Employees');
  await expect(phone.getText(phone.t('employees.emptyTitle'))).toBeVisible();
  await captureScreen(phone, 'employees-empty');
});
