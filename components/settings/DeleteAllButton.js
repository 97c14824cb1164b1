import { useState } from 'react';
import { deleteAllData } from '../../actions/deleteAllData';
import { useDependencies } from '../../context/DependenciesContext';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ErrorText } from '../ui/ErrorText';
import { TextField } from '../ui/TextField';

const CONFIRMATION_WORD = 'DELETE';

function DeleteAllDialog({ onCancel }) {
  const dependencies = useDependencies();
  const { runTask, error } = useAsyncTask();
  const [typedText, setTypedText] = useState('');
  return (
    <ConfirmDialog
      title="Delete everything?"
      message="Every target, record, badge and photo in Sugartide is removed from this phone. This can’t be undone."
      confirmLabel="Delete everything"
      isConfirmDisabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
      onConfirm={() => runTask(() => deleteAllData(dependencies))}
      onCancel={onCancel}
    >
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCorrect={false}
        value={typedText}
        onChange={setTypedText}
      />
      {error && <ErrorText message="Your data couldn’t be deleted. Please try again." />}
    </ConfirmDialog>
  );
}

export function DeleteAllButton({ label }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label={label} variant="destructive" onPress={() => setIsConfirming(true)} />
      {isConfirming && <DeleteAllDialog onCancel={() => setIsConfirming(false)} />}
    </>
  );
}
