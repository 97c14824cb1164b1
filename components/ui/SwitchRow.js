import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { RADII } from '../../design/metrics';
import { ListRow } from './ListRow';

function SwitchIndicator({ isOn }) {
  const palette = usePalette();
  const trackStyle = {
    alignItems: isOn ? 'flex-end' : 'flex-start',
    backgroundColor: isOn ? palette.accent : palette.border,
  };
  return (
    <View style={[styles.track, trackStyle]}>
      <View style={[styles.thumb, { backgroundColor: palette.card }]} />
    </View>
  );
}

/** The whole row is the switch, so that the touch target and the spoken label are one control. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      trailing={<SwitchIndicator isOn={value} />}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADII.round },
  thumb: { width: 22, height: 22, borderRadius: RADII.round },
});
