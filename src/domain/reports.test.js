import { addDays } from './calendar';
import { groupNetByPeriod } from './reports';

function buildDays(count) {
  return Array.from({ length: count }, (_, index) => ({
    date: addDays('2026-01-01', index),
    revenue: 100,
    expenses: 30,
  }));
}

test('a month keeps one period for each day', () => {
  expect(groupNetByPeriod(buildDays(31))).toHaveLength(31);
});

test('a longer range becomes weeks, of which the first can be partial', () => {
  const periods = groupNetByPeriod(buildDays(32));

  expect(periods[0]).toEqual({
    from: '2026-01-01',
    to: '2026-01-04',
    net: 280,
  });
  expect(periods.at(-1)).toEqual({
    from: '2026-01-26',
    to: '2026-02-01',
    net: 490,
  });
});

describe.each([1, 32, 217, 218, 731])('%i days', count => {
  const periods = groupNetByPeriod(buildDays(count));

  test('fit one chart', () => {
    expect(periods.length).toBeLessThanOrEqual(31);
  });

  test('keep their sum', () => {
    expect(periods.reduce((sum, { net }) => sum + net, 0)).toBe(count * 70);
  });
});
