import { updateNewestFirst } from './ordering';

const toRecords = days => days.map(day => ({ date: `2027-01-${day}` }));

test('added records take their positions before, between and after the sorted ones', () => {
  const changes = toRecords([15, 10, 25]).map(after => ({ after }));

  const updated = updateNewestFirst(toRecords([20, 12]), changes, 'date');

  expect(updated).toEqual(toRecords([25, 20, 15, 12, 10]));
});

test('a replaced record keeps its index among those of the same date', () => {
  const sorted = toRecords([20, 15, 15, 15, 12]);
  const after = { ...sorted[2], pieces: 2 };

  const updated = updateNewestFirst(
    sorted,
    [{ before: sorted[2], after }],
    'date',
  );

  expect(updated).toEqual(sorted.with(2, after));
});

test('a record whose date changes moves', () => {
  const sorted = toRecords([20, 15, 12]);
  const [after] = toRecords([10]);

  const updated = updateNewestFirst(
    sorted,
    [{ before: sorted[0], after }],
    'date',
  );

  expect(updated).toEqual(toRecords([15, 12, 10]));
});

test('a removed record leaves no gap', () => {
  const sorted = toRecords([20, 15, 12]);

  const updated = updateNewestFirst(sorted, [{ before: sorted[1] }], 'date');

  expect(updated).toEqual(toRecords([20, 12]));
});
