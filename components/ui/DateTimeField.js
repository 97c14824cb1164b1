import { isSameMinute } from 'date-fns/isSameMinute';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useDependencies } from '../../context/DependenciesContext';
import { useLocale } from '../../context/LocaleContext';
import { formatDateTime } from '../../utils/dateText';
import { createTimestamp } from '../../utils/timestamps';
import { Field } from './Field';

/** Edits a timestamp. Picking the minute that it already has keeps the original instant. */
export function DateTimeField({ label, hint, error, value, onChange }) {
  const { DateTimeInput } = useDependencies().services;
  const locale = useLocale();
  const date = new Date(value);

  function selectDate(pickedDate) {
    if (!isSameMinute(pickedDate, date)) {
      onChange(createTimestamp(startOfMinute(pickedDate).getTime()));
    }
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <DateTimeInput
        mode="datetime"
        label={label}
        value={date}
        valueText={formatDateTime(value, locale)}
        onChange={selectDate}
      />
    </Field>
  );
}
