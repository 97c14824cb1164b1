import { progressPhotoInputSchema } from '../domain/inputSchemas';
import { removeById, requireById, updateById } from '../domain/records';
import { assertDateNotInFuture } from '../domain/timeRules';
import { parseInput } from '../domain/validation';
import { commitPhotoForm } from './photoFiles';

export async function addProgressPhoto(dependencies, input) {
  const fields = parseInput(progressPhotoInputSchema, input);
  assertDateNotInFuture('takenAt', fields.takenAt, Date.now());
  await commitPhotoForm(dependencies, ({ progressPhotos }) => ({
    progressPhotos: [...progressPhotos, { id: dependencies.services.createId(), ...fields }],
  }));
}

export async function editProgressPhoto(dependencies, photoId, input) {
  const fields = parseInput(progressPhotoInputSchema, input);
  await commitPhotoForm(dependencies, ({ progressPhotos }) => {
    if (fields.takenAt !== requireById(progressPhotos, photoId).takenAt) {
      assertDateNotInFuture('takenAt', fields.takenAt, Date.now());
    }
    return { progressPhotos: updateById(progressPhotos, photoId, fields) };
  });
}

export function deleteProgressPhoto(dependencies, photoId) {
  return commitPhotoForm(dependencies, ({ progressPhotos }) => ({
    progressPhotos: removeById(progressPhotos, photoId),
  }));
}
