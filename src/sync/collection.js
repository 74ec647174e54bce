/**
 * Holds the records of one type, stored `chunkSize` to a key: Android cannot
 * read a value near 2 MB, and a key per record makes a cold start slow. An id
 * keeps its chunk, so one change rewrites one key.
 */
export function createCollection(keyPrefix, chunkSize) {
  let records = new Map();
  const chunks = new Map();
  const chunkIndexes = new Map();
  let lastChunkIndex = 0;

  function setChunk(index, chunk) {
    chunks.set(index, chunk);
    lastChunkIndex = Math.max(lastChunkIndex, index);
  }

  async function load(storage, allKeys) {
    const keys = allKeys.filter(key => key.startsWith(keyPrefix));
    (await storage.read(keys)).forEach((chunk, position) => {
      const index = Number(keys[position].slice(keyPrefix.length));
      setChunk(index, chunk ?? []);
      chunk?.forEach(record => {
        records.set(record.id, record);
        chunkIndexes.set(record.id, index);
      });
    });
  }

  /**
   * Returns the storage entries of a change, and `commit`, which applies it in
   * memory once they are written. An id in both arguments is kept.
   */
  function prepareChange(upserts, removedIds) {
    const changedChunks = new Map();
    const upsertIndexes = new Map();
    let appendIndex = lastChunkIndex;

    function editChunk(index) {
      if (!changedChunks.has(index)) {
        const chunk = chunks.get(index) ?? [];
        changedChunks.set(index, new Map(chunk.map(row => [row.id, row])));
      }
      return changedChunks.get(index);
    }

    function findChunkIndex(id) {
      const index = upsertIndexes.get(id) ?? chunkIndexes.get(id);
      if (index !== undefined) {
        return index;
      }
      if (editChunk(appendIndex).size >= chunkSize) {
        appendIndex += 1;
      }
      return appendIndex;
    }

    const knownRemovedIds = removedIds.filter(id => chunkIndexes.has(id));
    knownRemovedIds.forEach(id => editChunk(chunkIndexes.get(id)).delete(id));
    upserts.forEach(record => {
      const index = findChunkIndex(record.id);
      upsertIndexes.set(record.id, index);
      editChunk(index).set(record.id, record);
    });

    const entries = {};
    changedChunks.forEach((chunk, index) => {
      entries[keyPrefix + index] =
        chunk.size > 0 ? Array.from(chunk.values()) : null;
    });

    function commit() {
      if (changedChunks.size === 0) {
        return;
      }
      records = new Map(records);
      knownRemovedIds.forEach(id => {
        records.delete(id);
        chunkIndexes.delete(id);
      });
      upserts.forEach(record => {
        records.set(record.id, record);
        chunkIndexes.set(record.id, upsertIndexes.get(record.id));
      });
      changedChunks.forEach((_chunk, index) =>
        setChunk(index, entries[keyPrefix + index] ?? []),
      );
    }

    return { entries, commit };
  }

  return { load, prepareChange, getRecords: () => records };
}
