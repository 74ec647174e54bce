import RecordMap from './RecordMap';

const first = { id: 'first' };
const second = { id: 'second' };

function createRecordMap(...records) {
  const map = new RecordMap();
  records.forEach(record => map.put(record));
  return map;
}

test('a record that is added to a clone is absent from the original', () => {
  const original = createRecordMap(first);

  original.clone().put(second);

  expect(original.has(second.id)).toBe(false);
});

test('a record that is deleted from a clone stays in the original', () => {
  const original = createRecordMap(first);

  original.clone().delete(first.id);

  expect(original.get(first.id)).toBe(first);
});

test('size counts each present id once', () => {
  const map = createRecordMap(first, second, { ...first });

  map.delete(second.id);
  map.delete(second.id);

  expect(map.size).toBe(1);
});

test('values leaves out the ids that only a clone has', () => {
  const original = createRecordMap();
  original.clone().put(first);

  original.put(second);

  expect(original.values()).toEqual([second]);
});

test('listChangesSince returns the replacements, removals and additions', () => {
  const previous = createRecordMap(first, second, { id: 'unchanged' });
  const replacement = { ...first, pieces: 2 };
  const added = { id: 'added' };
  const current = previous.clone();
  current.put(replacement);
  current.delete(second.id);
  current.put(added);

  expect(current.listChangesSince(previous)).toEqual([
    { before: first, after: replacement },
    { before: second },
    { after: added },
  ]);
});
