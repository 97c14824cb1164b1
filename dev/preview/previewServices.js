import { randomUUID } from 'expo-crypto';
import { getLocale } from '../../services/locale';
import { createPreviewKeyValueStore } from './keyValueStore';
import { PreviewDateTimeInput } from './PreviewDateTimeInput';
import { seedPreview } from './seedPreview';

function ignoreCall() {}

export async function createPreviewServices() {
  const services = {
    keyValueStore: createPreviewKeyValueStore(),
    createId: randomUUID,
    getLocale,
    applyAppearance: ignoreCall,
    feedback: { playHaptic: ignoreCall, playTone: ignoreCall },
    DateTimeInput: PreviewDateTimeInput,
  };
  await seedPreview(services);
  return services;
}
