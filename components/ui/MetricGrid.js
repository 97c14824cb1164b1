import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../../design/metrics';
import { Row } from './Layout';
import { StyledText } from './StyledText';

// The average width of a character in the metric text style.
const CHARACTER_WIDTH = 14.5;

/** Shows `{ label, value, detail }` tiles in two columns, or in one when a value would wrap. */
export function MetricGrid({ metrics }) {
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.xl;
  const estimateTileWidth = (value) =>
    String(value).length * CHARACTER_WIDTH * fontScale + 2 * SPACING.lg;
  const hasTwoColumns = metrics.every(
    ({ value }) => 2 * estimateTileWidth(value) + SPACING.md <= rowWidth,
  );
  const flexBasis = hasTwoColumns ? '40%' : '100%';
  return (
    <Row isWrapping style={styles.grid}>
      {metrics.map(({ label, value, detail }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={[`${label}: ${value}`, detail].filter(Boolean).join(', ')}
          style={[styles.tile, { flexBasis, backgroundColor: palette.card }]}
        >
          <StyledText variant={estimateTileWidth(value) <= rowWidth ? 'metric' : 'subheading'}>
            {value}
          </StyledText>
          <StyledText variant="caption" color="muted">
            {detail ? `${label}, ${detail}` : label}
          </StyledText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: { flexGrow: 1, padding: SPACING.lg, borderRadius: RADII.card },
});
