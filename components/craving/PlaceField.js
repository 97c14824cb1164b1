import { useState } from 'react';
import { PRESET_PLACES } from '../../constants/cravings';
import { ChipField } from '../ui/ChipField';
import { TextField } from '../ui/TextField';

const OPTIONS = PRESET_PLACES.map((place) => ({ value: place, label: place }));

export function PlaceField({ value, error, onChange }) {
  // Tracked separately from `value`, so that typing "Work" on the way to "Workshop" keeps the text.
  const [isTyped, setIsTyped] = useState(!PRESET_PLACES.includes(value));

  function selectPreset(place) {
    setIsTyped(false);
    onChange(place ?? '');
  }

  function changeText(text) {
    setIsTyped(true);
    onChange(text);
  }

  return (
    <>
      <ChipField
        label="Where were you?"
        options={OPTIONS}
        value={value}
        onChange={selectPreset}
        isClearable
      />
      <TextField
        label="Or somewhere else"
        value={isTyped ? value : ''}
        error={error}
        onChange={changeText}
      />
    </>
  );
}
