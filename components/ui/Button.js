import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { ICON_SIZE, RADII, SPACING } from '../../design/metrics';
import { StyledText } from './StyledText';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'text', content: 'background' },
  secondary: { outline: 'border', content: 'text' },
  destructive: { outline: 'danger', content: 'danger' },
  plain: { content: 'accent' },
};

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isLarge,
  style,
  ...touchableProps
}) {
  const palette = usePalette();
  const { fill, outline, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      style={[
        styles.button,
        isLarge && styles.large,
        fill && { backgroundColor: palette[fill] },
        outline && { borderWidth: 1, borderColor: palette[outline] },
        style,
      ]}
      {...touchableProps}
    >
      {Icon && <Icon size={isLarge ? 24 : ICON_SIZE} color={palette[content]} />}
      <StyledText
        variant={isLarge ? 'subheading' : 'bodyStrong'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </StyledText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 50,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  large: { minHeight: 64 },
  label: { flexShrink: 1 },
});
