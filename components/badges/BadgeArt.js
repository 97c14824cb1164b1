import { useId } from 'react';
import { Defs, LinearGradient, Polygon, Stop, Svg, Text } from 'react-native-svg';
import { MILESTONE_DAYS } from '../../constants/milestones';
import { usePalette } from '../../context/PaletteContext';
import { BADGE_GRADIENTS, OVERLAY_COLORS } from '../../design/palettes';
import { TEXT_STYLES } from '../../design/textStyles';
import { formatPolygonPoints } from './badgeGeometry';
import { BadgeOrnaments } from './BadgeOrnaments';

/** A hexagonal badge in a 100 × 100 view box. Later milestones have more ornaments. */
export function BadgeArt({ milestoneDays, isEarned, size }) {
  const palette = usePalette();
  const gradientId = useId();
  const [topColor, bottomColor] = isEarned
    ? BADGE_GRADIENTS[MILESTONE_DAYS.indexOf(milestoneDays)]
    : [palette.inset, palette.inset];
  const contentColor = isEarned ? OVERLAY_COLORS.foreground : palette.muted;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={topColor} />
          <Stop offset="1" stopColor={bottomColor} />
        </LinearGradient>
      </Defs>
      {milestoneDays >= 180 && (
        <Polygon points={formatPolygonPoints(48, 30)} fill={topColor} opacity={0.55} />
      )}
      {milestoneDays >= 30 && (
        <Polygon points={formatPolygonPoints(49)} fill="none" stroke={topColor} strokeWidth={1.5} />
      )}
      <Polygon points={formatPolygonPoints(45)} fill={`url(#${gradientId})`} />
      <BadgeOrnaments milestoneDays={milestoneDays} color={contentColor} />
      <Text
        x={50}
        y={55}
        textAnchor="middle"
        fontFamily={TEXT_STYLES.metric.fontFamily}
        fontSize={25}
        fill={contentColor}
      >
        {milestoneDays}
      </Text>
    </Svg>
  );
}
