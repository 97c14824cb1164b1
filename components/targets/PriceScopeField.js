import { hasPriceChanged } from '../../domain/prices';
import { parseDecimalInput } from '../../utils/decimalInput';
import { ChipField } from '../ui/ChipField';

const OPTIONS = [
  { value: 'sinceStart', label: 'Since the start' },
  { value: 'fromNow', label: 'From now on' },
];
const HINTS = {
  sinceStart: 'Recalculates all your savings, replacing any earlier prices.',
  fromNow: 'Keeps what you’ve saved so far.',
};

/** Appears once the typed price or units per day differ from the target's. */
export function PriceScopeField({ form, target }) {
  const typedPrice = {
    unitPrice: parseDecimalInput(form.values.unitPrice).value,
    unitsPerDay: parseDecimalInput(form.values.unitsPerDay).value,
  };
  if (!hasPriceChanged(target, typedPrice)) {
    return null;
  }
  return (
    <ChipField
      label="When does this change apply?"
      hint={HINTS[form.values.priceScope]}
      options={OPTIONS}
      {...form.getFieldProps('priceScope')}
    />
  );
}
