import { EXPORT_DIRECTORY, PHOTO_DIRECTORY } from '../constants/files';
import { deleteUnusedPhotos } from './photoFiles';

/** Deletes earlier exports, and what an interrupted import, deletion or restore left behind. */
export async function deleteOrphanedFiles(dependencies) {
  const { store, services } = dependencies;
  const { settings, retainedKeys, photoDraft } = store.getState();
  // The picker's cache may hold the photo of a draft that is about to be recovered.
  if (photoDraft) {
    return;
  }
  // Damaged storage can look like a fresh install, and an unreadable record may own a photo.
  if (settings.disclaimerAcceptedAt !== null && retainedKeys.length === 0) {
    await deleteUnusedPhotos(dependencies, await services.documentFiles.listFiles(PHOTO_DIRECTORY));
  }
  await services.photoPicker.clearCache();
  await services.cacheFiles.deleteDirectory(EXPORT_DIRECTORY);
}
