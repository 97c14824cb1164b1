import { PHOTO_DIRECTORY } from '../constants/files';
import { listPhotoPaths } from '../domain/photos';

export function createPhotoPath(services) {
  return `${PHOTO_DIRECTORY}/${services.createId()}.jpg`;
}

/**
 * Deletes the files in `candidatePaths` that the state does not refer to. It never rejects: the
 * next launch deletes what is left.
 */
export async function deleteUnusedPhotos({ store, services }, candidatePaths) {
  const usedPaths = new Set(listPhotoPaths(store.getState()));
  const unusedPaths = candidatePaths.filter((photoPath) => !usedPaths.has(photoPath));
  if (unusedPaths.length > 0) {
    await Promise.allSettled([
      ...unusedPaths.map((photoPath) => services.documentFiles.deleteFile(photoPath)),
      services.images.clearCaches(),
    ]);
  }
}

/** Like store.commitChanges, and then deletes the photo files that the commit dropped. */
export async function commitPhotoChanges(dependencies, computeChanges) {
  let previousPaths = [];
  await dependencies.store.commitChanges((state) => {
    previousPaths = listPhotoPaths(state);
    return computeChanges(state);
  });
  await deleteUnusedPhotos(dependencies, previousPaths);
}

/** Like commitPhotoChanges, and drops the form's draft in the same commit. */
export function commitPhotoForm(dependencies, computeChanges) {
  return commitPhotoChanges(dependencies, (state) => ({
    ...computeChanges(state),
    photoDraft: null,
  }));
}
