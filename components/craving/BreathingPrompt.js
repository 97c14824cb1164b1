import { useIsFocused } from 'expo-router';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFeedbackCue } from '../../hooks/useFeedbackCue';
import { Column } from '../ui/Layout';
import { StyledText } from '../ui/StyledText';

const PHASE_TITLES = { inhale: 'Breathe in', exhale: 'Breathe out' };

export function BreathingPrompt({ breathPhase, isRoundComplete }) {
  const isFocused = useIsFocused();
  const title = isRoundComplete ? 'Did the urge pass?' : PHASE_TITLES[breathPhase];
  useAnnouncement(isFocused ? title : null);
  useFeedbackCue(isFocused && !isRoundComplete ? breathPhase : null);

  return (
    <Column>
      <StyledText role="heading" variant="title" isCentered>
        {title}
      </StyledText>
      <StyledText color="secondary" isCentered>
        {isRoundComplete
          ? 'There’s no wrong answer.'
          : 'Notice the urge. You don’t have to act on it.'}
      </StyledText>
    </Column>
  );
}
