import {
  addProgressPhoto,
  deleteProgressPhoto,
  editProgressPhoto,
} from '../../actions/progressPhotos';
import { useDependencies } from '../../context/DependenciesContext';
import { usePhotoForm } from '../../hooks/usePhotoForm';
import { getLocalDate } from '../../utils/timestamps';
import { navigateBack } from '../navigation/routerActions';
import { PhotoField } from '../photos/PhotoField';
import { DateField } from '../ui/DateField';
import { DeleteButton } from '../ui/DeleteButton';
import { FormScreen } from '../ui/FormScreen';
import { TextField } from '../ui/TextField';

/** Edits `photo`, or adds a photo when it is omitted. */
export function ProgressPhotoForm({ photo }) {
  const dependencies = useDependencies();
  const form = usePhotoForm(`/progress/${photo?.id ?? 'new'}`, () => ({
    photoPath: photo?.photoPath ?? null,
    takenAt: photo?.takenAt ?? getLocalDate(Date.now()),
    label: photo?.label ?? '',
  }));

  function savePhoto(values) {
    return photo
      ? editProgressPhoto(dependencies, photo.id, values)
      : addProgressPhoto(dependencies, values);
  }

  return (
    <FormScreen
      title={photo ? 'Edit photo' : 'New progress photo'}
      form={form}
      onSave={() => form.submitForm(savePhoto, navigateBack)}
    >
      <PhotoField
        label="Photo"
        prompt="The same spot and light make photos easier to compare."
        {...form.photoFieldProps}
      />
      <DateField label="Date taken" {...form.getFieldProps('takenAt')} />
      <TextField label="Label (optional)" placeholder="Day one" {...form.getFieldProps('label')} />
      {photo && (
        <DeleteButton
          label="Delete photo"
          question="Delete this photo?"
          message="It is removed from Sugartide for good."
          form={form}
          onDelete={() => deleteProgressPhoto(dependencies, photo.id)}
        />
      )}
    </FormScreen>
  );
}
