import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { Card } from './Card';

/** A card of ListRows with hairline dividers. */
export function ListGroup({ children }) {
  const palette = usePalette();
  const dividerStyle = { borderTopWidth: StyleSheet.hairlineWidth, borderColor: palette.divider };
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && dividerStyle}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
});
