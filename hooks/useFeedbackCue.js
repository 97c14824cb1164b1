import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from '../context/DependenciesContext';

/** Plays the enabled haptic and tone each time `cue` changes to "inhale", "exhale" or "success". */
export function useFeedbackCue(cue) {
  const { store, services } = useDependencies();

  const playCue = useEffectEvent(() => {
    const { hapticsEnabled, tonesEnabled } = store.getState().settings;
    if (hapticsEnabled) {
      services.feedback.playHaptic(cue);
    }
    if (tonesEnabled && cue !== 'success') {
      services.feedback.playTone(cue);
    }
  });

  useEffect(() => {
    if (cue) {
      playCue();
    }
  }, [cue]);
}
