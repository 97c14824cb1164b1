import { FULL_DAY_MS } from '../constants/time';

export function getActiveTargets(targets) {
  return targets.filter((target) => !target.archived);
}

export function getArchivedTargets(targets) {
  return targets.filter((target) => target.archived);
}

export function formatTargetTitle(target) {
  return `${target.emoji} ${target.name}`;
}

/** Returns the whole days since the earliest start of an active target, or 0 if there is none. */
export function countDaysSinceFirstStart(targets, nowMs) {
  const startTimes = getActiveTargets(targets).map((target) => Date.parse(target.startAt));
  return Math.floor((nowMs - Math.min(nowMs, ...startTimes)) / FULL_DAY_MS);
}
