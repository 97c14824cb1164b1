import { deleteOrphanedFiles } from '../../actions/startup';
import { buildReasonCards } from '../../test/builders';
import { createTestDependencies, listPhotoContents } from '../../test/fakeServices';

async function runWithOrphanedPhoto(stateOverrides) {
  const dependencies = await createTestDependencies(stateOverrides);
  await dependencies.services.documentFiles.copyFile('orphan', 'photos/orphan.jpg');
  await deleteOrphanedFiles(dependencies);
  return dependencies.services;
}

test('deletes only the photos that no record refers to', async () => {
  const services = await runWithOrphanedPhoto({ reasonCards: buildReasonCards(1) });

  expect(listPhotoContents(services)).toEqual(['photos/card-0.jpg']);
});

test.each([
  ['the load was empty', { targets: [], settings: { disclaimerAcceptedAt: null } }],
  ['an unreadable value is retained', { retainedKeys: ['sugartide:skips:1:0'] }],
])('keeps every photo when %s', async (_description, stateOverrides) => {
  const services = await runWithOrphanedPhoto(stateOverrides);

  expect(listPhotoContents(services)).toEqual(['orphan']);
});

test('keeps the picker’s cache while a draft awaits its photo', async () => {
  const services = await runWithOrphanedPhoto({ photoDraft: { href: '/reasons/new', values: {} } });

  expect(services.photoPicker.clearCache).not.toHaveBeenCalled();
});
