import { buildCravings } from '../../test/builders';
import { createTestDependencies, loadStore, readStoredState } from '../../test/fakeServices';

// JSON escapes a control character as 6 bytes, the most for any code point.
const LONGEST_TEXT = { note: '\u0001'.repeat(280), place: '\u0001'.repeat(40) };

test('saves and loads 20,000 cravings of the largest size within Android’s read limit', async () => {
  const { services } = await createTestDependencies({
    cravings: buildCravings(20_000, LONGEST_TEXT),
  });

  expect((await readStoredState(services)).cravings).toHaveLength(20_000);
});

test('fits two revisions of 20,000 cravings of the largest size in the 256 MB database', async () => {
  const { services } = await createTestDependencies({
    cravings: buildCravings(20_000, LONGEST_TEXT),
  });

  const byteCount = Buffer.byteLength([...services.keyValueStore.values.values()].join(''));

  expect(2 * byteCount).toBeLessThan(256_000_000);
});

test('keeps the manifest within the 1,024 characters that iOS writes atomically', async () => {
  const { keyValueStore } = (await createTestDependencies()).services;
  const manifest = JSON.parse(await keyValueStore.getItem('sugartide:manifest'));
  await keyValueStore.setItem(
    'sugartide:manifest',
    JSON.stringify({ ...manifest, revision: 1e12 }),
  );
  const store = await loadStore(keyValueStore);

  await store.overwriteState(() => ({}));

  expect((await keyValueStore.getItem('sugartide:manifest')).length).toBeLessThanOrEqual(1024);
});
