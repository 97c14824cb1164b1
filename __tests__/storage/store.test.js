import { EMPTY_STATE } from '../../domain/emptyState';
import { buildSlip, buildState } from '../../test/builders';
import { createFakeKeyValueStore } from '../../test/fakeKeyValueStore';
import { createTestDependencies, loadStore, readStoredState } from '../../test/fakeServices';
import { failStorageWrites } from '../../test/faults';

function appendSlip({ slips }) {
  return { slips: [...slips, buildSlip()] };
}

test('loads the empty state on a fresh install', async () => {
  const store = await loadStore(createFakeKeyValueStore());

  expect([store.getStatus(), store.getState()]).toEqual(['ready', EMPTY_STATE]);
});

test('reads back every committed collection', async () => {
  const slips = [buildSlip()];
  const { services } = await createTestDependencies({ slips });

  expect(await readStoredState(services)).toEqual(buildState({ slips }));
});

test('computes each of two concurrent commits from the latest state', async () => {
  const { store, services } = await createTestDependencies();

  await Promise.all([store.commitChanges(appendSlip), store.commitChanges(appendSlip)]);

  expect((await readStoredState(services)).slips).toHaveLength(2);
});

test('commits a collection that became empty', async () => {
  const { store, services } = await createTestDependencies({ slips: [buildSlip()] });

  await store.commitChanges(() => ({ slips: [] }));

  expect((await readStoredState(services)).slips).toEqual([]);
});

test('publishes nothing when the write fails', async () => {
  const { store, services } = await createTestDependencies();
  const listener = jest.fn();
  store.subscribe(listener);
  failStorageWrites(services);

  await expect(store.commitChanges(appendSlip)).rejects.toThrow('disk is full');

  expect(store.getState().slips).toEqual([]);
  expect(listener).not.toHaveBeenCalled();
});

test('removes superseded chunks', async () => {
  const { store, services } = await createTestDependencies({ slips: [buildSlip()] });

  await store.commitChanges(appendSlip);

  const keys = await services.keyValueStore.getAllKeys();
  expect(keys.filter((key) => key.includes('slips'))).toEqual(['sugartide:slips:2:0']);
});

test('completes the commit when superseded chunks cannot be removed', async () => {
  const { store, services } = await createTestDependencies({ slips: [buildSlip()] });
  jest.spyOn(services.keyValueStore, 'multiRemove').mockRejectedValue(new Error('I/O error'));

  await store.commitChanges(appendSlip);

  expect((await readStoredState(services)).slips).toHaveLength(2);
});

test('starts the next commit only after the previous cleanup', async () => {
  const { store, services } = await createTestDependencies();
  let completeCleanup;
  jest
    .spyOn(services.keyValueStore, 'getAllKeys')
    .mockReturnValueOnce(new Promise((resolve) => (completeCleanup = resolve)));
  await store.commitChanges(appendSlip);

  const secondCommit = store.commitChanges(appendSlip);
  await jest.advanceTimersByTimeAsync(0);
  const slipCountDuringCleanup = store.getState().slips.length;
  completeCleanup([]);
  await secondCommit;

  expect([slipCountDuringCleanup, store.getState().slips.length]).toEqual([1, 2]);
});
