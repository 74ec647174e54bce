import { createRangeMatcher, getKabulDay, getRangeEndingOn } from './calendar';

test.each([
  ['2027-01-10T19:29:59Z', '2027-01-10'],
  ['2027-01-10T19:30:00Z', '2027-01-11'],
])('%s is on %s in Kabul', (timestamp, day) => {
  expect(getKabulDay(timestamp)).toBe(day);
});

test.each([
  ['2027-01-10T19:29:59.999999Z', false],
  ['2027-01-10T19:30:00Z', true],
  ['2027-01-10T19:30:00.000123Z', true],
  ['2027-01-11T19:30:00Z', false],
])('the range of 11 January holds %s: %s', (timestamp, expected) => {
  const isInRange = createRangeMatcher(getRangeEndingOn('2027-01-11', 1));

  expect(isInRange(timestamp)).toBe(expected);
});

test('a range counts both of its ends', () => {
  expect(getRangeEndingOn('2027-01-03', 7).from).toBe('2026-12-28');
});
