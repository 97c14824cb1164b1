import { NavigationBar } from '../../../components/navigation/NavigationBar';
import { TargetCard } from '../../../components/targets/TargetCard';
import { Screen, ScreenBody } from '../../../components/ui/Screen';
import { StyledText } from '../../../components/ui/StyledText';
import { useStoredValue } from '../../../context/DependenciesContext';
import { getArchivedTargets } from '../../../domain/targets';

export default function ArchivedTargetsRoute() {
  const archivedTargets = getArchivedTargets(useStoredValue('targets'));
  return (
    <Screen>
      <NavigationBar title="Archived targets" />
      <ScreenBody>
        <StyledText color="secondary">
          {archivedTargets.length > 0
            ? 'These are hidden from Home. Open one to bring it back.'
            : 'Nothing is archived. All your targets are on Home.'}
        </StyledText>
        {archivedTargets.map((target) => (
          <TargetCard key={target.id} target={target} />
        ))}
      </ScreenBody>
    </Screen>
  );
}
