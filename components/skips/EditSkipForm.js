import { deleteSkip, editSkip } from '../../actions/skips';
import { useDependencies } from '../../context/DependenciesContext';
import { useLocale } from '../../context/LocaleContext';
import { usePhotoForm } from '../../hooks/usePhotoForm';
import { formatDecimalInput } from '../../utils/decimalInput';
import { navigateBack } from '../navigation/routerActions';
import { DateTimeField } from '../ui/DateTimeField';
import { DeleteButton } from '../ui/DeleteButton';
import { FormScreen } from '../ui/FormScreen';
import { SkipFields } from './SkipFields';

export function EditSkipForm({ skip }) {
  const dependencies = useDependencies();
  const locale = useLocale();
  const form = usePhotoForm(`/skips/${skip.id}`, () => ({
    photoPath: skip.photoPath,
    targetId: skip.targetId,
    amount: formatDecimalInput(skip.amount, locale),
    at: skip.at,
  }));
  return (
    <FormScreen
      title="Edit skipped treat"
      form={form}
      onSave={() =>
        form.submitForm((values) => editSkip(dependencies, skip.id, values), navigateBack)
      }
    >
      <SkipFields
        form={form}
        initialTargetId={skip.targetId}
        onTargetChange={(targetId) => form.setValue('targetId', targetId)}
      />
      <DateTimeField label="When" {...form.getFieldProps('at')} />
      <DeleteButton
        label="Delete skip"
        question="Delete this skip?"
        message="Its amount comes off your savings, and its photo is removed."
        form={form}
        onDelete={() => deleteSkip(dependencies, skip.id)}
      />
    </FormScreen>
  );
}
