/** Selects from today back to the first day of the month two months ago. */
export default async function selectLongRange(phone) {
  const days = phone.sheet.getByRole('button', {
    name: /^\p{Nd}+ /u,
    disabled: false,
  });
  await phone.tap(phone.t('calendar.custom'));
  await phone.tap(days.last());
  await phone.tap(phone.t('calendar.previousMonth'));
  await phone.tap(phone.t('calendar.previousMonth'));
  await phone.tap(days.first());
  await phone.tap(phone.t('common.apply'));
}
