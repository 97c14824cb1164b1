import { Redirect, useLocalSearchParams } from 'expo-router';
import { CravingTargetChoice } from '../../components/craving/CravingTargetChoice';
import { CravingTimer } from '../../components/craving/CravingTimer';
import { Screen } from '../../components/ui/Screen';
import { useCravingSession } from '../../hooks/useCravingSession';

function CravingStep() {
  const session = useCravingSession(useLocalSearchParams().targetId);
  if (session.finishedCravingId) {
    return <Redirect href={`/cravings/${session.finishedCravingId}/outcome`} />;
  }
  if (session.activeCraving) {
    return <CravingTimer activeCraving={session.activeCraving} />;
  }
  if (session.isStarting) {
    return null;
  }
  return <CravingTargetChoice startError={session.startError} onSelect={session.selectTarget} />;
}

export default function CravingRoute() {
  return (
    <Screen isTinted>
      <CravingStep />
    </Screen>
  );
}
