import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';

/**
 * Returns the instants at which the target's streaks started, ascending: startAt, then each slip.
 */
export function listStreakStartTimes(target, slips) {
  const startMs = Date.parse(target.startAt);
  const startTimes = [startMs];
  for (const slip of slips) {
    if (slip.targetId === target.id) {
      startTimes.push(Math.max(startMs, Date.parse(slip.at)));
    }
  }
  return startTimes.sort((first, second) => first - second);
}

/**
 * Returns `{ startMs, durationMs }` for each streak, oldest first. Time after `nowMs` is excluded.
 */
export function listStreakSegments(streakStartTimes, nowMs) {
  return streakStartTimes.map((startMs, index) => {
    const endMs = Math.min(streakStartTimes[index + 1] ?? nowMs, nowMs);
    return { startMs, durationMs: Math.max(0, endMs - startMs) };
  });
}

export function calculateStreakDurations(streakStartTimes, nowMs) {
  const segments = listStreakSegments(streakStartTimes, nowMs);
  return {
    currentStreakMs: segments.at(-1).durationMs,
    longestStreakMs: segments.reduce((maxMs, segment) => Math.max(maxMs, segment.durationMs), 0),
    totalCleanMs: Math.max(0, differenceInMilliseconds(nowMs, streakStartTimes[0])),
  };
}
