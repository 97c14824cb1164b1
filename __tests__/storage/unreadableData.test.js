import { buildCravings, buildSlip } from '../../test/builders';
import { createTestDependencies, loadStore } from '../../test/fakeServices';
import { findChunkKey, truncateChunk } from '../../test/faults';

const MANIFEST_KEY = 'sugartide:manifest';

let keyValueStore;

beforeEach(async () => {
  const { store, services } = await createTestDependencies({ cravings: buildCravings(600) });
  await store.commitChanges(() => ({ slips: [buildSlip()] }));
  keyValueStore = services.keyValueStore;
});

test.each([
  ['a truncated chunk', () => truncateChunk(keyValueStore, 'slips')],
  ['a missing chunk', () => keyValueStore.values.delete(findChunkKey(keyValueStore, 'slips'))],
  [
    'a chunk that is not an array',
    () => keyValueStore.values.set(findChunkKey(keyValueStore, 'slips'), '{}'),
  ],
  ['a truncated manifest', () => keyValueStore.values.set(MANIFEST_KEY, '{"formatVersion":1,')],
  [
    'a manifest without collections',
    () => keyValueStore.values.set(MANIFEST_KEY, '{"formatVersion":1}'),
  ],
  ['a missing manifest', () => keyValueStore.values.delete(MANIFEST_KEY)],
  [
    'a rejected read',
    () => jest.spyOn(keyValueStore, 'getItem').mockRejectedValue(new Error('I/O error')),
  ],
])('reports %s as unreadable', async (_description, corruptStorage) => {
  corruptStorage();

  expect((await loadStore(keyValueStore)).getStatus()).toBe('unreadable');
});

test('rejects commits while data is unreadable', async () => {
  truncateChunk(keyValueStore, 'slips');
  const store = await loadStore(keyValueStore);

  await expect(store.commitChanges(() => ({ slips: [] }))).rejects.toThrow('received unreadable');
});

test('reads the other chunks of a collection with one unreadable chunk', async () => {
  truncateChunk(keyValueStore, 'cravings');

  expect((await loadStore(keyValueStore)).getState().cravings).toHaveLength(100);
});

test('reads every record when only the manifest is unreadable', async () => {
  const expectedState = (await loadStore(keyValueStore)).getState();
  keyValueStore.values.set(MANIFEST_KEY, '');

  expect((await loadStore(keyValueStore)).getState()).toEqual(expectedState);
});

test('retains an unreadable value through an overwrite and later commits', async () => {
  const key = truncateChunk(keyValueStore, 'slips');
  const expectedValue = keyValueStore.values.get(key);

  await (await loadStore(keyValueStore)).overwriteState(() => ({}));
  await (await loadStore(keyValueStore)).commitChanges(() => ({ slips: [buildSlip()] }));

  expect(keyValueStore.values.get(key)).toBe(expectedValue);
});

test('keeps a newer version’s manifest when an overwrite fails', async () => {
  keyValueStore.values.set(MANIFEST_KEY, '{"formatVersion":2}');
  const store = await loadStore(keyValueStore);
  jest.spyOn(keyValueStore, 'setItem').mockRejectedValueOnce(new Error('I/O error'));

  await store.overwriteState(() => ({})).catch(() => {});

  expect((await loadStore(keyValueStore)).getStatus()).toBe('newerVersion');
});
