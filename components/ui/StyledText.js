import { Text } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { TEXT_STYLES } from '../../design/textStyles';

/** `variant` names an entry of TEXT_STYLES, and `color` an entry of the palette. */
export function StyledText({ variant = 'body', color = 'text', isCentered, style, ...textProps }) {
  const palette = usePalette();
  return (
    <Text
      style={[
        TEXT_STYLES[variant],
        { color: palette[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
