import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { SECOND_MS } from '../../constants/time';
import { calculateTimerState } from '../../domain/cravings';
import { formatTargetTitle } from '../../domain/targets';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRecord } from '../../hooks/useRecord';
import { useSettings } from '../../hooks/useSettings';
import { NavigationBar } from '../navigation/NavigationBar';
import { ReasonCarousel } from '../reasons/ReasonCarousel';
import { SaveErrorText } from '../ui/ErrorText';
import { RoundButton } from '../ui/RoundButton';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { StyledText } from '../ui/StyledText';
import { BreathingPrompt } from './BreathingPrompt';
import { BreathingRing } from './BreathingRing';
import { CravingAnswers } from './CravingAnswers';
import { CravingExitGuard } from './CravingExitGuard';
import { CravingQuestion } from './CravingQuestion';
import { UnsavedCravingNotice } from './UnsavedCravingNotice';

/** `session` is the result of useCravingSession. */
export function CravingTimer({ session: { activeCraving, isStored, startError, retrySave } }) {
  const target = useRecord('targets', activeCraving.targetId);
  const { settings, changeSettings, saveError } = useSettings();
  const nowMs = useCurrentTime(SECOND_MS, Date.parse(activeCraving.roundStartedAt));
  const { remainingSec, breathPhase, isRoundComplete, canAnswer } = calculateTimerState(
    activeCraving,
    nowMs,
  );

  return (
    <>
      <NavigationBar title={formatTargetTitle(target)} isModal>
        <RoundButton
          role="switch"
          aria-checked={settings.tonesEnabled}
          label="Breathing tones"
          icon={settings.tonesEnabled ? Volume2 : VolumeX}
          onPress={() => changeSettings({ tonesEnabled: !settings.tonesEnabled })}
        />
      </NavigationBar>
      <ScreenBody gap="xl">
        {saveError && <SaveErrorText />}
        <BreathingRing activeCraving={activeCraving} remainingSec={remainingSec} />
        {isRoundComplete ? (
          <CravingQuestion startedAt={activeCraving.startedAt} nowMs={nowMs} />
        ) : (
          <BreathingPrompt breathPhase={breathPhase} />
        )}
        <ReasonCarousel />
      </ScreenBody>
      <ScreenFooter>
        {startError && <UnsavedCravingNotice onRetry={retrySave} />}
        {isStored && canAnswer && (
          <CravingAnswers activeCraving={activeCraving} isRoundComplete={isRoundComplete} />
        )}
        <StyledText variant="caption" color="muted" isCentered>
          Shaky or sweaty, or have diabetes?{'\n'}Don’t wait out low blood sugar. Treat it.
        </StyledText>
      </ScreenFooter>
      {isStored && <CravingExitGuard />}
    </>
  );
}
