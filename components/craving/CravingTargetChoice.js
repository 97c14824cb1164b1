import { useStoredValue } from '../../context/DependenciesContext';
import { formatTargetTitle, getActiveTargets } from '../../domain/targets';
import { NavigationBar } from '../navigation/NavigationBar';
import { NoTargetsPanel } from '../targets/NoTargetsPanel';
import { Button } from '../ui/Button';
import { ScreenBody } from '../ui/Screen';
import { StyledText } from '../ui/StyledText';

export function CravingTargetChoice({ onSelect }) {
  const activeTargets = getActiveTargets(useStoredValue('targets'));
  return (
    <>
      <NavigationBar title="Craving Surf" isModal />
      <ScreenBody isCentered>
        {activeTargets.length === 0 ? (
          <NoTargetsPanel />
        ) : (
          <StyledText role="heading" variant="title" isCentered>
            What are you craving?
          </StyledText>
        )}
        {activeTargets.map((target) => (
          <Button
            key={target.id}
            label={formatTargetTitle(target)}
            variant="secondary"
            isLarge
            onPress={() => onSelect(target.id)}
          />
        ))}
      </ScreenBody>
    </>
  );
}
