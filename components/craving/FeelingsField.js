import { FEELING_LABELS } from '../../constants/cravings';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Row } from '../ui/Layout';

export function FeelingsField({ value, onChange }) {
  function toggleFeeling(feeling) {
    onChange(
      value.includes(feeling) ? value.filter((other) => other !== feeling) : [...value, feeling],
    );
  }

  return (
    <Field label="How were you feeling?" hint="Pick any that fit.">
      <Row gap="sm" isWrapping>
        {Object.entries(FEELING_LABELS).map(([feeling, label]) => (
          <Chip
            key={feeling}
            role="checkbox"
            label={label}
            isSelected={value.includes(feeling)}
            onPress={() => toggleFeeling(feeling)}
          />
        ))}
      </Row>
    </Field>
  );
}
