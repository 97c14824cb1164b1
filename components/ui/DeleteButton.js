import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { navigateBack } from '../navigation/routerActions';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

/** After the user confirms `question`, submits `form` with `onDelete` in place of its save. */
export function DeleteButton({
  label,
  question,
  message,
  form,
  onDelete,
  onDeleted = navigateBack,
}) {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    form.submitForm(onDelete, onDeleted);
  }

  return (
    <>
      <Button
        label={label}
        icon={Trash}
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={question}
          message={message}
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
