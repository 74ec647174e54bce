/** Opens the New expense form and fills it. `amount` is the typed text. */
export default async function fillFuelExpense(phone, amount) {
  await phone.openRoute('Expenses');
  await phone.tap(phone.t('expenses.new'));
  await phone.tap(phone.t('expenses.categories.fuel'));
  await phone.fill(phone.t('common.amount'), amount);
}
