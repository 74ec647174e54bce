import { createMemoryStorage } from '../../test/memoryStorage';
import { createCollection } from './collection';
import { createUserStorage } from './userStorage';

const KEY_PREFIX = 'parcels:';
const CHUNK_SIZE = 20;
const RECORD_COUNT = 1000;

let storage;
let collection;

function buildRecords(count, version = 1) {
  return Array.from({ length: count }, (_, id) => ({ id, version }));
}

async function applyChange(upserts, removedIds = []) {
  const { entries, commit } = collection.prepareChange(upserts, removedIds);
  await storage.write(entries);
  commit();
}

/** Changes every 50th record, so that each one is in another chunk. */
function buildScatteredChange(round) {
  return buildRecords(RECORD_COUNT, round + 2).filter(
    ({ id }) => id % 50 === (round * 7) % 50,
  );
}

async function applyScatteredChanges() {
  for (let round = 0; round < 200; round++) {
    await applyChange(buildScatteredChange(round));
  }
}

async function reloadCollection() {
  collection = createCollection(KEY_PREFIX, CHUNK_SIZE);
  await collection.load(storage, (await storage.listKeys()).reverse());
  return collection.getRecords();
}

async function readChunks() {
  return storage.read(await storage.listKeys());
}

beforeEach(async () => {
  storage = createUserStorage(createMemoryStorage(), 'user');
  collection = createCollection(KEY_PREFIX, CHUNK_SIZE);
  await applyChange(buildRecords(RECORD_COUNT));
});

test('a scattered change writes a small multiple of its own records', () => {
  const upserts = buildScatteredChange(0);

  const { entries } = collection.prepareChange(upserts, []);

  expect(Object.values(entries).flat().length).toBeLessThan(3 * upserts.length);
});

test('a change without records writes nothing', () => {
  expect(collection.prepareChange([], ['unknown']).entries).toEqual({});
});

test('a load returns the last copy of each record', async () => {
  await applyScatteredChanges();
  const expectedRecords = collection.getRecords().values();

  const records = await reloadCollection();

  expect(expectedRecords.map(({ id }) => records.get(id))).toEqual(
    expectedRecords,
  );
});

test('outdated copies stay fewer than the records', async () => {
  await applyScatteredChanges();

  expect((await readChunks()).flat().length).toBeLessThan(2 * RECORD_COUNT);
});

test('single changes do not take a key each', async () => {
  for (const record of buildRecords(200, 2)) {
    await applyChange([record]);
  }

  expect((await readChunks()).length).toBeLessThan(
    (1.5 * RECORD_COUNT) / CHUNK_SIZE,
  );
});

test('a load does not restore a removed record from an outdated copy', async () => {
  await applyChange([{ id: 0, version: 2 }]);
  await reloadCollection();

  await applyChange([], [0]);

  expect((await reloadCollection()).has(0)).toBe(false);
});

test('a removal keeps the other records of its chunk', async () => {
  await applyChange([], [0]);

  expect((await reloadCollection()).size).toBe(RECORD_COUNT - 1);
});

test('a record that is both removed and upserted is kept', async () => {
  await applyChange([{ id: 0, version: 2 }], [0]);

  expect((await reloadCollection()).get(0)).toEqual({ id: 0, version: 2 });
});

test('smaller chunks with gaps between their keys survive compaction', async () => {
  storage = createUserStorage(createMemoryStorage(), 'user');
  const [first, second, third] = buildRecords(3);
  await storage.write({ 'parcels:2': [first], 'parcels:10': [second] });
  await reloadCollection();

  await applyChange([third]);

  expect((await reloadCollection()).values()).toEqual([first, second, third]);
});
