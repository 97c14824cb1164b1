import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on for as long as it is rendered. */
export function KeepAwake() {
  // Deactivation rejects on Android when the activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
