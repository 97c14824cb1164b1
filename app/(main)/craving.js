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
    return <CravingTimer session={session} />;
  }
  return session.hasTarget ? null : <CravingTargetChoice onSelect={session.startCraving} />;
}

export default function CravingRoute() {
  return (
    <Screen isTinted>
      <CravingStep />
    </Screen>
  );
}
