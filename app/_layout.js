import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useStoredValue } from '../context/DependenciesContext';
import { usePalette } from '../context/PaletteContext';

export { CrashScreen as ErrorBoundary } from '../components/startup/CrashScreen';

export default function RootStack() {
  const isDisclaimerAccepted = useStoredValue('settings').disclaimerAcceptedAt !== null;
  const { colorScheme, background } = usePalette();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  // The navigators paint this background behind screens during transitions.
  const navigationTheme = { ...baseTheme, colors: { ...baseTheme.colors, background } };
  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Protected guard={isDisclaimerAccepted} redirectTo="welcome">
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={!isDisclaimerAccepted} redirectTo="(main)">
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
