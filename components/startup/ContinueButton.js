import { useState } from 'react';
import { continueWithReadableRecords } from '../../actions/recovery';
import { useDependencies } from '../../context/DependenciesContext';
import { listPhotoPaths } from '../../domain/photos';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { BackupContents } from '../backup/BackupContents';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { SaveErrorText } from '../ui/ErrorText';

function ContinueDialog({ onCancel }) {
  const dependencies = useDependencies();
  const { runTask, error } = useAsyncTask();
  const readableState = dependencies.store.getState();
  return (
    <ConfirmDialog
      title="Continue without the rest?"
      message="The part that can’t be read stays on your phone but isn’t shown. You would continue with:"
      confirmLabel="Continue"
      confirmVariant="secondary"
      onConfirm={() => runTask(() => continueWithReadableRecords(dependencies))}
      onCancel={onCancel}
    >
      <BackupContents
        collections={readableState}
        photoCount={listPhotoPaths(readableState).length}
      />
      {error && <SaveErrorText />}
    </ConfirmDialog>
  );
}

export function ContinueButton() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Continue with readable records"
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <ContinueDialog onCancel={() => setIsConfirming(false)} />}
    </>
  );
}
