import { findById } from './records';
import { calculateSavings, calculateSavingsPerDay } from './savings';
import { listStreakStartTimes } from './streaks';
import { getActiveTargets } from './targets';

/** Returns the chosen target while it is active, else the active one that was added first. */
export function findWidgetTarget(targets, settings) {
  const activeTargets = getActiveTargets(targets);
  return findById(activeTargets, settings.widgetTargetId) ?? activeTargets[0];
}

/** Returns null when no target is active. */
export function createWidgetSnapshot({ targets, slips, skips, settings }, nowMs) {
  const target = findWidgetTarget(targets, settings);
  if (!target) {
    return null;
  }
  return {
    targetId: target.id,
    targetName: target.name,
    streakStartAt: new Date(listStreakStartTimes(target, slips).at(-1)).toISOString(),
    savedTotal: calculateSavings(target, skips, nowMs).savedTotal,
    savingsPerDay: calculateSavingsPerDay(target),
    currency: target.currency,
    updatedAt: new Date(nowMs).toISOString(),
  };
}
