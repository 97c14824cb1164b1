import { DateTimeField } from '../ui/DateTimeField';
import { TextField } from '../ui/TextField';

export function SlipFields({ form }) {
  return (
    <>
      <DateTimeField label="When" {...form.getFieldProps('at')} />
      <TextField
        label="Note (optional)"
        placeholder="What was going on?"
        multiline
        {...form.getFieldProps('note')}
      />
    </>
  );
}
