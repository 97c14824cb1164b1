// The fixtures are files as format version 1 wrote them. Never regenerate them: add a migration.
import { readFileSync } from 'node:fs';
import { restoreBackup } from '../../actions/backup';
import { createPickedFile, ignoreProgress, inlinePhotos } from '../../test/backupFiles';
import { buildActiveCraving, buildState } from '../../test/builders';
import { COMPLETE_RECORDS } from '../../test/completeRecords';
import { createFakeKeyValueStore } from '../../test/fakeKeyValueStore';
import { createTestDependencies, loadStore } from '../../test/fakeServices';
import storedValues from '../../test/fixtures/storage-v1.json';

test('opens stored data of format version 1', async () => {
  const store = await loadStore(
    createFakeKeyValueStore({ values: new Map(Object.entries(storedValues)) }),
  );

  expect(store.getState()).toEqual(
    buildState({
      ...COMPLETE_RECORDS,
      activeCraving: buildActiveCraving(),
      photoDraft: { href: '/reasons/new', values: { photoPath: null, caption: 'Hike' } },
    }),
  );
});

test('restores a backup of format version 1', async () => {
  const { store, services } = await createTestDependencies({ targets: [] });
  const file = createPickedFile(
    readFileSync(require.resolve('../../test/fixtures/backup-v1.jsonl')),
  );

  await restoreBackup({ store, services }, file, ignoreProgress);

  // Each photo in the fixture holds its original path as text.
  expect(inlinePhotos(store.getState(), services)).toEqual(buildState(COMPLETE_RECORDS));
});
