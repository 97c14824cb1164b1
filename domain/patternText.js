import { formatHour } from '../utils/dateText';
import { formatPercent } from '../utils/numberText';

function describeTimeRange({ startHour, endHour }, locale) {
  if (endHour === 24) {
    return `after ${formatHour(startHour, locale)}`;
  }
  return `between ${formatHour(startHour, locale)} and ${formatHour(endHour, locale)}`;
}

/** Returns `{ title, detail }`. The title says "most" only for a share above 50%. */
export function describeTimePattern(pattern, totalCount, locale) {
  const isMajority = pattern.count > totalCount / 2;
  const countText = `${pattern.count} of ${totalCount} cravings`;
  const details = [
    isMajority ? countText : `That’s ${formatPercent(pattern.count / totalCount)}`,
    ...pattern.peakHours.map(
      ({ hour, count }) => `${count} in the ${formatHour(hour, locale)} hour`,
    ),
  ];
  return {
    title: `${isMajority ? 'Most cravings' : countText} hit ${describeTimeRange(pattern, locale)}`,
    detail: details.join(', '),
  };
}
