import { useEffect } from 'react';
import { FULL_DAY_MS, MINUTE_MS } from '../constants/time';
import { useBadgeAwards } from '../context/BadgeAwardsContext';
import { useStoredValue } from '../context/DependenciesContext';
import { findNextMilestone } from '../domain/badges';
import { countRiddenOutCravings } from '../domain/cravings';
import { calculateSavings } from '../domain/savings';
import { calculateStreakDurations, listStreakStartTimes } from '../domain/streaks';
import { useCurrentTime } from './useCurrentTime';

/** Returns a target's streaks, savings and counts, updated at the streak's own minute boundary. */
export function useTargetProgress(target) {
  const slips = useStoredValue('slips');
  const skips = useStoredValue('skips');
  const cravings = useStoredValue('cravings');
  const badges = useStoredValue('badges');
  const { refreshBadges } = useBadgeAwards();

  const streakStartTimes = listStreakStartTimes(target, slips);
  const nowMs = useCurrentTime(MINUTE_MS, streakStartTimes.at(-1));
  const durations = calculateStreakDurations(streakStartTimes, nowMs);

  // A milestone can fall due only when the streak reaches another whole day.
  const streakDayCount = Math.floor(durations.currentStreakMs / FULL_DAY_MS);
  useEffect(() => {
    if (streakDayCount > 0) {
      refreshBadges();
    }
  }, [refreshBadges, streakDayCount]);

  return {
    ...durations,
    ...calculateSavings(target, skips, nowMs),
    riddenOutCount: countRiddenOutCravings(cravings, target.id),
    nextMilestone: findNextMilestone(target.id, badges, durations.currentStreakMs),
    nowMs,
  };
}
