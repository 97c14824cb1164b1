import { FULL_DAY_MS } from '../constants/time';

export function calculateSavingsPerDay({ unitPrice, unitsPerDay }) {
  return unitPrice * unitsPerDay;
}

/** Sums each price period, clipped to the time from startAt to `nowMs`. */
function calculatePassiveSavings(target, nowMs) {
  let savings = 0;
  let periodStartMs = Date.parse(target.startAt);
  for (const pastPrice of target.pastPrices) {
    const periodEndMs = Math.max(periodStartMs, Math.min(Date.parse(pastPrice.endAt), nowMs));
    savings += calculateSavingsPerDay(pastPrice) * ((periodEndMs - periodStartMs) / FULL_DAY_MS);
    periodStartMs = periodEndMs;
  }
  const currentPeriodMs = Math.max(0, nowMs - periodStartMs);
  return savings + calculateSavingsPerDay(target) * (currentPeriodMs / FULL_DAY_MS);
}

/** Returns unrounded amounts in the target's currency. `savedTotal` includes `skipTotal`. */
export function calculateSavings(target, skips, nowMs) {
  let skipTotal = 0;
  for (const skip of skips) {
    if (skip.targetId === target.id) {
      skipTotal += skip.amount;
    }
  }
  return { skipTotal, savedTotal: calculatePassiveSavings(target, nowMs) + skipTotal };
}
