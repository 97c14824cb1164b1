import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDependencies } from '../../context/DependenciesContext';
import { usePalette } from '../../context/PaletteContext';
import { RADII } from '../../design/metrics';
import { useCameraDenial } from '../../hooks/useCameraDenial';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { ErrorText } from '../ui/ErrorText';
import { Field } from '../ui/Field';
import { IconDisc } from '../ui/IconDisc';
import { StyledText } from '../ui/StyledText';
import { StoredPhoto } from './StoredPhoto';

const PICK_ERROR_MESSAGES = {
  cameraDenied:
    'Sugartide isn’t allowed to use the camera. You can allow it in Settings, or choose from your library.',
  cameraUnavailable: 'The camera didn’t open. Try again, or choose from your library.',
  libraryUnavailable:
    'Sugartide couldn’t get a photo from your library. Check its photo access in Settings, or take a photo instead.',
  importFailed:
    'That photo couldn’t be saved. Check that your phone has free space, or try another photo.',
};

function getErrorReason(pickError, isCameraDenied) {
  if (pickError) {
    return pickError.reason ?? 'importFailed';
  }
  return isCameraDenied ? 'cameraDenied' : null;
}

/** Takes the `photoFieldProps` of usePhotoForm. `prompt` shows until there is a photo. */
export function PhotoField({
  label,
  prompt,
  photoPath,
  error,
  pickError,
  isPicking,
  onPick,
  onClearPickError,
}) {
  const { services } = useDependencies();
  const palette = usePalette();
  const errorReason = getErrorReason(pickError, useCameraDenial() && !photoPath);

  function openSystemSettings() {
    onClearPickError();
    services.openSystemSettings();
  }

  return (
    <Field label={label} error={error}>
      {photoPath && !isPicking ? (
        <StoredPhoto
          photoPath={photoPath}
          label="Your photo"
          contentFit="contain"
          onReplace={() => onPick('library')}
          style={styles.preview}
        />
      ) : (
        <Card style={styles.placeholder}>
          {isPicking ? (
            <ActivityIndicator aria-label="Adding your photo" size="large" color={palette.accent} />
          ) : (
            <IconDisc icon={Camera} size={56} />
          )}
          <StyledText color="secondary" isCentered>
            {prompt}
          </StyledText>
        </Card>
      )}
      <ButtonRow>
        <Button
          label="Take photo"
          icon={Camera}
          variant="secondary"
          onPress={() => onPick('camera')}
        />
        <Button
          label="Choose photo"
          icon={Images}
          variant="secondary"
          onPress={() => onPick('library')}
        />
      </ButtonRow>
      {errorReason && <ErrorText message={PICK_ERROR_MESSAGES[errorReason]} />}
      {['cameraDenied', 'libraryUnavailable'].includes(errorReason) && (
        <Button label="Open Settings" variant="secondary" onPress={openSystemSettings} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  preview: { minHeight: 240, borderRadius: RADII.card },
  placeholder: { justifyContent: 'center', minHeight: 168 },
});
