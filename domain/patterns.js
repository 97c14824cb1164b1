import { FEELING_LABELS, PRESET_PLACES } from '../constants/cravings';
import { getRecordedHour } from '../utils/timestamps';

export const MIN_PATTERN_CRAVING_COUNT = 5;

const HOURS_PER_DAY = 24;
const HOURS_PER_BUCKET = 3;
const MIN_REPORTED_COUNT = 3;
const MIN_REPORTED_PERCENT = 30;

function isReportable(count, totalCount) {
  return count >= MIN_REPORTED_COUNT && count * 100 >= totalCount * MIN_REPORTED_PERCENT;
}

function sortByCount(entries) {
  return [...entries].sort((first, second) => second.count - first.count);
}

/** Returns the reportable three-hour buckets, each with its hours that are reportable alone. */
function findTimePatterns(hourCounts, totalCount) {
  const patterns = [];
  for (let startHour = 0; startHour < HOURS_PER_DAY; startHour += HOURS_PER_BUCKET) {
    const endHour = startHour + HOURS_PER_BUCKET;
    const hours = hourCounts
      .slice(startHour, endHour)
      .map((count, index) => ({ hour: startHour + index, count }));
    const bucketCount = hours.reduce((sum, { count }) => sum + count, 0);
    if (isReportable(bucketCount, totalCount)) {
      const peakHours = hours.filter(({ count }) => isReportable(count, totalCount));
      patterns.push({ startHour, endHour, count: bucketCount, peakHours });
    }
  }
  return sortByCount(patterns);
}

/** Merges places that differ only in letter case or spacing, under the preset or first spelling. */
function mergePlaceCounts(countsBySpelling) {
  const entriesByKey = new Map(
    PRESET_PLACES.map((label) => [label.toLowerCase(), { label, count: 0 }]),
  );
  for (const [spelling, count] of countsBySpelling) {
    const key = spelling.normalize().toLowerCase().replace(/\s/g, '');
    const entry = entriesByKey.get(key) ?? { label: spelling, count: 0 };
    entriesByKey.set(key, { label: entry.label, count: entry.count + count });
  }
  return [...entriesByKey.values()].filter(({ count }) => count > 0);
}

function incrementCount(countsByKey, key) {
  countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
}

/** A null `targetId` or `sinceMs` does not filter. */
export function filterCravings(cravings, targetId, sinceMs) {
  return cravings.filter(
    (craving) =>
      (targetId === null || craving.targetId === targetId) &&
      (sinceMs === null || Date.parse(craving.startedAt) >= sinceMs),
  );
}

export function summarizeCravings(cravings) {
  const hourCounts = new Array(HOURS_PER_DAY).fill(0);
  const outcomeCounts = { riddenOut: 0, slipped: 0, abandoned: 0 };
  const countsByFeeling = new Map();
  const countsByPlace = new Map();
  for (const { startedAt, outcome, feelings, place } of cravings) {
    hourCounts[getRecordedHour(startedAt)] += 1;
    outcomeCounts[outcome] += 1;
    for (const feeling of feelings) {
      incrementCount(countsByFeeling, feeling);
    }
    if (place) {
      incrementCount(countsByPlace, place);
    }
  }
  return {
    totalCount: cravings.length,
    hourCounts,
    outcomeCounts,
    timePatterns: findTimePatterns(hourCounts, cravings.length),
    feelingCounts: sortByCount(
      Array.from(countsByFeeling, ([feeling, count]) => ({
        label: FEELING_LABELS[feeling],
        count,
      })),
    ),
    placeCounts: sortByCount(mergePlaceCounts(countsByPlace)),
  };
}
