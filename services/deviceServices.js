import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { PHOTO_DIRECTORY } from '../constants/files';
import { applyAppearance } from './appearance';
import { DateTimeInput } from './DateTimeInput';
import { createFeedback } from './feedback';
import { pickFile } from './filePicker';
import { createFileStore } from './fileStore';
import { images } from './images';
import { getLocale } from './locale';
import { createPhotoPicker } from './photoPicker';

/** `nativeModule` is the app's own SugartideNative module. */
export function createDeviceServices(nativeModule) {
  // Android's manifest turns backup off for the whole app. iOS needs a flag on each directory.
  async function excludeFromBackup(directory) {
    if (Platform.OS === 'ios') {
      await nativeModule.excludeFromBackup(directory.uri);
    }
  }

  // File operations can reset the flag, so it is set at launch as well as before each write.
  excludeFromBackup(new Directory(Paths.document, PHOTO_DIRECTORY));

  const cacheFiles = createFileStore(Paths.cache);
  return {
    keyValueStore: AsyncStorage,
    documentFiles: createFileStore(Paths.document, excludeFromBackup),
    cacheFiles,
    images,
    photoPicker: createPhotoPicker(cacheFiles),
    pickFile,
    shareCacheFile: (path, options) => shareAsync(cacheFiles.getUri(path), options),
    writeWidgetSnapshot: (snapshot) =>
      nativeModule.writeWidgetSnapshot(snapshot && JSON.stringify(snapshot)),
    openSystemSettings: openSettings,
    createId: randomUUID,
    getLocale,
    applyAppearance,
    feedback: createFeedback(),
    DateTimeInput,
  };
}
