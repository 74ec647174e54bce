import { insertNewestFirst } from './ordering';

const toRecords = days => days.map(day => ({ date: `2027-01-${day}` }));

test('added records take their positions before, between and after the sorted ones', () => {
  const merged = insertNewestFirst(
    toRecords([20, 12]),
    toRecords([15, 10, 25]),
    'date',
  );

  expect(merged).toEqual(toRecords([25, 20, 15, 12, 10]));
});
