import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { RADII, SPACING } from '../../design/metrics';
import { StyledText } from './StyledText';
import { Touchable } from './Touchable';

export function Chip({ label, textVariant, isSelected, role = 'radio', onPress }) {
  const palette = usePalette();
  const colorStyle = isSelected
    ? { backgroundColor: palette.text, borderColor: palette.text }
    : { borderColor: palette.border };
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, colorStyle]}
    >
      <StyledText
        variant={textVariant ?? (isSelected ? 'bodyStrong' : 'body')}
        color={isSelected ? 'background' : 'secondary'}
        isCentered
      >
        {label}
      </StyledText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    minWidth: 50,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
});
