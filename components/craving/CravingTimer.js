import { useKeepAwake } from 'expo-keep-awake';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { StyleSheet } from 'react-native';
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
import { ScreenBody } from '../ui/Screen';
import { StyledText } from '../ui/StyledText';
import { BreathingPrompt } from './BreathingPrompt';
import { BreathingRing } from './BreathingRing';
import { CravingAnswers } from './CravingAnswers';
import { CravingExitGuard } from './CravingExitGuard';

export function CravingTimer({ activeCraving }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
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
        <BreathingPrompt breathPhase={breathPhase} isRoundComplete={isRoundComplete} />
        <ReasonCarousel />
        <StyledText variant="caption" color="muted" isCentered style={styles.safetyNote}>
          Shaky or sweaty, or have diabetes?{'\n'}Don’t wait out low blood sugar. Treat it.
        </StyledText>
      </ScreenBody>
      {canAnswer && (
        <CravingAnswers activeCraving={activeCraving} isRoundComplete={isRoundComplete} />
      )}
      <CravingExitGuard />
    </>
  );
}

const styles = StyleSheet.create({
  safetyNote: { marginTop: 'auto' },
});
