import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { applyAppearance } from './appearance';
import { DateTimeInput } from './DateTimeInput';
import { createFeedback } from './feedback';
import { getLocale } from './locale';

export function createDeviceServices() {
  return {
    keyValueStore: AsyncStorage,
    createId: randomUUID,
    getLocale,
    applyAppearance,
    feedback: createFeedback(),
    DateTimeInput,
  };
}
