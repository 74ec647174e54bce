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

/** Finds by binary search the first of `sortedRecords` whose `field` is not later than `date`. */
function findDateIndex(sortedRecords, field, date) {
  let [low, high] = [0, sortedRecords.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (sortedRecords[middle][field] > date) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function insertNewestFirst(sortedRecords, addedRecords, field) {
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

/**
 * Returns `sortedRecords` with `changes` applied, without sorting them again:
 * Hermes has no fast path for a list that is nearly in order.
 *
 * @param {{before?: object, after?: object}[]} changes
 */
export function updateNewestFirst(sortedRecords, changes, field) {
  const kept = sortedRecords.slice();
  const added = [];
  changes.forEach(({ before, after }) => {
    const keepsIndex = before?.[field] === after?.[field];
    if (before) {
      const start = findDateIndex(sortedRecords, field, before[field]);
      kept[sortedRecords.indexOf(before, start)] = keepsIndex ? after : null;
    }
    if (after && !keepsIndex) {
      added.push(after);
    }
  });
  const remaining = kept.includes(null) ? kept.filter(Boolean) : kept;
  return insertNewestFirst(remaining, added, field);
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
