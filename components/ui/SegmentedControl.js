import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { RADII, SPACING } from '../../design/metrics';
import { StyledText } from './StyledText';
import { Touchable } from './Touchable';

/** A single choice among `{ value, label }` options. */
export function SegmentedControl({ label, options, value, onChange }) {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.inset }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: palette.card }]}
          >
            <StyledText
              variant={isSelected ? 'bodyStrong' : 'body'}
              color={isSelected ? 'text' : 'secondary'}
              isCentered
            >
              {option.label}
            </StyledText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.xs, borderRadius: RADII.card },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: '24%',
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.button,
  },
});
