import { EXPORT_DIRECTORY, PHOTO_DIRECTORY } from '../constants/files';
import { EMPTY_STATE } from '../domain/emptyState';

/** Deletes every record, readable or not, and then every file. */
export async function deleteAllData({ store, services }) {
  await store.overwriteState(() => EMPTY_STATE);
  await Promise.all([
    services.documentFiles.deleteDirectory(PHOTO_DIRECTORY),
    services.cacheFiles.deleteDirectory(EXPORT_DIRECTORY),
    services.photoPicker.clearCache(),
    services.images.clearCaches(),
  ]);
}
