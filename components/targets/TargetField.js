import { useStoredValue } from '../../context/DependenciesContext';
import { formatTargetTitle } from '../../domain/targets';
import { ChipField } from '../ui/ChipField';

export function listTargetOptions(targets) {
  return targets.map((target) => ({ value: target.id, label: formatTargetTitle(target) }));
}

/** Offers the active targets, and `initialTargetId` even if it is archived. */
export function TargetField({ initialTargetId, ...fieldProps }) {
  const targets = useStoredValue('targets').filter(
    (target) => !target.archived || target.id === initialTargetId,
  );
  return <ChipField label="Target" options={listTargetOptions(targets)} {...fieldProps} />;
}
