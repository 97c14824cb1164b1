import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';
import { useState } from 'react';
import { shareBackup } from '../../actions/backup';
import { useDependencies } from '../../context/DependenciesContext';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useBackupRestore } from '../../hooks/useBackupRestore';
import { describeBackupError } from '../backup/backupErrorText';
import { BackupProgress } from '../backup/BackupProgress';
import { RestoreDialog } from '../backup/RestoreDialog';
import { ErrorText, SHARE_ERROR_MESSAGE } from '../ui/ErrorText';
import { GroupHeading } from '../ui/GroupHeading';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { StyledText } from '../ui/StyledText';

export function BackupGroup() {
  const dependencies = useDependencies();
  const restore = useBackupRestore();
  const { runTask, isRunning, error } = useAsyncTask();
  const [progress, setProgress] = useState(0);

  function startBackup() {
    runTask(() => {
      setProgress(0);
      return shareBackup(dependencies, setProgress);
    });
  }

  return (
    <>
      <GroupHeading>Backup</GroupHeading>
      <ListGroup>
        <ListRow
          icon={HardDriveUpload}
          label="Save a backup"
          description="One file with every record and photo"
          onPress={startBackup}
        />
        <ListRow
          icon={HardDriveDownload}
          label="Restore a backup"
          isDisabled={isRunning}
          onPress={restore.startRestore}
        />
      </ListGroup>
      {/* Not a Dialog: iOS would close the share sheet together with the modal under it. */}
      {isRunning && <BackupProgress label="Preparing your backup" progress={progress} />}
      {error && <ErrorText message={describeBackupError(error) ?? SHARE_ERROR_MESSAGE} />}
      <StyledText variant="caption" color="muted">
        Your phone’s cloud backup leaves Sugartide out, so a new phone needs this file. It isn’t
        encrypted: keep it somewhere private.
      </StyledText>
      <RestoreDialog restore={restore} />
    </>
  );
}
