import { deleteCraving, saveTriggerDetails } from '../../actions/cravings';
import { INTENSITY_LEVELS } from '../../constants/cravings';
import { useDependencies } from '../../context/DependenciesContext';
import { useLocale } from '../../context/LocaleContext';
import { useForm } from '../../hooks/useForm';
import { formatDateTime } from '../../utils/dateText';
import { navigateBack } from '../navigation/routerActions';
import { ChipField } from '../ui/ChipField';
import { DeleteButton } from '../ui/DeleteButton';
import { FormScreen } from '../ui/FormScreen';
import { StyledText } from '../ui/StyledText';
import { TextField } from '../ui/TextField';
import { FeelingsField } from './FeelingsField';
import { PlaceField } from './PlaceField';

const INTENSITY_OPTIONS = INTENSITY_LEVELS.map((level) => ({ value: level, label: String(level) }));

export function TriggerForm({ craving }) {
  const dependencies = useDependencies();
  const locale = useLocale();
  const form = useForm(() => ({
    place: craving.place ?? '',
    feelings: craving.feelings,
    intensity: craving.intensity,
    note: craving.note ?? '',
  }));
  return (
    <FormScreen
      title="Trigger details"
      form={form}
      onSave={() =>
        form.submitForm(
          (values) => saveTriggerDetails(dependencies, craving.id, values),
          navigateBack,
        )
      }
    >
      <StyledText color="secondary">
        For the craving on {formatDateTime(craving.startedAt, locale)}. Every answer is optional.
      </StyledText>
      <PlaceField {...form.getFieldProps('place')} />
      <FeelingsField {...form.getFieldProps('feelings')} />
      <ChipField
        label="How strong was it?"
        hint="1 is mild, 5 is intense."
        options={INTENSITY_OPTIONS}
        isClearable
        {...form.getFieldProps('intensity')}
      />
      <TextField label="Note (optional)" multiline {...form.getFieldProps('note')} />
      <DeleteButton
        label="Delete craving"
        question="Delete this craving?"
        message="It is removed from your counts and patterns. A slip logged with it stays."
        form={form}
        onDelete={() => deleteCraving(dependencies, craving.id)}
      />
    </FormScreen>
  );
}
