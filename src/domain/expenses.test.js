import { getExpenseDateBlocker } from './expenses';

test("an expense may carry Kabul's date while UTC is a day behind", () => {
  const now = Date.parse('2027-01-10T20:00:00Z');

  expect(getExpenseDateBlocker('2027-01-11', now)).toBeNull();
});
