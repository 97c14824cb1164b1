import {
  BREATH_DURATION_MS,
  INHALE_DURATION_MS,
  ROUND_DURATION_MS,
  ROUND_DURATION_SEC,
} from '../constants/cravings';
import { SECOND_MS } from '../constants/time';
import { clampNumber } from '../utils/clampNumber';
import { createTimestamp } from '../utils/timestamps';
import { findById } from './records';
import { getActiveTargets } from './targets';

export function createActiveCraving(id, targetId, nowMs) {
  const startedAt = createTimestamp(nowMs);
  return { id, targetId, startedAt, roundStartedAt: startedAt, roundCount: 1 };
}

/**
 * Derives the timer from the stored start, so that it continues across backgrounding and restarts.
 */
export function calculateTimerState(activeCraving, nowMs) {
  const sinceRoundStartMs = nowMs - Date.parse(activeCraving.roundStartedAt);
  const elapsedMs = clampNumber(sinceRoundStartMs, 0, ROUND_DURATION_MS);
  const isRoundComplete = elapsedMs === ROUND_DURATION_MS;
  return {
    elapsedMs,
    remainingSec: Math.ceil((ROUND_DURATION_MS - elapsedMs) / SECOND_MS),
    breathPhase: elapsedMs % BREATH_DURATION_MS < INHALE_DURATION_MS ? 'inhale' : 'exhale',
    isRoundComplete,
    canAnswer: isRoundComplete || activeCraving.roundCount > 1,
  };
}

/** Returns the state changes that turn the active craving into a Craving record. */
export function recordActiveCraving({ activeCraving, cravings }, outcome, nowMs) {
  const { remainingSec, canAnswer } = calculateTimerState(activeCraving, nowMs);
  if (outcome === 'riddenOut' && !canAnswer) {
    throw new Error(`Outcome riddenOut requires a full round: remainingSec=${remainingSec}`);
  }
  const craving = {
    id: activeCraving.id,
    targetId: activeCraving.targetId,
    startedAt: activeCraving.startedAt,
    durationSec: activeCraving.roundCount * ROUND_DURATION_SEC - remainingSec,
    outcome,
    place: null,
    feelings: [],
    intensity: null,
    note: null,
  };
  return { activeCraving: null, cravings: [...cravings, craving] };
}

/** Returns the requested target if it is active, else the only active one, else null. */
export function resolveCravingTarget(targets, requestedTargetId) {
  const activeTargets = getActiveTargets(targets);
  if (activeTargets.length === 1) {
    return activeTargets[0];
  }
  return findById(activeTargets, requestedTargetId) ?? null;
}

export function countRiddenOutCravings(cravings, targetId) {
  let count = 0;
  for (const craving of cravings) {
    if (craving.outcome === 'riddenOut' && craving.targetId === targetId) {
      count += 1;
    }
  }
  return count;
}
