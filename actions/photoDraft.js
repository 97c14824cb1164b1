// A photo form is persisted as `photoDraft` ({ href, values }) before the picker opens, because
// Android may destroy the app during capture. The draft owns the picked file until the form saves.
import { commitPhotoChanges, createPhotoPath, deleteUnusedPhotos } from './photoFiles';

/** `reason` is "cameraDenied", "cameraUnavailable" or "libraryUnavailable". */
class PhotoPickerError extends Error {
  constructor(reason, cause) {
    super(`Photo picker failed: reason=${reason}`, { cause });
    this.name = 'PhotoPickerError';
    this.reason = reason;
  }
}

async function launchPicker(photoPicker, source) {
  if (source === 'library') {
    return photoPicker.launchLibrary().catch((error) => {
      throw new PhotoPickerError('libraryUnavailable', error);
    });
  }
  if (!(await photoPicker.requestCameraPermission())) {
    throw new PhotoPickerError('cameraDenied');
  }
  return photoPicker.launchCamera().catch((error) => {
    // Android 7 to 9 ask for the storage permission inside the launch.
    const isDenied = error.code === 'ERR_USER_REJECTED_PERMISSIONS';
    throw new PhotoPickerError(isDenied ? 'cameraDenied' : 'cameraUnavailable', error);
  });
}

async function importPhotoIntoDraft(dependencies, sourceUri) {
  const { services } = dependencies;
  const photoPath = createPhotoPath(services);
  try {
    await services.documentFiles.copyFile(await services.images.encodeJpeg(sourceUri), photoPath);
    await commitPhotoChanges(dependencies, ({ photoDraft }) => ({
      photoDraft: photoDraft && { ...photoDraft, values: { ...photoDraft.values, photoPath } },
    }));
  } finally {
    await deleteUnusedPhotos(dependencies, [photoPath]);
    await services.photoPicker.clearCache();
  }
}

/**
 * Imports a photo from `source` ("camera" or "library") into the draft. Cancelling changes no
 * photo.
 */
export async function pickDraftPhoto(dependencies, source, photoDraft) {
  await commitPhotoChanges(dependencies, () => ({ photoDraft }));
  const sourceUri = await launchPicker(dependencies.services.photoPicker, source);
  if (sourceUri) {
    await importPhotoIntoDraft(dependencies, sourceUri);
  }
}

/** Imports the photo that was picked while Android had destroyed the app, if there is one. */
export async function recoverDraftPhoto(dependencies) {
  const sourceUri = await dependencies.services.photoPicker.getPendingUri();
  if (sourceUri) {
    await importPhotoIntoDraft(dependencies, sourceUri);
  }
}

export function discardPhotoDraft(dependencies, href) {
  return commitPhotoChanges(dependencies, ({ photoDraft }) =>
    photoDraft?.href === href ? { photoDraft: null } : {},
  );
}
