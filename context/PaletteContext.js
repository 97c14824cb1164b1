import { StatusBar } from 'expo-status-bar';
import { createContext, use, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES } from '../design/palettes';
import { useDependencies, useStoredValue } from './DependenciesContext';

const PaletteContext = createContext(null);

export function PaletteProvider({ children }) {
  const { services } = useDependencies();
  const { appearance } = useStoredValue('settings');
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const palette = isDark ? PALETTES.dark : PALETTES.light;

  useEffect(() => {
    services.applyAppearance(appearance, palette.background);
  }, [services, appearance, palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}

export function usePalette() {
  return use(PaletteContext);
}
