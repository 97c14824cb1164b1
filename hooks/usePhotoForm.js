import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { discardPhotoDraft, pickDraftPhoto, recoverDraftPhoto } from '../actions/photoDraft';
import { useDependencies, useStoredValue } from '../context/DependenciesContext';
import { useAsyncTask } from './useAsyncTask';
import { useForm } from './useForm';

/**
 * Extends useForm with a `photoPath` field. `href` is the form's route, which reopens with the
 * stored draft after Android has destroyed the app.
 */
export function usePhotoForm(href, createInitialValues) {
  const dependencies = useDependencies();
  const navigation = useNavigation();
  const photoDraft = useStoredValue('photoDraft');
  const draftValues = photoDraft?.href === href ? photoDraft.values : undefined;
  const [isRestored] = useState(draftValues !== undefined);
  const form = useForm(createInitialValues, draftValues);
  const { runTask, isRunning, error, clearError } = useAsyncTask();

  if (draftValues && draftValues.photoPath !== form.values.photoPath) {
    form.setValue('photoPath', draftValues.photoPath);
  }

  const recoverPhoto = useEffectEvent(() => runTask(() => recoverDraftPhoto(dependencies)));
  useEffect(() => {
    if (isRestored) {
      recoverPhoto();
    }
  }, [isRestored]);

  // An unmount alone keeps the draft, because destroying the Android activity also unmounts.
  useEffect(() => {
    const unsubscribe = navigation.addListener('removed', () => {
      // A draft that cannot be discarded now reopens at the next launch.
      discardPhotoDraft(dependencies, href).catch(() => {});
    });
    // The router emits "removed" after this cleanup, within the same task.
    return () => queueMicrotask(unsubscribe);
  }, [navigation, dependencies, href]);

  const photoFieldProps = {
    photoPath: form.values.photoPath,
    error: form.getFieldProps('photoPath').error,
    pickError: error,
    isPicking: isRunning,
    onPick: (source) =>
      runTask(() => pickDraftPhoto(dependencies, source, { href, values: form.values })),
    onClearPickError: clearError,
  };
  // Saving during an import would lose the photo.
  return { ...form, isSaveDisabled: isRunning, photoFieldProps };
}
