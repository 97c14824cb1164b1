import { StyleSheet, View } from 'react-native';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { StyledText } from '../ui/StyledText';

const MAX_ROW_COUNT = 10;

/** Shows `{ label, count }` entries as horizontal bars, in the given order. */
export function CountsCard({ title, entries }) {
  const visibleEntries = entries.slice(0, MAX_ROW_COUNT);
  const maxCount = Math.max(...visibleEntries.map(({ count }) => count));
  return (
    <Card title={title}>
      {entries.length === 0 && (
        <StyledText color="muted">Add trigger details after a craving to see this.</StyledText>
      )}
      {visibleEntries.map(({ label, count }) => (
        <Row
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${count}`}
          gap="sm"
          isWrapping
        >
          <StyledText style={styles.label}>{label}</StyledText>
          <Row gap="sm" style={styles.measure}>
            <View style={styles.bar}>
              <ProgressBar progress={count / maxCount} height={10} />
            </View>
            <StyledText
              variant="bodyStrong"
              style={[styles.count, { minWidth: 11 * String(maxCount).length }]}
            >
              {count}
            </StyledText>
          </Row>
        </Row>
      ))}
      {entries.length > MAX_ROW_COUNT && (
        <StyledText variant="caption" color="muted">
          And {entries.length - MAX_ROW_COUNT} more, less often.
        </StyledText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // A label wider than its column moves the bar to the next line, where it keeps its scale.
  label: { maxWidth: '100%' },
  measure: { width: '66%', marginLeft: 'auto' },
  bar: { flex: 1 },
  count: { textAlign: 'right' },
});
