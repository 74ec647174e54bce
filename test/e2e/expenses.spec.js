import { addDays, getKabulDay } from '../../src/domain/calendar';
import { createFormatters } from '../../src/i18n/formatters';
import fillFuelExpense from '../support/fillFuelExpense';
import { expect, test } from '../support/fixtures';
import { pickPhoto } from '../support/receiptPhoto';

const getToday = () => getKabulDay(Date.now());

function listExpenses(company) {
  return company.listRecords('kabul.manager', '/expenses');
}

for (const { language, calendar, amount } of [
  { language: 'en', calendar: 'gregorian', amount: '250' },
  { language: 'fa-AF', calendar: 'solar', amount: '۲۵۰' },
]) {
  test.describe(`${calendar} calendar`, () => {
    test.use({ language });

    test('acceptance 11: future dates are disabled and a saved expense is listed', async ({
      company,
      openPhone,
    }) => {
      const phone = await openPhone('kabul.manager');
      const { t } = phone;
      const { formatDay } = createFormatters({ t, language, calendar });
      const today = getToday();
      await fillFuelExpense(phone, amount);

      await phone.tap(phone.getRow(formatDay(today)));
      await expect(phone.getControl(formatDay(today))).toBeEnabled();
      // On a month's last day, tomorrow is not in the grid.
      await expect(
        phone.sheet.getByRole('button', {
          name: formatDay(addDays(today, 1)),
          exact: true,
          disabled: false,
        }),
      ).toHaveCount(0);
      await expect(phone.getControl(t('calendar.nextMonth'))).toBeDisabled();
      await phone.tap(formatDay(today));
      await phone.tap(t('common.save'));

      await expect(phone.getRow(amount)).toContainText(
        t('expenses.categories.fuel'),
      );
      await expect
        .poll(() => listExpenses(company))
        .toMatchObject([{ category: 'fuel', amount: 250, date: today }]);
    });
  });
}

test('a receipt photo queued offline reaches another phone', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone('kabul.supervisor');
  await phone.setAirplaneMode(true);
  await fillFuelExpense(phone, '250');
  await pickPhoto(phone, 'Camera');
  await expect(phone.getControl('View the receipt photo')).toBeVisible();
  await phone.tap('Save');
  await expect(phone.getRow('250')).toContainText('Waiting to sync');
  await phone.restartApp();

  await phone.setAirplaneMode(false);

  await expect
    .poll(() => listExpenses(company))
    .toMatchObject([{ hasReceipt: true }]);
  const manager = await openPhone('kabul.manager', 'Expenses');
  await manager.tap(manager.getRow('250'));
  await expect(
    manager.getControl('View the receipt photo').locator('img'),
  ).toHaveJSProperty('naturalWidth', 360);
});

test('a photo that the server refuses can be replaced', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone('kabul.manager');
  await fillFuelExpense(phone, '250');
  await pickPhoto(phone, 'Gallery', {
    name: 'damaged.png',
    mimeType: 'image/png',
    buffer: Buffer.from('not an image'),
  });
  await expect(phone.getControl('Replace')).toBeVisible();
  await phone.tap('Save');
  await phone.tap(phone.getRow('Not saved on the server'));
  await expect(
    phone.getText('Not saved on the server. Use a JPEG'),
  ).toBeVisible();

  await phone.tap('Replace');
  await pickPhoto(phone, 'Gallery');
  await expect(
    phone.getControl('View the receipt photo').locator('img'),
  ).toHaveJSProperty('naturalWidth', 360);
  await phone.tap('Save');

  await expect
    .poll(() => listExpenses(company))
    .toMatchObject([{ hasReceipt: true }]);
  await expect(phone.getText('needs your decision')).toHaveCount(0);
});
