import { randomUUID } from 'node:crypto';
import { createStore } from '../storage/store';
import { buildState, US_LOCALE } from './builders';
import { createFakeKeyValueStore } from './fakeKeyValueStore';

export function createFakeServices(overrides) {
  return {
    keyValueStore: createFakeKeyValueStore(),
    createId: () => randomUUID(),
    getLocale: () => US_LOCALE,
    applyAppearance: jest.fn(),
    feedback: { playHaptic: jest.fn(), playTone: jest.fn() },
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

/** Returns `{ store, services }` with `buildState(stateOverrides)` persisted. */
export async function createTestDependencies(stateOverrides, serviceOverrides) {
  const services = createFakeServices(serviceOverrides);
  const store = await loadStore(services.keyValueStore);
  await store.commitChanges(() => buildState(stateOverrides));
  return { store, services };
}
