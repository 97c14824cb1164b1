import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { CONTENT_COLUMN, RADII, SPACING } from '../../design/metrics';
import { CAPPED_FONT_SCALE } from '../../design/textStyles';
import { StyledText } from '../ui/StyledText';
import { Touchable } from '../ui/Touchable';

function TabButton({ options: { title, tabBarIcon: Icon }, isSelected, onPress }) {
  const palette = usePalette();
  const color = isSelected ? 'text' : 'muted';
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <View style={[styles.indicator, isSelected && { backgroundColor: palette.accent }]} />
      <Icon size={22} color={palette[color]} />
      <StyledText
        variant={isSelected ? 'smallStrong' : 'small'}
        color={color}
        maxFontSizeMultiplier={CAPPED_FONT_SCALE}
      >
        {title}
      </StyledText>
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigateToTab, insets }) {
  const palette = usePalette();
  const barStyle = {
    paddingBottom: insets.bottom,
    borderTopWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.background,
  };
  return (
    <View style={barStyle}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            options={descriptors[route.key].options}
            isSelected={index === state.index}
            onPress={() => navigateToTab(route.key)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row', paddingHorizontal: SPACING.sm },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.sm },
  indicator: { width: 22, height: 3, marginBottom: SPACING.xs, borderRadius: RADII.round },
});
