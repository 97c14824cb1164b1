import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { NewBadgesCard } from '../../../components/badges/NewBadgesCard';
import { HomeTitle } from '../../../components/home/HomeTitle';
import { AddSkipButton } from '../../../components/skips/AddSkipButton';
import { NoTargetsPanel } from '../../../components/targets/NoTargetsPanel';
import { TargetCard } from '../../../components/targets/TargetCard';
import { Button } from '../../../components/ui/Button';
import { Screen, ScreenBody, ScreenFooter } from '../../../components/ui/Screen';
import { useStoredValue } from '../../../context/DependenciesContext';
import { getActiveTargets, getArchivedTargets } from '../../../domain/targets';

export default function HomeRoute() {
  const targets = useStoredValue('targets');
  const activeTargets = getActiveTargets(targets);
  const archivedCount = getArchivedTargets(targets).length;
  return (
    <Screen isTab>
      <ScreenBody>
        <HomeTitle />
        <NewBadgesCard />
        {activeTargets.length === 0 && <NoTargetsPanel />}
        {activeTargets.map((target) => (
          <TargetCard key={target.id} target={target} />
        ))}
        {archivedCount > 0 && (
          <Button
            label={`Archived targets (${archivedCount})`}
            icon={Archive}
            variant="plain"
            onPress={() => router.navigate('/targets/archived')}
          />
        )}
      </ScreenBody>
      {activeTargets.length > 0 && (
        <ScreenFooter>
          <AddSkipButton targetId={activeTargets[0].id} variant="secondary" />
          <Button
            label="Craving now"
            icon={Waves}
            isLarge
            onPress={() => router.navigate('/craving')}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
