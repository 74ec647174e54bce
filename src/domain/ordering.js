/** Returns a comparator that puts the latest ISO date in `field` first. */
function compareNewestFirst(field) {
  return (first, second) => {
    if (first[field] === second[field]) {
      return 0;
    }
    return first[field] < second[field] ? 1 : -1;
  };
}

export function sortNewestFirst(records, field) {
  return Array.from(records).sort(compareNewestFirst(field));
}

/**
 * Returns `sortedRecords` with `addedRecords` in their positions. Hermes has no
 * fast path for sorting a list that is nearly in order.
 */
export function insertNewestFirst(sortedRecords, addedRecords, field) {
  const merged = [];
  let index = 0;
  sortNewestFirst(addedRecords, field).forEach(added => {
    while (sortedRecords[index]?.[field] > added[field]) {
      merged.push(sortedRecords[index++]);
    }
    merged.push(added);
  });
  return merged.concat(sortedRecords.slice(index));
}

export function sortByText(records, field) {
  return Array.from(records).sort((first, second) =>
    first[field].localeCompare(second[field]),
  );
}

/** Returns the `count` newest of `records` without sorting them all. */
export function selectNewest(records, field, count) {
  const compare = compareNewestFirst(field);
  const newest = [];
  records.forEach(record => {
    if (newest.length < count || record[field] > newest[count - 1][field]) {
      newest.push(record);
      newest.sort(compare).splice(count);
    }
  });
  return newest;
}
