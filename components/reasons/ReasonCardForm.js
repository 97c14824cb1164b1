import { addReasonCard, deleteReasonCard, editReasonCard } from '../../actions/reasonCards';
import { useDependencies } from '../../context/DependenciesContext';
import { usePhotoForm } from '../../hooks/usePhotoForm';
import { navigateBack } from '../navigation/routerActions';
import { PhotoField } from '../photos/PhotoField';
import { DeleteButton } from '../ui/DeleteButton';
import { FormScreen } from '../ui/FormScreen';
import { TextField } from '../ui/TextField';

/** Edits `card`, or adds a card when it is omitted. */
export function ReasonCardForm({ card }) {
  const dependencies = useDependencies();
  const form = usePhotoForm(`/reasons/${card?.id ?? 'new'}`, () => ({
    photoPath: card?.photoPath ?? null,
    caption: card?.caption ?? '',
  }));

  function saveCard(values) {
    return card
      ? editReasonCard(dependencies, card.id, values)
      : addReasonCard(dependencies, values);
  }

  return (
    <FormScreen
      title={card ? 'Edit reason card' : 'New reason card'}
      form={form}
      onSave={() => form.submitForm(saveCard, navigateBack)}
    >
      <PhotoField
        label="Photo"
        prompt="A person, a place or a goal that reminds you why."
        {...form.photoFieldProps}
      />
      <TextField
        label="Caption (optional)"
        placeholder="Why I’m doing this"
        multiline
        {...form.getFieldProps('caption')}
      />
      {card && (
        <DeleteButton
          label="Delete card"
          question="Delete this reason card?"
          message="Its photo is removed from Sugartide too."
          form={form}
          onDelete={() => deleteReasonCard(dependencies, card.id)}
        />
      )}
    </FormScreen>
  );
}
