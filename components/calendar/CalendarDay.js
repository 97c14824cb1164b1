import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { RADII } from '../../design/metrics';
import { StyledText } from '../ui/StyledText';

// Width and margins total slightly under a seventh, so that rounding never wraps the last column.
export const CALENDAR_CELL_STYLE = { width: '13%', marginHorizontal: '0.6%' };

export function CalendarDay({ dayOfMonth, status }) {
  const palette = usePalette();
  const isClean = status === 'clean';
  return (
    <View
      style={[
        styles.day,
        isClean && { backgroundColor: palette.tint },
        status === 'slip' && { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.border },
      ]}
    >
      <StyledText
        variant={isClean ? 'captionStrong' : 'caption'}
        color={isClean ? 'accent' : 'muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {dayOfMonth}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    ...CALENDAR_CELL_STYLE,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 34,
    borderRadius: RADII.small,
  },
});
