import { useIsFocused } from 'expo-router';
import { useFeedbackCue } from '../../hooks/useFeedbackCue';
import { KeepAwake } from '../ui/KeepAwake';
import { CravingPrompt } from './CravingPrompt';

const PHASE_TITLES = { inhale: 'Breathe in', exhale: 'Breathe out' };

export function BreathingPrompt({ breathPhase }) {
  useFeedbackCue(useIsFocused() ? breathPhase : null);
  return (
    <>
      <KeepAwake />
      <CravingPrompt
        title={PHASE_TITLES[breathPhase]}
        message="Notice the urge. You don’t have to act on it."
      />
    </>
  );
}
