import { Stack } from 'expo-router';
import { useStoredValue } from '../context/DependenciesContext';

export { CrashScreen as ErrorBoundary } from '../components/startup/CrashScreen';

export default function RootStack() {
  const isDisclaimerAccepted = useStoredValue('settings').disclaimerAcceptedAt !== null;
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
      <Stack.Protected guard={isDisclaimerAccepted} redirectTo="welcome">
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={!isDisclaimerAccepted} redirectTo="(main)">
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
}
