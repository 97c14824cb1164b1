import { startOfWeek } from 'date-fns/startOfWeek';
import { subWeeks } from 'date-fns/subWeeks';
import { getLocalDate, getRecordedDate } from '../utils/timestamps';

export const WEEKS_PER_PAGE = 8;

/**
 * Returns the first date of each week of a page, and then the date after the page. Page 0 ends this
 * week.
 */
export function listWeekBoundaries(pageIndex, firstWeekday, nowMs) {
  const lastWeekStart = subWeeks(
    startOfWeek(nowMs, { weekStartsOn: firstWeekday }),
    pageIndex * WEEKS_PER_PAGE,
  );
  return Array.from({ length: WEEKS_PER_PAGE + 1 }, (_, index) =>
    getLocalDate(subWeeks(lastWeekStart, WEEKS_PER_PAGE - 1 - index).getTime()),
  );
}

function groupByWeek(records, timestampField, weekBoundaries) {
  const groups = weekBoundaries.slice(1).map(() => []);
  for (const record of records) {
    const date = getRecordedDate(record[timestampField]);
    if (date >= weekBoundaries[0] && date < weekBoundaries.at(-1)) {
      groups[weekBoundaries.findLastIndex((boundary) => boundary <= date)].push(record);
    }
  }
  return groups;
}

function calculateAverageIntensity(cravings) {
  const ratedCravings = cravings.filter(({ intensity }) => intensity !== null);
  if (ratedCravings.length === 0) {
    return null;
  }
  return ratedCravings.reduce((sum, { intensity }) => sum + intensity, 0) / ratedCravings.length;
}

/** The counts of a week before the first record are null, because nothing was being logged yet. */
export function summarizeWeeks(cravings, slips, weekBoundaries) {
  const slipGroups = groupByWeek(slips, 'at', weekBoundaries);
  return groupByWeek(cravings, 'startedAt', weekBoundaries).map((weekCravings, index) => {
    const isTracked = hasRecordsBefore(cravings, slips, weekBoundaries[index + 1]);
    return {
      startDate: weekBoundaries[index],
      cravingCount: isTracked ? weekCravings.length : null,
      slipCount: isTracked ? slipGroups[index].length : null,
      averageIntensity: calculateAverageIntensity(weekCravings),
    };
  });
}

export function hasRecordsBefore(cravings, slips, date) {
  return (
    cravings.some(({ startedAt }) => getRecordedDate(startedAt) < date) ||
    slips.some(({ at }) => getRecordedDate(at) < date)
  );
}
