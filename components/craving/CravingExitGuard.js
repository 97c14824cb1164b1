import { finishCraving } from '../../actions/cravings';
import { useDependencies } from '../../context/DependenciesContext';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useExitGuard } from '../../hooks/useExitGuard';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { SaveErrorText } from '../ui/ErrorText';

/** Asks before the timer is left, and records a confirmed exit as abandoned. */
export function CravingExitGuard() {
  const dependencies = useDependencies();
  const exitGuard = useExitGuard(true);
  const { runTask, error } = useAsyncTask();

  if (!exitGuard.isExitBlocked) {
    return null;
  }
  return (
    <ConfirmDialog
      title="Leave the timer?"
      message="This craving will be saved as left early. You can come back whenever you need to."
      confirmLabel="Leave"
      confirmVariant="secondary"
      cancelLabel="Stay"
      onConfirm={() => runTask(() => finishCraving(dependencies, 'abandoned'))}
      onCancel={exitGuard.cancelExit}
    >
      {error && (
        <>
          <SaveErrorText />
          <Button label="Finish it later" variant="secondary" onPress={exitGuard.confirmExit} />
        </>
      )}
    </ConfirmDialog>
  );
}
