import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { createFeedback } from '../../services/feedback';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({ seekTo: jest.fn(), play: jest.fn() })),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

test.each([
  ['inhale', impactAsync, 'medium'],
  ['exhale', impactAsync, 'light'],
  ['success', notificationAsync, 'success'],
])('plays the haptic for %s', async (cue, expectedFunction, expectedStyle) => {
  await createFeedback().playHaptic(cue);

  expect(expectedFunction).toHaveBeenCalledWith(expectedStyle);
});

test('mixes tones with other audio and respects silent mode', async () => {
  await createFeedback().playTone('inhale');

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: false,
  });
});

test('rewinds and reuses a tone’s player', async () => {
  const feedback = createFeedback();

  await feedback.playTone('inhale');
  await feedback.playTone('inhale');

  const player = createAudioPlayer.mock.results[0].value;
  expect(player.seekTo.mock.calls).toEqual([[0], [0]]);
  expect(player.play).toHaveBeenCalledTimes(2);
});
