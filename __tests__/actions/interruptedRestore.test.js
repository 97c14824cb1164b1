import { restoreBackup } from '../../actions/backup';
import { deleteOrphanedFiles } from '../../actions/startup';
import {
  createBackupText,
  createPickedFile,
  ignoreProgress,
  inlinePhotos,
} from '../../test/backupFiles';
import { buildReasonCards, buildSecondTarget, buildState } from '../../test/builders';
import { COMPLETE_RECORDS } from '../../test/completeRecords';
import { createFakeFileStore } from '../../test/fakeFileStore';
import { createFakeKeyValueStore } from '../../test/fakeKeyValueStore';
import { createTestDependencies, listPhotoContents, loadStore } from '../../test/fakeServices';
import { createCallLimit } from '../../test/faults';

// The backup has a different photo under this card's path.
const OLD_RECORDS = { targets: [buildSecondTarget()], reasonCards: buildReasonCards(1) };
const OLD_STATE = buildState({
  ...OLD_RECORDS,
  reasonCards: buildReasonCards(1, { photoPath: 'old bytes' }),
});

// A restore writes 4 photos and 10 chunks, then the manifest, then removes 5 chunks and 1 photo.
const COMMIT_WRITE_COUNT = 15;
const WRITE_COUNTS = Array.from({ length: 22 }, (_, writeCount) => writeCount);

async function createOldInstallation() {
  const dependencies = await createTestDependencies(OLD_RECORDS);
  dependencies.services.documentFiles.files.set('photos/card-0.jpg', Buffer.from('old bytes'));
  return dependencies;
}

async function restartAfterInterruptedRestore(allowedWriteCount) {
  const { services } = await createOldInstallation();
  const beforeWrite = createCallLimit(allowedWriteCount);
  const keyValueStore = createFakeKeyValueStore({
    values: services.keyValueStore.values,
    beforeWrite,
  });
  const documentFiles = createFakeFileStore('file:///documents', {
    files: services.documentFiles.files,
    beforeWrite,
  });
  const file = createPickedFile(await createBackupText(COMPLETE_RECORDS));
  await restoreBackup(
    { store: await loadStore(keyValueStore), services: { ...services, documentFiles } },
    file,
    ignoreProgress,
  ).catch(() => {});

  const store = await loadStore(services.keyValueStore);
  await deleteOrphanedFiles({ store, services });
  return {
    state: inlinePhotos(store.getState(), services),
    fileCount: services.documentFiles.files.size,
  };
}

test.each(WRITE_COUNTS.slice(0, COMMIT_WRITE_COUNT))(
  'a process killed after %d writes keeps the whole old data',
  async (writeCount) => {
    expect(await restartAfterInterruptedRestore(writeCount)).toEqual({
      state: OLD_STATE,
      fileCount: 1,
    });
  },
);

test.each(WRITE_COUNTS.slice(COMMIT_WRITE_COUNT))(
  'a process killed after %d writes has the whole backup',
  async (writeCount) => {
    expect(await restartAfterInterruptedRestore(writeCount)).toEqual({
      state: buildState(COMPLETE_RECORDS),
      fileCount: 4,
    });
  },
);

test('a failed read at any offset keeps the old data and leaves no new photo', async () => {
  const { store, services } = await createOldInstallation();
  const file = createPickedFile(await createBackupText(COMPLETE_RECORDS), 100);

  for (let readCount = 0; readCount <= Math.ceil(file.byteCount / 100); readCount += 1) {
    const openReader = () => {
      const reader = file.openReader();
      const countCall = createCallLimit(readCount);
      return {
        ...reader,
        readBytes: (byteCount) => reader.readBytes(byteCount).finally(countCall),
      };
    };

    await expect(
      restoreBackup({ store, services }, { ...file, openReader }, ignoreProgress),
    ).rejects.toThrow('Process terminated');
  }

  expect(inlinePhotos(store.getState(), services)).toEqual(OLD_STATE);
  expect(listPhotoContents(services)).toEqual(['old bytes']);
});
