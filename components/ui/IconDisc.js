import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { RADII } from '../../design/metrics';

export function IconDisc({ icon: Icon, size = 72, isFilled }) {
  const palette = usePalette();
  const backgroundColor = isFilled ? palette.accent : palette.tint;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon size={size * 0.44} color={isFilled ? palette.background : palette.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
