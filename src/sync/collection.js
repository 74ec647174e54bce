import RecordMap from './RecordMap';
import { splitIntoChunks } from './splitIntoChunks';

// A chunk whose current records fill less of it than this is due for compaction.
const MIN_FILL_RATIO = 0.75;

/**
 * Holds the records of one type, stored up to `chunkSize` to a key: Android
 * cannot read a value near 2 MB, and a key per record makes a cold start slow.
 *
 * The keys are a log. A change appends chunks, so its cost does not depend on
 * where the older copies are, and the copy in the last chunk is the current one.
 * Each change also compacts a few sparse chunks into the ones that it appends.
 */
export function createCollection(keyPrefix, chunkSize) {
  let records = new RecordMap();
  const chunks = new Set();
  const currentChunksById = new Map();
  let nextIndex = 0;

  function addChunk(index, copies) {
    const chunk = { index, copies, currentCount: copies.length };
    chunks.add(chunk);
    nextIndex = index + 1;
    copies.forEach(record => {
      const previousChunk = currentChunksById.get(record.id);
      if (previousChunk) {
        previousChunk.currentCount -= 1;
      }
      currentChunksById.set(record.id, chunk);
      records.put(record);
    });
  }

  async function load(storage, allKeys) {
    const indexes = allKeys
      .filter(key => key.startsWith(keyPrefix))
      .map(key => Number(key.slice(keyPrefix.length)))
      .sort((first, second) => first - second);
    const values = await storage.read(indexes.map(index => keyPrefix + index));
    indexes.forEach((index, position) =>
      addChunk(index, values[position] ?? []),
    );
  }

  /** Includes the chunks with an outdated copy, which a load would restore. */
  function listChunksContaining(ids) {
    return ids.size === 0
      ? []
      : Array.from(chunks).filter(({ copies }) =>
          copies.some(({ id }) => ids.has(id)),
        );
  }

  /** Returns the sparsest chunks that hold up to `maxRecordCount` current records together. */
  function listSparseChunks(maxRecordCount) {
    let recordCount = 0;
    return Array.from(chunks)
      .filter(chunk => chunk.currentCount < chunkSize * MIN_FILL_RATIO)
      .sort((first, second) => first.currentCount - second.currentCount)
      .filter(chunk => (recordCount += chunk.currentCount) <= maxRecordCount);
  }

  /**
   * Returns the storage entries of a change, and `commit`, which applies it in
   * memory once they are written. An id in both arguments is kept.
   */
  function prepareChange(upserts, removedIds) {
    const knownRemovedIds = new Set(removedIds.filter(id => records.has(id)));
    if (upserts.length === 0 && knownRemovedIds.size === 0) {
      return { entries: {}, commit() {} };
    }
    const changedIds = new Set([
      ...knownRemovedIds,
      ...upserts.map(record => record.id),
    ]);
    const deletedChunks = new Set([
      ...listChunksContaining(knownRemovedIds),
      ...listSparseChunks(chunkSize + upserts.length),
    ]);
    const movedRecords = Array.from(deletedChunks)
      .flatMap(chunk => chunk.copies)
      .filter(
        copy => copy === records.get(copy.id) && !changedIds.has(copy.id),
      );
    const appendedChunks = splitIntoChunks(
      [...movedRecords, ...upserts],
      chunkSize,
    );

    const entries = {};
    deletedChunks.forEach(({ index }) => {
      entries[keyPrefix + index] = null;
    });
    appendedChunks.forEach((copies, offset) => {
      entries[keyPrefix + (nextIndex + offset)] = copies;
    });

    function commit() {
      records = records.clone();
      knownRemovedIds.forEach(id => {
        records.delete(id);
        currentChunksById.delete(id);
      });
      deletedChunks.forEach(chunk => chunks.delete(chunk));
      appendedChunks.forEach(copies => addChunk(nextIndex, copies));
    }

    return { entries, commit };
  }

  return { load, prepareChange, getRecords: () => records };
}
