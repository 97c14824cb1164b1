import { EMPTY_STATE } from '../../domain/emptyState';
import { buildCravings, buildSlip, buildState } from '../../test/builders';
import { createFakeKeyValueStore } from '../../test/fakeKeyValueStore';
import { createTestDependencies, loadStore, readStoredState } from '../../test/fakeServices';
import { createCallLimit } from '../../test/faults';

const OLD_RECORDS = { slips: [buildSlip()], cravings: buildCravings(600) };
const NEW_RECORDS = { slips: [buildSlip(), buildSlip()], cravings: buildCravings(1100) };

async function restartAfterInterruptedCommit(values, allowedWriteCount) {
  const beforeWrite = createCallLimit(allowedWriteCount);
  const store = await loadStore(createFakeKeyValueStore({ values, beforeWrite }));
  await store.commitChanges(() => NEW_RECORDS).catch(() => {});
  return loadStore(createFakeKeyValueStore({ values }));
}

// The commit makes 8 writes: 4 chunks, the manifest, and 3 removals.
test.each([
  ...[0, 1, 2, 3, 4].map((writeCount) => [writeCount, 'old', OLD_RECORDS]),
  ...[5, 6, 7, 8].map((writeCount) => [writeCount, 'new', NEW_RECORDS]),
])(
  'a process killed after %d writes restarts with the whole %s state',
  async (writeCount, _name, expectedRecords) => {
    const { services } = await createTestDependencies(OLD_RECORDS);

    const store = await restartAfterInterruptedCommit(services.keyValueStore.values, writeCount);

    expect([store.getStatus(), store.getState()]).toEqual(['ready', buildState(expectedRecords)]);
  },
);

test('a process killed during the first commit restarts as a fresh install', async () => {
  const store = await restartAfterInterruptedCommit(new Map(), 2);

  expect([store.getStatus(), store.getState()]).toEqual(['ready', EMPTY_STATE]);
});

test('the next commit removes the chunks of an interrupted one', async () => {
  const values = new Map();
  const store = await restartAfterInterruptedCommit(values, 3);

  await store.commitChanges(() => ({ badges: [] }));

  expect([...values.keys()]).toEqual(['sugartide:manifest']);
});

describe('a rejected manifest that iOS keeps in memory', () => {
  function rejectAfterStoring(keyValueStore) {
    return jest.spyOn(keyValueStore, 'setItem').mockImplementationOnce(async (key, value) => {
      keyValueStore.values.set(key, value);
      throw new Error('Failed to write manifest file');
    });
  }

  test('is replaced by the previous manifest', async () => {
    const { store, services } = await createTestDependencies(OLD_RECORDS);
    rejectAfterStoring(services.keyValueStore);

    await expect(store.commitChanges(() => NEW_RECORDS)).rejects.toThrow('Failed to write');

    expect(await readStoredState(services)).toEqual(buildState(OLD_RECORDS));
  });

  test('is replaced before the next commit writes chunks, if the first rollback failed', async () => {
    const { store, services } = await createTestDependencies(OLD_RECORDS);
    rejectAfterStoring(services.keyValueStore).mockRejectedValueOnce(new Error('I/O error'));
    await store.commitChanges(() => NEW_RECORDS).catch(() => {});
    jest.spyOn(services.keyValueStore, 'multiSet').mockRejectedValue(new Error('I/O error'));

    await store.commitChanges(() => NEW_RECORDS).catch(() => {});

    expect(await readStoredState(services)).toEqual(buildState(OLD_RECORDS));
  });
});
