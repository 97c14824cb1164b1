import * as ImagePicker from 'expo-image-picker';

const PICKER_OPTIONS = { mediaTypes: ['images'] };
// The picker's copy still has its EXIF data.
const CACHE_DIRECTORIES = ['ImagePicker', 'ImageManipulator'];

// `assets` is null after cancellation, and absent from a pending error result.
function getPickedUri(result) {
  return result?.assets?.[0].uri ?? null;
}

export function createPhotoPicker(cacheFiles) {
  return {
    isCameraDenied: async () => (await ImagePicker.getCameraPermissionsAsync()).status === 'denied',
    requestCameraPermission: async () =>
      (await ImagePicker.requestCameraPermissionsAsync()).granted,
    launchCamera: () => ImagePicker.launchCameraAsync(PICKER_OPTIONS).then(getPickedUri),
    launchLibrary: () => ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS).then(getPickedUri),
    getPendingUri: () => ImagePicker.getPendingResultAsync().then(getPickedUri),
    clearCache: () =>
      Promise.all(CACHE_DIRECTORIES.map((path) => cacheFiles.deleteDirectory(path))),
  };
}
