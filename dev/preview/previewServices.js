import { randomUUID } from 'expo-crypto';
import { images } from '../../services/images';
import { getLocale } from '../../services/locale';
import { createPreviewFileStore } from './fileStore';
import { createPreviewKeyValueStore } from './keyValueStore';
import { previewPhotoPicker } from './photoPicker';
import { PreviewDateTimeInput } from './PreviewDateTimeInput';
import { seedPreview } from './seedPreview';

function ignoreCall() {}

export async function createPreviewServices() {
  const services = {
    keyValueStore: createPreviewKeyValueStore(),
    documentFiles: await createPreviewFileStore('sugartide-documents'),
    cacheFiles: await createPreviewFileStore('sugartide-cache'),
    images,
    photoPicker: previewPhotoPicker,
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
