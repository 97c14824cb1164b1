import { G, Line } from 'react-native-svg';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { formatHour } from '../../utils/dateText';
import { Chart, ChartBar, ChartText } from './Chart';

const PLOT_HEIGHT = 96;
const BASELINE_Y = 112;
const LABELLED_HOURS = [0, 6, 12, 18];
const DIGIT_WIDTH = 7;

export function HourChart({ hourCounts, timePatterns }) {
  const palette = usePalette();
  const locale = useLocale();
  const maxCount = Math.max(...hourCounts);
  // An even maximum gives the middle gridline a whole number.
  const axisMax = maxCount + (maxCount % 2);
  const plotLeft = (String(axisMax).length + 1) * DIGIT_WIDTH;
  const getBarHeight = (count) => (PLOT_HEIGHT * count) / axisMax;
  const isInPattern = (hour) =>
    timePatterns.some(({ startHour, endHour }) => hour >= startHour && hour < endHour);
  const hourTexts = hourCounts.flatMap((count, hour) =>
    count > 0 ? [`${formatHour(hour, locale)}: ${count}`] : [],
  );

  function renderContent(width) {
    const slotWidth = (width - plotLeft) / hourCounts.length;
    const getX = (hour) => plotLeft + hour * slotWidth;
    return (
      <>
        {[0, axisMax / 2, axisMax].map((count) => (
          <G key={count} transform={`translate(0 ${BASELINE_Y - getBarHeight(count)})`}>
            <Line x1={plotLeft} x2={width} stroke={palette.divider} />
            <ChartText x={plotLeft - 6} y={4} textAnchor="end">
              {String(count)}
            </ChartText>
          </G>
        ))}
        {hourCounts.map((count, hour) => (
          <ChartBar
            key={hour}
            centerX={getX(hour + 0.5)}
            baselineY={BASELINE_Y}
            width={slotWidth * 0.76}
            height={getBarHeight(count)}
            color={isInPattern(hour) ? 'accent' : 'border'}
          />
        ))}
        <ChartText
          x={Math.min(getX(hourCounts.indexOf(maxCount) + 0.5), width - plotLeft / 2)}
          y={BASELINE_Y - getBarHeight(maxCount) - 5}
          variant="smallStrong"
          color="text"
        >
          {String(maxCount)}
        </ChartText>
        {LABELLED_HOURS.map((hour) => (
          <ChartText
            key={hour}
            x={getX(hour)}
            y={BASELINE_Y + 20}
            variant="caption"
            textAnchor="start"
          >
            {formatHour(hour, locale)}
          </ChartText>
        ))}
      </>
    );
  }

  return (
    <Chart
      description={`Cravings by hour. ${hourTexts.join(', ')}`}
      height={BASELINE_Y + 24}
      renderContent={renderContent}
    />
  );
}
