import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { RADII } from '../../design/metrics';

/** `progress` runs from 0 to 1. The bar is decorative: adjacent text must state the value. */
export function ProgressBar({ progress, height = 6 }) {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: palette.inset }]}>
      <View
        style={[
          styles.bar,
          { height, width: `${progress * 100}%`, backgroundColor: palette.accent },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADII.round, overflow: 'hidden' },
});
