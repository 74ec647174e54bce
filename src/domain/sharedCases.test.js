import cases from '../../test/shared-cases.json';
import { normalizeCode, normalizePhone } from './input';
import { getAmountsDue } from './money';
import { getSearchKey } from './search';

// The server's tests read the same file.

test.each(cases.amountDue)('getAmountsDue when $name', shipment => {
  expect(getAmountsDue(shipment)).toMatchObject(shipment.expected);
});

test.each(cases.searchKey)('getSearchKey($input)', ({ input, expected }) => {
  expect(getSearchKey(input)).toBe(expected);
});

test.each(cases.phone)('normalizePhone($input)', ({ input, expected }) => {
  expect(normalizePhone(input)).toBe(expected);
});

test.each(cases.code)('normalizeCode($input)', ({ input, expected }) => {
  expect(normalizeCode(input)).toBe(expected);
});
