import { parseISO } from 'date-fns/parseISO';
import { useDependencies } from '../../context/DependenciesContext';
import { useLocale } from '../../context/LocaleContext';
import { formatDate } from '../../utils/dateText';
import { getLocalDate } from '../../utils/timestamps';
import { Field } from './Field';

/** Edits a YYYY-MM-DD date, which has no time zone. */
export function DateField({ label, error, value, onChange }) {
  const { DateTimeInput } = useDependencies().services;
  const locale = useLocale();
  return (
    <Field label={label} error={error}>
      <DateTimeInput
        mode="date"
        label={label}
        // Noon keeps the day the same if Hermes still has the previous time zone after travel.
        value={parseISO(`${value}T12:00`)}
        valueText={formatDate(value, locale)}
        onChange={(date) => onChange(getLocalDate(date.getTime()))}
      />
    </Field>
  );
}
