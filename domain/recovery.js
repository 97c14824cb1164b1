import { FULL_DAY_MS } from '../constants/time';
import { createTimestamp } from '../utils/timestamps';
import { findById } from './records';

function listTargetEvents({ slips, skips, cravings, activeCraving, badges }) {
  const allCravings = activeCraving ? [...cravings, activeCraving] : cravings;
  return [
    ...[...slips, ...skips].map(({ targetId, at }) => ({ targetId, epochMs: Date.parse(at) })),
    ...allCravings.map(({ targetId, startedAt }) => ({ targetId, epochMs: Date.parse(startedAt) })),
    // A badge dates the start of the streak that earned it.
    ...badges.map(({ targetId, earnedAt, milestoneDays }) => ({
      targetId,
      epochMs: Date.parse(earnedAt) - milestoneDays * FULL_DAY_MS,
    })),
  ];
}

/**
 * Returns a substitute for each unreadable target that has readable records, starting at the
 * earliest one.
 */
export function createSubstituteTargets(state) {
  const startTimesByTargetId = new Map();
  for (const { targetId, epochMs } of listTargetEvents(state)) {
    if (!findById(state.targets, targetId)) {
      startTimesByTargetId.set(
        targetId,
        Math.min(epochMs, startTimesByTargetId.get(targetId) ?? epochMs),
      );
    }
  }
  return Array.from(startTimesByTargetId, ([id, startMs], index) => ({
    id,
    name: `Recovered target ${index + 1}`,
    emoji: '🌊',
    unitPrice: 0,
    unitsPerDay: 0,
    currency: state.settings.defaultCurrency,
    startAt: createTimestamp(startMs),
    archived: false,
    createdAt: createTimestamp(startMs),
    pastPrices: [],
    goal: null,
  }));
}
