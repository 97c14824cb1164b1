import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { Card } from './Card';

/** A card of ListRows with hairline dividers. */
export function ListGroup({ children }) {
  const palette = usePalette();
  const dividerStyle = { borderTopWidth: StyleSheet.hairlineWidth, borderColor: palette.divider };
  return (
    <Card isUnpadded>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && dividerStyle}>
          {row}
        </View>
      ))}
    </Card>
  );
}
