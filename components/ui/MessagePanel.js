import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { RADII, SPACING } from '../../design/metrics';
import { Column } from './Layout';
import { StyledText } from './StyledText';

export function IconDisc({ icon: Icon, size = 72, isFilled }) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: isFilled ? palette.accent : palette.tint },
      ]}
    >
      <Icon size={size * 0.44} color={isFilled ? palette.background : palette.accent} />
    </View>
  );
}

/** A centered empty, error or success state. `illustration` replaces the icon; `children` are buttons. */
export function MessagePanel({ icon, illustration, title, message, children }) {
  return (
    <Column gap="md" style={styles.panel}>
      {illustration ?? <IconDisc icon={icon} />}
      <StyledText role="heading" variant="metric" isCentered>
        {title}
      </StyledText>
      <StyledText color="secondary" isCentered>
        {message}
      </StyledText>
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 360,
    paddingVertical: SPACING.xxl,
  },
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  actions: { paddingTop: SPACING.sm },
});
