import { listPhotoPaths, renamePhotoPaths } from '../domain/photos';
import { readBackup } from '../storage/backup/readBackup';
import { writeBackup } from '../storage/backup/writeBackup';
import { createTimestamp } from '../utils/timestamps';
import { createPhotoPath, deleteUnusedPhotos } from './photoFiles';
import { writeAndShareFile } from './sharedFiles';

/** `onProgress` receives a fraction from 0 to 1, here and in restoreBackup. */
export function shareBackup({ store, services }, onProgress) {
  return writeAndShareFile(services, { name: 'backup', extension: 'jsonl' }, (fileWriter) =>
    writeBackup({
      state: store.getState(),
      documentFiles: services.documentFiles,
      fileWriter,
      createdAt: createTimestamp(Date.now()),
      onProgress,
    }),
  );
}

/**
 * Replaces every record and photo, or nothing. Photos get new paths, so that no current file is
 * overwritten.
 */
export async function restoreBackup(dependencies, file, onProgress) {
  const { store, services } = dependencies;
  const previousPaths = listPhotoPaths(store.getState());
  const newPathsByBackupPath = new Map();

  async function writePhoto({ photoPath, base64 }) {
    const newPath = createPhotoPath(services);
    newPathsByBackupPath.set(photoPath, newPath);
    await services.documentFiles.writeBase64(newPath, base64);
  }

  try {
    const { collections, settings } = await readBackup(file, { onPhoto: writePhoto, onProgress });
    await store.overwriteState(() => ({
      ...renamePhotoPaths(collections, newPathsByBackupPath),
      settings,
      activeCraving: null,
      photoDraft: null,
    }));
  } finally {
    await deleteUnusedPhotos(dependencies, [...previousPaths, ...newPathsByBackupPath.values()]);
  }
}
