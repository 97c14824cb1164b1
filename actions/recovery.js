import { createSubstituteTargets } from '../domain/recovery';

/**
 * Makes the readable records the state. The unreadable values stay in storage, under retainedKeys.
 */
export function continueWithReadableRecords({ store }) {
  return store.overwriteState((state) => ({
    targets: [...state.targets, ...createSubstituteTargets(state)],
    photoDraft: null,
  }));
}
