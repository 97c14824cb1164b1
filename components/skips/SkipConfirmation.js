import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useLocale } from '../../context/LocaleContext';
import { useRecord } from '../../hooks/useRecord';
import { useTargetProgress } from '../../hooks/useTargetProgress';
import { formatMoney } from '../../utils/numberText';
import { navigateBack } from '../navigation/routerActions';
import { Button } from '../ui/Button';
import { CelebrationPanel } from '../ui/CelebrationPanel';
import { ModalScreen } from '../ui/ModalScreen';
import { ScreenBody, ScreenFooter } from '../ui/Screen';

export function SkipConfirmation({ skip }) {
  const locale = useLocale();
  const target = useRecord('targets', skip.targetId);
  const { savedTotal } = useTargetProgress(target);
  return (
    <ModalScreen isTinted>
      <ScreenBody>
        <CelebrationPanel
          icon={PiggyBank}
          title={`You kept ${formatMoney(skip.amount, target.currency, locale)}`}
          message={`That makes ${formatMoney(savedTotal, target.currency, locale)} saved on ${target.name}.`}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button label="Done" onPress={navigateBack} />
      </ScreenFooter>
    </ModalScreen>
  );
}
