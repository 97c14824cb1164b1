import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { getInputStyle } from '../../design/inputStyle';
import { ICON_SIZE, SPACING } from '../../design/metrics';
import { StyledText } from './StyledText';
import { Touchable } from './Touchable';

/** A button that looks like an input and opens a picker. */
export function PickerButton({ label, valueText, onPress }) {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={`${label}: ${valueText}`}
      onPress={onPress}
      style={[getInputStyle(palette), styles.button]}
    >
      <StyledText style={styles.value}>{valueText}</StyledText>
      <ChevronDown size={ICON_SIZE} color={palette.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flex: 1 },
});
