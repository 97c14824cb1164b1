import { Stack } from 'expo-router';

// Puts Home behind a screen that a link opens.
export const unstable_settings = { anchor: '(tabs)' };

const MODAL_ROUTE_NAMES = [
  'cravings/[cravingId]/index',
  'progress/[photoId]',
  'progress/new',
  'reasons/[cardId]',
  'reasons/new',
  'skips/[skipId]/index',
  'skips/[skipId]/saved',
  'skips/new',
  'slips/new',
  'targets/[targetId]/edit',
  'targets/new',
];

export default function MainStack() {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="cravings/[cravingId]/outcome" options={{ animation: 'fade' }} />
      {MODAL_ROUTE_NAMES.map((name) => (
        <Stack.Screen key={name} name={name} options={{ presentation: 'modal' }} />
      ))}
    </Stack>
  );
}
