import { createContext, use, useSyncExternalStore } from 'react';

export const DependenciesContext = createContext(null);

/** Returns `{ store, services }`, the first argument of every action. */
export function useDependencies() {
  return use(DependenciesContext);
}

/** Subscribes to one entry of the state, such as "targets" or "settings". */
export function useStoredValue(collectionName) {
  const { store } = useDependencies();
  return useSyncExternalStore(store.subscribe, () => store.getState()[collectionName]);
}

export function useStoreStatus() {
  const { store } = useDependencies();
  return useSyncExternalStore(store.subscribe, store.getStatus);
}
