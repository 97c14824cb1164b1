import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../design/metrics';

/** `gap` names an entry of SPACING. */
export function Row({ gap = 'md', isWrapping, style, ...viewProps }) {
  return (
    <View
      style={[styles.row, { gap: SPACING[gap] }, isWrapping && styles.wrapping, style]}
      {...viewProps}
    />
  );
}

/** `gap` names an entry of SPACING. With `isFlexible`, the column fills the rest of its parent. */
export function Column({ gap, isFlexible, style, ...viewProps }) {
  return (
    <View style={[{ gap: SPACING[gap] }, isFlexible && styles.flexible, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1 },
});
