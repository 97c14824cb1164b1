import Sunrise from 'lucide-react-native/icons/sunrise';
import { logSlip } from '../../actions/slips';
import { useDependencies } from '../../context/DependenciesContext';
import { useForm } from '../../hooks/useForm';
import { createTimestamp } from '../../utils/timestamps';
import { navigateBack } from '../navigation/routerActions';
import { Card } from '../ui/Card';
import { FormScreen } from '../ui/FormScreen';
import { IconText } from '../ui/IconText';
import { SlipFields } from './SlipFields';

export function LogSlipForm({ target, cravingId }) {
  const dependencies = useDependencies();
  const form = useForm(() => ({ targetId: target.id, at: createTimestamp(Date.now()), note: '' }));

  return (
    <FormScreen
      title="Log slip"
      form={form}
      onSave={() =>
        form.submitForm((values) => logSlip(dependencies, values, cravingId), navigateBack)
      }
    >
      <Card isTinted>
        <IconText
          icon={Sunrise}
          title="Slips happen"
          detail={`A new ${target.name} streak starts from here. Your savings, badges and total time all stay.`}
        />
      </Card>
      <SlipFields form={form} />
    </FormScreen>
  );
}
