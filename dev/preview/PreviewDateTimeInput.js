import { parseISO } from 'date-fns/parseISO';
import { MIN_PICKER_YEAR } from '../../constants/limits';
import { usePalette } from '../../context/PaletteContext';
import { getInputStyle } from '../../design/inputStyle';
import { TEXT_STYLES } from '../../design/textStyles';
import { createTimestamp } from '../../utils/timestamps';

const INPUT_FORMATS = {
  date: { type: 'date', valueLength: 'YYYY-MM-DD'.length },
  datetime: { type: 'datetime-local', valueLength: 'YYYY-MM-DDThh:mm'.length },
};

export function PreviewDateTimeInput({ mode, label, value, onChange }) {
  const palette = usePalette();
  const { type, valueLength } = INPUT_FORMATS[mode];
  const { paddingHorizontal, paddingVertical, ...boxStyle } = getInputStyle(palette);
  return (
    <input
      aria-label={label}
      type={type}
      required
      min={`${MIN_PICKER_YEAR}-01-01T00:00`.slice(0, valueLength)}
      max={'9999-12-31T00:00'.slice(0, valueLength)}
      defaultValue={createTimestamp(value.getTime()).slice(0, valueLength)}
      onChange={({ target }) => target.validity.valid && onChange(parseISO(target.value))}
      style={{
        ...boxStyle,
        boxSizing: 'border-box',
        width: '100%',
        padding: `${paddingVertical}px ${paddingHorizontal}px`,
        borderStyle: 'solid',
        color: palette.text,
        colorScheme: palette.colorScheme,
        font: `${TEXT_STYLES.body.fontSize}px ${TEXT_STYLES.body.fontFamily}`,
      }}
    />
  );
}
