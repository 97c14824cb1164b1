import { useState } from 'react';
import { Field } from '../ui/Field';
import { PickerButton } from '../ui/PickerButton';
import { CurrencyPicker } from './CurrencyPicker';

export function CurrencyField({ hint, error, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label="Currency" hint={hint} error={error}>
      <PickerButton label="Currency" valueText={value} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <CurrencyPicker value={value} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </Field>
  );
}
