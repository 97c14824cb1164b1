import { router } from 'expo-router';
import { addSkip } from '../../actions/skips';
import { useDependencies, useStoredValue } from '../../context/DependenciesContext';
import { useLocale } from '../../context/LocaleContext';
import { requireById } from '../../domain/records';
import { usePhotoForm } from '../../hooks/usePhotoForm';
import { formatDecimalInput } from '../../utils/decimalInput';
import { createTimestamp } from '../../utils/timestamps';
import { FormScreen } from '../ui/FormScreen';
import { SkipFields } from './SkipFields';

function showConfirmation(skipId) {
  router.replace(`/skips/${skipId}/saved`);
}

export function AddSkipForm({ initialTargetId }) {
  const dependencies = useDependencies();
  const locale = useLocale();
  const targets = useStoredValue('targets');
  const getDefaultAmount = (targetId) =>
    formatDecimalInput(requireById(targets, targetId).unitPrice, locale);
  const form = usePhotoForm(`/skips/new?targetId=${initialTargetId}`, () => ({
    photoPath: null,
    targetId: initialTargetId,
    amount: getDefaultAmount(initialTargetId),
    at: createTimestamp(Date.now()),
  }));

  // The amount follows the target until the user has changed it.
  function selectTarget(targetId) {
    if (form.values.amount === getDefaultAmount(form.values.targetId)) {
      form.setValue('amount', getDefaultAmount(targetId));
    }
    form.setValue('targetId', targetId);
  }

  return (
    <FormScreen
      title="I skipped a treat"
      form={form}
      onSave={() => form.submitForm((values) => addSkip(dependencies, values), showConfirmation)}
    >
      <SkipFields form={form} initialTargetId={initialTargetId} onTargetChange={selectTarget} />
    </FormScreen>
  );
}
