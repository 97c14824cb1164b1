import { randomUUID } from 'node:crypto';
import { listPhotoPaths } from '../domain/photos';
import { createStore } from '../storage/store';
import { buildState, US_LOCALE } from './builders';
import { createFakeFileStore } from './fakeFileStore';
import { createFakeKeyValueStore } from './fakeKeyValueStore';

export function createFakeServices(overrides) {
  return {
    keyValueStore: createFakeKeyValueStore(),
    createId: () => randomUUID(),
    getLocale: () => US_LOCALE,
    applyAppearance: jest.fn(),
    feedback: { playHaptic: jest.fn(), playTone: jest.fn() },
    documentFiles: createFakeFileStore('file:///documents'),
    cacheFiles: createFakeFileStore('file:///cache'),
    images: { encodeJpeg: async (sourceUri) => `${sourceUri}.jpg`, clearCaches: jest.fn() },
    photoPicker: {
      isCameraDenied: jest.fn(async () => false),
      requestCameraPermission: jest.fn(async () => true),
      launchCamera: jest.fn(async () => 'camera.heic'),
      launchLibrary: jest.fn(async () => 'library.heic'),
      getPendingUri: jest.fn(async () => null),
      clearCache: jest.fn(),
    },
    pickFile: jest.fn(async () => null),
    shareCacheFile: jest.fn(),
    writeWidgetSnapshot: jest.fn(),
    openSystemSettings: jest.fn(),
    ...overrides,
  };
}

export async function loadStore(keyValueStore) {
  const store = createStore(keyValueStore);
  await store.loadState();
  return store;
}

/** Returns the state that a restart would find. */
export async function readStoredState(services) {
  return (await loadStore(services.keyValueStore)).getState();
}

export function listPhotoContents(services) {
  return [...services.documentFiles.files.values()].map(String);
}

/**
 * Returns `{ store, services }` with `buildState(stateOverrides)` persisted. Each photo file exists
 * and holds its own path as text.
 */
export async function createTestDependencies(stateOverrides, serviceOverrides) {
  const services = createFakeServices(serviceOverrides);
  const store = await loadStore(services.keyValueStore);
  await store.commitChanges(() => buildState(stateOverrides));
  for (const photoPath of listPhotoPaths(store.getState())) {
    services.documentFiles.files.set(photoPath, Buffer.from(photoPath));
  }
  return { store, services };
}
