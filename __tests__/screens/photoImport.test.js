import { screen } from '@testing-library/react-native';
import { listPhotoContents, readStoredState } from '../../test/fakeServices';
import { failStorageWrites } from '../../test/faults';
import { renderApp, restartApp } from '../../test/renderApp';
import { pressButton, typeText } from '../../test/userActions';

let services;

beforeEach(async () => {
  services = await renderApp({}, '/reasons/new');
  await typeText('Caption (optional)', 'Summer hike');
});

test.each([
  ['Take photo', 'camera.heic.jpg'],
  ['Choose photo', 'library.heic.jpg'],
])(
  '"%s" stores the re-encoded photo under a relative path',
  async (buttonName, expectedContent) => {
    await pressButton(buttonName);
    await pressButton('Save');

    const [{ photoPath }] = (await readStoredState(services)).reasonCards;
    expect(photoPath).toMatch(/^photos\/[\w-]+\.jpg$/);
    expect(String(services.documentFiles.files.get(photoPath))).toBe(expectedContent);
  },
);

test('clears the picker’s cache after an import', async () => {
  services.photoPicker.clearCache.mockClear();

  await pressButton('Take photo');

  expect(services.photoPicker.clearCache).toHaveBeenCalledTimes(1);
});

test('keeps only the latest of two picked photos', async () => {
  await pressButton('Take photo');
  await pressButton('Choose photo');

  expect(listPhotoContents(services)).toEqual(['library.heic.jpg']);
});

test('leaves no file and no draft after the form is discarded', async () => {
  await pressButton('Take photo');

  await pressButton('Close');
  await pressButton('Discard');

  expect(listPhotoContents(services)).toEqual([]);
  expect((await readStoredState(services)).photoDraft).toBeNull();
});

test('keeps the current photo and shows no message when the picker is cancelled', async () => {
  await pressButton('Take photo');
  services.photoPicker.launchLibrary.mockResolvedValue(null);

  await pressButton('Choose photo');

  expect(screen.getByLabelText('Your photo')).toBeVisible();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('explains a camera permission that is denied at the prompt', async () => {
  services.photoPicker.requestCameraPermission.mockResolvedValue(false);

  await pressButton('Take photo');

  expect(screen.getByRole('alert')).toHaveTextContent(/isn’t allowed to use the camera/);
});

test.each([
  ['ERR_USER_REJECTED_PERMISSIONS', /isn’t allowed to use the camera/],
  ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', /camera didn’t open/],
])('explains a camera launch rejected with %s', async (code, expectedMessage) => {
  services.photoPicker.launchCamera.mockRejectedValue({ code });

  await pressButton('Take photo');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('explains a refused library and still offers the camera', async () => {
  services.photoPicker.launchLibrary.mockRejectedValue(new Error('Permission denied'));

  await pressButton('Choose photo');

  expect(screen.getByRole('alert')).toHaveTextContent(/photo access in Settings/);
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('reports a full disk and deletes the partial file', async () => {
  jest.spyOn(services.documentFiles, 'copyFile').mockImplementation(async (_sourceUri, path) => {
    services.documentFiles.files.set(path, Buffer.from('partial'));
    throw new Error('ENOSPC');
  });

  await pressButton('Take photo');

  expect(screen.getByRole('alert')).toHaveTextContent(/free space/);
  expect(listPhotoContents(services)).toEqual([]);
});

test('keeps the photo when the save fails', async () => {
  await pressButton('Take photo');
  failStorageWrites(services);

  await pressButton('Save');

  expect(listPhotoContents(services)).toEqual(['camera.heic.jpg']);
});

test('disables Save while a photo is being imported', async () => {
  jest.spyOn(services.images, 'encodeJpeg').mockReturnValue(new Promise(() => {}));

  await pressButton('Take photo');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('asks for a photo when there is none', async () => {
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Add a photo first.');
});

test('restores the photo and the draft after Android destroys the app during capture', async () => {
  services.photoPicker.launchCamera.mockReturnValue(new Promise(() => {}));
  await pressButton('Take photo');
  services.photoPicker.getPendingUri.mockResolvedValueOnce('pending.heic');

  await restartApp(services);
  await pressButton('Save');

  expect((await readStoredState(services)).reasonCards).toMatchObject([{ caption: 'Summer hike' }]);
  expect(listPhotoContents(services)).toEqual(['pending.heic.jpg']);
});
