import { randomUUID } from 'expo-crypto';
import { images } from '../../services/images';
import { getLocale } from '../../services/locale';
import { pickPreviewFile } from './filePicker';
import { createPreviewFileStore } from './fileStore';
import { createPreviewKeyValueStore } from './keyValueStore';
import { previewPhotoPicker } from './photoPicker';
import { PreviewDateTimeInput } from './PreviewDateTimeInput';
import { seedPreview } from './seedPreview';

function ignoreCall() {}

function downloadFile(href, path) {
  Object.assign(document.createElement('a'), { href, download: path.split('/').at(-1) }).click();
}

export async function createPreviewServices() {
  const cacheFiles = await createPreviewFileStore('sugartide-cache');
  const services = {
    keyValueStore: createPreviewKeyValueStore(),
    documentFiles: await createPreviewFileStore('sugartide-documents'),
    cacheFiles,
    pickFile: pickPreviewFile,
    shareCacheFile: async (path) => downloadFile(cacheFiles.getUri(path), path),
    images,
    photoPicker: previewPhotoPicker,
    writeWidgetSnapshot: ignoreCall,
    openSystemSettings: ignoreCall,
    createId: randomUUID,
    getLocale,
    applyAppearance: ignoreCall,
    feedback: { playHaptic: ignoreCall, playTone: ignoreCall },
    DateTimeInput: PreviewDateTimeInput,
  };
  await seedPreview(services);
  return services;
}
