import { ChipField } from '../ui/ChipField';
import { TextField } from '../ui/TextField';

export const PRESET_EMOJIS = ['🥤', '🍫', '🍬', '🍪', '🍩', '🍰', '🍦', '🧋', '🧃'];

const CUSTOM_OPTION = { value: '', label: 'Other…' };
const OPTIONS = [
  ...PRESET_EMOJIS.map((emoji) => ({ value: emoji, label: emoji, textVariant: 'metric' })),
  CUSTOM_OPTION,
];

export function EmojiField({ value, error, onChange }) {
  const isPreset = PRESET_EMOJIS.includes(value);
  return (
    <>
      <ChipField
        label="Emoji"
        options={OPTIONS}
        value={isPreset ? value : CUSTOM_OPTION.value}
        onChange={onChange}
      />
      {!isPreset && (
        <TextField
          label="Your own emoji"
          placeholder="Type any emoji"
          autoCorrect={false}
          value={value}
          error={error}
          onChange={onChange}
        />
      )}
    </>
  );
}
