import * as ImagePicker from 'expo-image-picker';
import { createPhotoPicker } from '../../services/photoPicker';

jest.mock('expo-image-picker');

const PICKED_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/ImagePicker/1.heic' }] };

const cacheFiles = { deleteDirectory: jest.fn() };
const photoPicker = createPhotoPicker(cacheFiles);

test.each([
  ['launchCamera', ImagePicker.launchCameraAsync],
  ['launchLibrary', ImagePicker.launchImageLibraryAsync],
])('%s asks for one image and returns its URI', async (methodName, nativeFunction) => {
  nativeFunction.mockResolvedValue(PICKED_RESULT);

  expect(await photoPicker[methodName]()).toBe('file:///cache/ImagePicker/1.heic');
  expect(nativeFunction).toHaveBeenCalledWith({ mediaTypes: ['images'] });
});

test('launchLibrary requests no permission', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);

  await photoPicker.launchLibrary();

  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [PICKED_RESULT, 'file:///cache/ImagePicker/1.heic'],
  [{ canceled: true, assets: null }, null],
  [{ code: 'ERR_FAILED_TO_WRITE_FILE', message: 'Failed' }, null],
  [null, null],
])('getPendingUri maps the result %j to %s', async (result, expectedUri) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await photoPicker.getPendingUri()).toBe(expectedUri);
});

test.each([
  ['denied', true],
  ['undetermined', false],
  ['granted', false],
])('isCameraDenied maps the status %s to %s', async (status, isExpectedDenied) => {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ status });

  expect(await photoPicker.isCameraDenied()).toBe(isExpectedDenied);
});

test('requestCameraPermission returns whether it was granted', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });

  expect(await photoPicker.requestCameraPermission()).toBe(false);
});

test('clearCache deletes the picker’s and the manipulator’s directories', async () => {
  await photoPicker.clearCache();

  expect(cacheFiles.deleteDirectory.mock.calls).toEqual([['ImagePicker'], ['ImageManipulator']]);
});
