import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';

const TONE_ASSETS = {
  inhale: require('../assets/tones/inhale.wav'),
  exhale: require('../assets/tones/exhale.wav'),
};

function playHaptic(cue) {
  if (cue === 'success') {
    return Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }
  const { Medium, Light } = Haptics.ImpactFeedbackStyle;
  return Haptics.impactAsync(cue === 'inhale' ? Medium : Light);
}

export function createFeedback() {
  const players = {};

  async function playTone(cue) {
    if (!players[cue]) {
      // Without mixWithOthers, playback pauses the user's music.
      await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: false });
      players[cue] = createAudioPlayer(TONE_ASSETS[cue]);
    }
    await players[cue].seekTo(0);
    players[cue].play();
  }

  return { playHaptic, playTone };
}
