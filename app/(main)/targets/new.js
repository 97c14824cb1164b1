import { addTarget } from '../../../actions/targets';
import { navigateHome } from '../../../components/navigation/routerActions';
import { PRESET_EMOJIS } from '../../../components/targets/EmojiField';
import { TargetFields } from '../../../components/targets/TargetFields';
import { FormScreen } from '../../../components/ui/FormScreen';
import { useDependencies, useStoredValue } from '../../../context/DependenciesContext';
import { useForm } from '../../../hooks/useForm';
import { createTimestamp } from '../../../utils/timestamps';

export default function AddTargetRoute() {
  const dependencies = useDependencies();
  const { defaultCurrency } = useStoredValue('settings');
  const form = useForm(() => ({
    name: '',
    emoji: PRESET_EMOJIS[0],
    unitPrice: '',
    unitsPerDay: '1',
    currency: defaultCurrency,
    startAt: createTimestamp(Date.now()),
  }));
  return (
    <FormScreen
      title="Add target"
      form={form}
      onSave={() => form.submitForm((values) => addTarget(dependencies, values), navigateHome)}
    >
      <TargetFields form={form} />
    </FormScreen>
  );
}
