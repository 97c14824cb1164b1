import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { ICON_SIZE, RADII } from '../../design/metrics';
import { Touchable } from './Touchable';

export function RoundButton({ label, icon: Icon, isPlain, ...touchableProps }) {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, !isPlain && { backgroundColor: palette.card }]}
      {...touchableProps}
    >
      <Icon size={ICON_SIZE} color={palette.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
