import { Button } from './Button';
import { Dialog } from './Dialog';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  confirmVariant = 'destructive',
  cancelLabel = 'Cancel',
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
}) {
  return (
    <Dialog title={title} message={message} onClose={onCancel}>
      {children}
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} onPress={onCancel} />
    </Dialog>
  );
}
