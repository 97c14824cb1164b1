import { Circle, G, Path, Polygon } from 'react-native-svg';
import { formatPolygonPoints, listHexagonCorners } from './badgeGeometry';

const INNER_RADIUS = 38;

const ORNAMENT_PATHS = [
  { minDays: 1, path: 'M32 64 q3 -4 6 0 t6 0 t6 0 t6 0 t6 0 t6 0' }, // First wave
  { minDays: 3, path: 'M38 70.5 q3 -4 6 0 t6 0 t6 0 t6 0' }, // Second wave
  { minDays: 7, path: 'M44 77 q3 -4 6 0 t6 0' }, // Third wave
  { minDays: 14, path: 'M45 31 a5 5 0 0 1 10 0' }, // Sun
  { minDays: 90, path: 'M50 22 v-2.5 M43.5 24.5 l-1.8 -1.8 M56.5 24.5 l1.8 -1.8' }, // Rays
  {
    minDays: 365,
    path: 'M33 31 h7.5 M59.5 31 h7.5 M25 62 v5 M22.5 64.5 h5 M75 62 v5 M72.5 64.5 h5',
  }, // Horizon, stars
];

export function BadgeOrnaments({ milestoneDays, color }) {
  return (
    <G fill="none" stroke={color} strokeWidth={2} strokeLinecap="round">
      <Polygon points={formatPolygonPoints(INNER_RADIUS)} strokeWidth={1} opacity={0.45} />
      {ORNAMENT_PATHS.filter(({ minDays }) => milestoneDays >= minDays).map(({ minDays, path }) => (
        <Path key={minDays} d={path} />
      ))}
      {milestoneDays >= 60 &&
        listHexagonCorners(INNER_RADIUS).map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={0.8} fill={color} />
        ))}
    </G>
  );
}
