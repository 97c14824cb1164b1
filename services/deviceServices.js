import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { applyAppearance } from './appearance';
import { DateTimeInput } from './DateTimeInput';
import { createFeedback } from './feedback';
import { createFileStore } from './fileStore';
import { images } from './images';
import { getLocale } from './locale';
import { createPhotoPicker } from './photoPicker';

export function createDeviceServices() {
  const cacheFiles = createFileStore(Paths.cache);
  return {
    keyValueStore: AsyncStorage,
    documentFiles: createFileStore(Paths.document),
    cacheFiles,
    images,
    photoPicker: createPhotoPicker(cacheFiles),
    shareCacheFile: (path, options) => shareAsync(cacheFiles.getUri(path), options),
    openSystemSettings: openSettings,
    createId: randomUUID,
    getLocale,
    applyAppearance,
    feedback: createFeedback(),
    DateTimeInput,
  };
}
