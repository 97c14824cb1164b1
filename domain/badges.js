import { MILESTONE_DAYS } from '../constants/milestones';
import { FULL_DAY_MS } from '../constants/time';
import { createTimestamp } from '../utils/timestamps';
import { removeByTarget } from './records';
import { listStreakSegments, listStreakStartTimes } from './streaks';

/** Returns a badge without an id for each milestone, dated by the first streak that reached it. */
function listReachedBadges(target, slips, nowMs) {
  const segments = listStreakSegments(listStreakStartTimes(target, slips), nowMs);
  const reachedBadges = [];
  for (const milestoneDays of MILESTONE_DAYS) {
    const milestoneMs = milestoneDays * FULL_DAY_MS;
    const segment = segments.find(({ durationMs }) => durationMs >= milestoneMs);
    if (!segment) {
      break;
    }
    const earnedAt = createTimestamp(segment.startMs + milestoneMs);
    reachedBadges.push({ targetId: target.id, milestoneDays, earnedAt });
  }
  return reachedBadges;
}

export function findBadge(badges, { targetId, milestoneDays }) {
  return badges.find(
    (badge) => badge.targetId === targetId && badge.milestoneDays === milestoneDays,
  );
}

/**
 * Returns the stored badges to keep and the badges (without ids) to award. A badge dated after
 * `nowMs` came from a wrong device clock and is not kept.
 */
export function evaluateBadges({ targets, slips, badges }, nowMs) {
  const keptBadges = badges.filter((badge) => Date.parse(badge.earnedAt) <= nowMs);
  const dueBadges = targets
    .flatMap((target) => listReachedBadges(target, slips, nowMs))
    .filter((reachedBadge) => !findBadge(keptBadges, reachedBadge));
  return { keptBadges, dueBadges };
}

/** After a change of startAt: redates the target's badges and drops those no longer reached. */
export function recomputeTargetBadges(target, { slips, badges }, nowMs) {
  const redatedBadges = listReachedBadges(target, slips, nowMs).flatMap((reachedBadge) => {
    const storedBadge = findBadge(badges, reachedBadge);
    return storedBadge ? [{ ...storedBadge, earnedAt: reachedBadge.earnedAt }] : [];
  });
  return [...removeByTarget(badges, target.id), ...redatedBadges];
}

/** Returns the target's lowest unearned milestone, or null when every badge is earned. */
export function findNextMilestone(targetId, badges, currentStreakMs) {
  const milestoneDays = MILESTONE_DAYS.find(
    (days) =>
      days * FULL_DAY_MS > currentStreakMs && !findBadge(badges, { targetId, milestoneDays: days }),
  );
  if (!milestoneDays) {
    return null;
  }
  const milestoneMs = milestoneDays * FULL_DAY_MS;
  return {
    milestoneDays,
    remainingMs: milestoneMs - currentStreakMs,
    progress: currentStreakMs / milestoneMs,
  };
}
