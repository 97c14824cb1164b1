import { useBackupRestore } from '../../hooks/useBackupRestore';
import { Button } from '../ui/Button';
import { RestoreDialog } from './RestoreDialog';

export function RestoreButton({ variant }) {
  const restore = useBackupRestore();
  return (
    <>
      <Button label="Restore a backup" variant={variant} onPress={restore.startRestore} />
      <RestoreDialog restore={restore} />
    </>
  );
}
