import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { RADII, SPACING } from '../../design/metrics';
import { StyledText } from './StyledText';

export function Card({ title, isTinted, isUnpadded, style, children }) {
  const palette = usePalette();
  return (
    <View
      style={[styles.card, !isUnpadded && styles.padded, { backgroundColor: palette.card }, style]}
    >
      {isTinted && (
        <LinearGradient
          colors={[palette.tint, palette.card]}
          start={{ x: 0, y: 0 }}
          end={{ x: 0.8, y: 0.8 }}
          style={styles.gradient}
        />
      )}
      {title && (
        <StyledText role="heading" variant="heading">
          {title}
        </StyledText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, overflow: 'hidden' },
  padded: { gap: SPACING.md, padding: SPACING.xl },
  gradient: { position: 'absolute', inset: 0 },
});
