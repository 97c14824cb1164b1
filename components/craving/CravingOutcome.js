import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { useStoredValue } from '../../context/DependenciesContext';
import { countRiddenOutCravings } from '../../domain/cravings';
import { formatCount } from '../../utils/numberText';
import { navigateBack } from '../navigation/routerActions';
import { UndoSlipNotice } from '../slips/UndoSlipNotice';
import { Button } from '../ui/Button';
import { CelebrationPanel } from '../ui/CelebrationPanel';
import { MessagePanel } from '../ui/MessagePanel';
import { Screen, ScreenBody, ScreenFooter } from '../ui/Screen';

const OUTCOME_PANELS = {
  slipped: {
    icon: Sunrise,
    title: 'A new streak has started',
    message:
      'You paused first, and that counts. Your savings, badges and total time are all still yours.',
  },
  abandoned: {
    icon: Heart,
    title: 'That’s okay',
    message: 'Noticing a craving is already a step. The timer is here whenever you want it.',
  },
};

function RiddenOutPanel({ targetId }) {
  const riddenOutCount = countRiddenOutCravings(useStoredValue('cravings'), targetId);
  return (
    <CelebrationPanel
      icon={Waves}
      title="You rode it out"
      message={`That’s ${formatCount(riddenOutCount, 'craving')} ridden out so far.`}
    />
  );
}

export function CravingOutcome({ craving }) {
  const slip = useStoredValue('slips').findLast(({ cravingId }) => cravingId === craving.id);
  const isRiddenOut = craving.outcome === 'riddenOut';
  return (
    <Screen isTinted={isRiddenOut}>
      <ScreenBody>
        {isRiddenOut ? (
          <RiddenOutPanel targetId={craving.targetId} />
        ) : (
          <MessagePanel {...OUTCOME_PANELS[craving.outcome]} />
        )}
      </ScreenBody>
      <ScreenFooter>
        {slip && <UndoSlipNotice slipId={slip.id} />}
        <Button
          label="Add trigger details"
          variant="secondary"
          onPress={() => router.replace(`/cravings/${craving.id}`)}
        />
        <Button label="Done" onPress={navigateBack} />
      </ScreenFooter>
    </Screen>
  );
}
