/**
 * A map of records by id that is cheap to clone and to compare, which every
 * change does. Cloning a Map hashes all of its keys again. Here the clones share
 * one index per id, and each has its own array of records.
 */
export default class RecordMap {
  size = 0;
  indexes = new Map();
  records = [];

  clone() {
    const copy = new RecordMap();
    copy.size = this.size;
    copy.indexes = this.indexes;
    copy.records = this.records.slice();
    return copy;
  }

  get(id) {
    return this.records[this.indexes.get(id)];
  }

  has(id) {
    return this.get(id) !== undefined;
  }

  /** Adds `record`, or replaces the one with its id. */
  put(record) {
    let index = this.indexes.get(record.id);
    if (index === undefined) {
      index = this.indexes.size;
      this.indexes.set(record.id, index);
    }
    if (this.records[index] === undefined) {
      this.size += 1;
    }
    this.records[index] = record;
  }

  delete(id) {
    if (this.has(id)) {
      this.records[this.indexes.get(id)] = undefined;
      this.size -= 1;
    }
  }

  keys() {
    return this.values().map(record => record.id);
  }

  values() {
    return this.records.filter(record => record !== undefined);
  }

  /**
   * Returns the `{before, after}` pairs that turn `previous` into this map. An
   * addition has no `before`, and a removal has no `after`.
   */
  listChangesSince(previous) {
    const oldRecords = previous.records;
    const newRecords = this.records;
    const length = Math.max(oldRecords.length, newRecords.length);
    const changes = [];
    for (let index = 0; index < length; index++) {
      if (oldRecords[index] !== newRecords[index]) {
        changes.push({ before: oldRecords[index], after: newRecords[index] });
      }
    }
    return changes;
  }
}
