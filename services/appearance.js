import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Makes keyboards, pickers and the root view follow `appearance`: "system", "light" or "dark". */
export function applyAppearance(appearance, backgroundColor) {
  Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  setBackgroundColorAsync(backgroundColor);
}
