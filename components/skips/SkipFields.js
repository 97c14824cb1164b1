import { useRecord } from '../../hooks/useRecord';
import { PhotoField } from '../photos/PhotoField';
import { TargetField } from '../targets/TargetField';
import { TextField } from '../ui/TextField';

export function SkipFields({ form, initialTargetId, onTargetChange }) {
  const target = useRecord('targets', form.values.targetId);
  return (
    <>
      <PhotoField
        label="Photo (optional)"
        prompt="Snap the treat you walked past, or save without a photo."
        {...form.photoFieldProps}
      />
      <TargetField
        initialTargetId={initialTargetId}
        {...form.getFieldProps('targetId')}
        onChange={onTargetChange}
      />
      <TextField
        label="Amount saved"
        hint={`In ${target.currency}`}
        inputMode="decimal"
        {...form.getFieldProps('amount')}
      />
    </>
  );
}
