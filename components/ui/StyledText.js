import { StyleSheet, Text } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { TEXT_STYLES } from '../../design/textStyles';

/** `variant` names an entry of TEXT_STYLES, and `color` an entry of the palette. */
export function StyledText({ variant = 'body', color = 'text', isCentered, style, ...textProps }) {
  const palette = usePalette();
  return (
    <Text
      style={[styles[variant], { color: palette[color] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_STYLES, centered: { textAlign: 'center' } });
