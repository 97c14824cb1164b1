import { useLocale } from '../../context/LocaleContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatDateTime } from '../../utils/dateText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ErrorText } from '../ui/ErrorText';
import { StyledText } from '../ui/StyledText';
import { BackupContents } from './BackupContents';
import { describeBackupError } from './backupErrorText';
import { BackupProgress } from './BackupProgress';

const STEP_TITLES = {
  validating: 'Checking your backup',
  confirming: 'Restore this backup?',
  restoring: 'Restoring your backup',
  complete: 'Backup restored',
  failed: 'Nothing was changed',
};
const DEVICE_ERROR_MESSAGE =
  'The file couldn’t be read or saved. Check that your phone has free space, then try again.';

/**
 * Shows the state of useBackupRestore. One Dialog serves every step: iOS cannot present a modal
 * while another closes.
 */
export function RestoreDialog({
  restore: { step, progress, backup, error, confirmRestore, closeRestore },
}) {
  const locale = useLocale();
  const isBusy = step === 'validating' || step === 'restoring';
  useAnnouncement(STEP_TITLES[step]);

  function closeUnlessBusy() {
    if (!isBusy) {
      closeRestore();
    }
  }

  if (step === 'idle') {
    return null;
  }
  return (
    <Dialog title={STEP_TITLES[step]} onClose={closeUnlessBusy}>
      {isBusy && <BackupProgress label="Progress" progress={progress} />}
      {step === 'confirming' && (
        <>
          <StyledText color="secondary">
            Made on {formatDateTime(backup.createdAt, locale)}, with:
          </StyledText>
          <BackupContents collections={backup.collections} photoCount={backup.photoCount} />
          <StyledText color="secondary">
            It replaces everything in Sugartide on this phone.
          </StyledText>
          <Button label="Replace and restore" variant="destructive" onPress={confirmRestore} />
        </>
      )}
      {step === 'failed' && (
        <ErrorText variant="body" message={describeBackupError(error) ?? DEVICE_ERROR_MESSAGE} />
      )}
      {!isBusy && <Button label={step === 'confirming' ? 'Cancel' : 'OK'} onPress={closeRestore} />}
    </Dialog>
  );
}
