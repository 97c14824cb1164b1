import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { RADII, SPACING } from '../../design/metrics';
import { Row } from './Layout';
import { StyledText } from './StyledText';

/** Shows `{ label, value, detail }` tiles in pairs. A value too wide for half a row takes a whole one. */
export function MetricGrid({ metrics }) {
  const palette = usePalette();
  return (
    <Row isWrapping style={styles.grid}>
      {metrics.map(({ label, value, detail }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={[`${label}: ${value}`, detail].filter(Boolean).join(', ')}
          style={[styles.tile, { backgroundColor: palette.card }]}
        >
          <StyledText variant="metric">{value}</StyledText>
          <View style={styles.caption}>
            <StyledText variant="caption" color="muted">
              {detail ? `${label}, ${detail}` : label}
            </StyledText>
          </View>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    minWidth: '47%',
    maxWidth: '100%',
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
  caption: { maxWidth: 132 },
});
