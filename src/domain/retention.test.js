import { getHistoryParams } from './retention';

const TODAY = '2027-01-11';

test('history starts where the cache ends', () => {
  expect(getHistoryParams({}, TODAY).to).toBe('2026-12-12');
});

test('open statuses have no history', () => {
  expect(getHistoryParams({ statuses: ['pending'] }, TODAY)).toBeNull();
});
