import { useState } from 'react';
import { View } from 'react-native';
import { Rect, Svg, Text } from 'react-native-svg';
import { usePalette } from '../../context/PaletteContext';
import { TEXT_STYLES } from '../../design/textStyles';

// The width inside a card on a 390-point screen, used until the first layout.
const INITIAL_WIDTH = 310;

/**
 * An SVG as wide as its parent, drawn by `renderContent(width)`. `description` is its text
 * equivalent.
 */
export function Chart({ description, height, renderContent }) {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg aria-hidden width="100%" height={height}>
        {renderContent(width)}
      </Svg>
    </View>
  );
}

export function ChartText({ variant = 'small', color = 'muted', ...textProps }) {
  const palette = usePalette();
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  return (
    <Text
      textAnchor="middle"
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={palette[color]}
      {...textProps}
    />
  );
}

export function ChartBar({ centerX, baselineY, width, height, color }) {
  const palette = usePalette();
  return (
    <Rect
      x={centerX - width / 2}
      y={baselineY - height}
      width={width}
      height={height}
      rx={3}
      fill={palette[color]}
    />
  );
}
