import { ChipGroup } from './ChipGroup';
import { Field } from './Field';

export function ChipField({ label, hint, error, ...groupProps }) {
  return (
    <Field label={label} hint={hint} error={error}>
      <ChipGroup label={label} {...groupProps} />
    </Field>
  );
}
