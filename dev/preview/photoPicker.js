import { selectBrowserFile } from './fileInput';

async function selectImageUri() {
  const file = await selectBrowserFile('image/*');
  return file && URL.createObjectURL(file);
}

export const previewPhotoPicker = {
  isCameraDenied: async () => false,
  requestCameraPermission: async () => true,
  launchCamera: selectImageUri,
  launchLibrary: selectImageUri,
  getPendingUri: async () => null,
  clearCache: async () => {},
};
