import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { advanceTime } from './userActions';

/** Sends the native event of Android's back button, or of an iOS swipe on a guarded screen. */
export async function performSystemBack() {
  if (Platform.OS === 'android') {
    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  } else {
    const guardedScreen = screen.container
      .queryAll(({ props }) => props.preventNativeDismiss)
      .at(-1);
    await fireEvent(guardedScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
  }
  await advanceTime(0);
}
