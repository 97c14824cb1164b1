import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { ICON_SIZE, RADII, SPACING } from '../../design/metrics';
import { Column } from './Layout';
import { StyledText } from './StyledText';
import { Touchable } from './Touchable';

/** A tappable row. `trailing` replaces the chevron, and `children` follow the description. */
export function ListRow({ icon: Icon, label, description, trailing, children, ...touchableProps }) {
  const palette = usePalette();
  return (
    <Touchable style={[styles.row, { backgroundColor: palette.card }]} {...touchableProps}>
      {Icon && <Icon size={ICON_SIZE} color={palette.secondary} />}
      <Column isFlexible>
        <StyledText variant="bodyStrong">{label}</StyledText>
        {description && (
          <StyledText variant="caption" color="muted">
            {description}
          </StyledText>
        )}
        {children}
      </Column>
      {trailing ?? <ChevronRight size={ICON_SIZE} color={palette.muted} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 60,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
});
