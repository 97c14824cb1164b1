import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, Platform } from 'react-native';

const appStateListeners = new Set();

beforeEach(() => {
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role, name) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function typeText(label, text) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Picks `timestamp` as the platform does: inline on iOS, through each opened dialog on Android. */
export async function pickDateTime(label, timestamp) {
  const date = new Date(timestamp);
  if (Platform.OS === 'ios') {
    await fireEvent(screen.getByLabelText(label), 'valueChange', {}, date);
    return;
  }
  DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, date));
  await pressButton(new RegExp(`^${label}:`));
}

/**
 * Moves the clock without running timers, as a suspended app sees it, and then foregrounds the app.
 */
export async function suspendApp(durationMs) {
  await act(() => [...appStateListeners].forEach((listener) => listener('background')));
  jest.setSystemTime(Date.now() + durationMs);
  await act(() => [...appStateListeners].forEach((listener) => listener('active')));
  await advanceTime(0);
}

export async function openLink(href) {
  await act(() => router.navigate(href));
  await advanceTime(0);
}
