import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../context/PaletteContext';
import { CONTENT_COLUMN, SPACING } from '../../design/metrics';

/** A screen's background and safe area. With `isTab`, the tab bar covers the bottom inset. */
export function Screen({ isTab, isTinted, children }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <View style={[styles.screen, insetStyle, { backgroundColor: palette.background }]}>
      {isTinted && (
        <LinearGradient colors={[palette.tint, palette.background]} style={styles.gradient} />
      )}
      {children}
    </View>
  );
}

export function ScreenBody({ gap = 'md', isCentered, ...scrollViewProps }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, { gap: SPACING[gap] }, isCentered && styles.centered]}
      {...scrollViewProps}
    />
  );
}

export function ScreenFooter({ hasDivider, children }) {
  const palette = usePalette();
  return (
    <View style={hasDivider && { borderTopWidth: 1, borderColor: palette.divider }}>
      <View style={styles.footer}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  gradient: { position: 'absolute', top: 0, right: 0, left: 0, height: '55%' },
  body: { ...CONTENT_COLUMN, flexGrow: 1, paddingBottom: SPACING.xxl },
  centered: { justifyContent: 'center' },
  footer: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingVertical: SPACING.md },
});
