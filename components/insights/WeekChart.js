import { G, Line } from 'react-native-svg';
import { INTENSITY_LEVELS } from '../../constants/cravings';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { formatDate } from '../../utils/dateText';
import { formatCount } from '../../utils/numberText';
import { Chart, ChartBar, ChartText } from './Chart';

const SERIES = [
  { title: 'Cravings', field: 'cravingCount', color: 'accent', decimalCount: 0 },
  {
    title: 'Average intensity, 1 to 5',
    field: 'averageIntensity',
    color: 'accent',
    decimalCount: 1,
  },
  { title: 'Slips', field: 'slipCount', color: 'border', decimalCount: 0 },
];
const SERIES_HEIGHT = 100;
const BASELINE_Y = 84;
const MAX_BAR_HEIGHT = 44;
// The full intensity scale. It also keeps a single slip from filling its row.
const MIN_AXIS_MAX = INTENSITY_LEVELS.at(-1);
const DATE_OPTIONS = { month: 'short', day: 'numeric' };

function describeWeek({ startDate, cravingCount, slipCount, averageIntensity }, locale) {
  const counts = `${formatCount(cravingCount, 'craving')}, ${formatCount(slipCount, 'slip')}`;
  const intensity =
    averageIntensity === null ? '' : `, average intensity ${averageIntensity.toFixed(1)}`;
  return `Week of ${formatDate(startDate, locale, DATE_OPTIONS)}: ${counts}${intensity}.`;
}

function WeekSeries({ series: { title, field, color, decimalCount }, weeks, width }) {
  const palette = usePalette();
  const values = weeks.map((week) => week[field]);
  const axisMax = Math.max(MIN_AXIS_MAX, ...values);
  const slotWidth = width / weeks.length;
  return (
    <>
      <ChartText y={13} textAnchor="start" variant="captionStrong" color="secondary">
        {title}
      </ChartText>
      <Line x2={width} y1={BASELINE_Y} y2={BASELINE_Y} stroke={palette.divider} />
      {values.map((value, index) => {
        const centerX = (index + 0.5) * slotWidth;
        const height = (MAX_BAR_HEIGHT * (value ?? 0)) / axisMax;
        return (
          <G key={index}>
            <ChartBar
              centerX={centerX}
              baselineY={BASELINE_Y}
              width={slotWidth * 0.6}
              height={height}
              color={color}
            />
            <ChartText x={centerX} y={BASELINE_Y - height - 4}>
              {value?.toFixed(decimalCount) ?? '–'}
            </ChartText>
          </G>
        );
      })}
    </>
  );
}

export function WeekChart({ weeks }) {
  const locale = useLocale();
  const trackedWeeks = weeks.filter(({ cravingCount }) => cravingCount !== null);
  const axisY = SERIES.length * SERIES_HEIGHT + 4;

  function renderContent(width) {
    const slotWidth = width / weeks.length;
    return (
      <>
        {SERIES.map((series, index) => (
          <G key={series.field} transform={`translate(0 ${index * SERIES_HEIGHT})`}>
            <WeekSeries series={series} weeks={weeks} width={width} />
          </G>
        ))}
        {weeks.map(
          ({ startDate }, index) =>
            index % 2 === 0 && (
              <ChartText key={startDate} x={index * slotWidth} y={axisY} textAnchor="start">
                {formatDate(startDate, locale, DATE_OPTIONS)}
              </ChartText>
            ),
        )}
      </>
    );
  }

  return (
    <Chart
      description={trackedWeeks.map((week) => describeWeek(week, locale)).join(' ')}
      height={axisY + 4}
      renderContent={renderContent}
    />
  );
}
