import { StyleSheet, TextInput } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { getInputStyle } from '../../design/inputStyle';
import { TEXT_STYLES } from '../../design/textStyles';
import { Field } from './Field';

export function TextField({ label, hint, error, value, onChange, ...inputProps }) {
  const palette = usePalette();
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChange}
        placeholderTextColor={palette.muted}
        style={[
          getInputStyle(palette, Boolean(error)),
          styles.text,
          { color: palette.text },
          inputProps.multiline && styles.multiline,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: TEXT_STYLES.body.fontFamily, fontSize: 16 },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
