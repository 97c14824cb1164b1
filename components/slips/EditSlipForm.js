import { deleteSlip, editSlip } from '../../actions/slips';
import { useDependencies } from '../../context/DependenciesContext';
import { useForm } from '../../hooks/useForm';
import { navigateBack } from '../navigation/routerActions';
import { TargetField } from '../targets/TargetField';
import { DeleteButton } from '../ui/DeleteButton';
import { FormScreen } from '../ui/FormScreen';
import { SlipFields } from './SlipFields';

export function EditSlipForm({ slip }) {
  const dependencies = useDependencies();
  const form = useForm(() => ({ targetId: slip.targetId, at: slip.at, note: slip.note ?? '' }));
  return (
    <FormScreen
      title="Edit slip"
      form={form}
      onSave={() =>
        form.submitForm((values) => editSlip(dependencies, slip.id, values), navigateBack)
      }
    >
      <TargetField initialTargetId={slip.targetId} {...form.getFieldProps('targetId')} />
      <SlipFields form={form} />
      <DeleteButton
        label="Delete slip"
        question="Delete this slip?"
        message="The streaks before and after it become one."
        form={form}
        onDelete={() => deleteSlip(dependencies, slip.id)}
      />
    </FormScreen>
  );
}
