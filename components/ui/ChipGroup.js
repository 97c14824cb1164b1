import { Chip } from './Chip';
import { Row } from './Layout';

/**
 * A single choice among `{ value, label }` options. With `isClearable`, a second tap selects null.
 */
export function ChipGroup({ label, options, value, onChange, isClearable }) {
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" isWrapping>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          textVariant={option.textVariant}
          isSelected={option.value === value}
          onPress={() => onChange(isClearable && option.value === value ? null : option.value)}
        />
      ))}
    </Row>
  );
}
