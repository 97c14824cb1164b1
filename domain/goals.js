import { FULL_DAY_MS } from '../constants/time';
import { getLocalDate } from '../utils/timestamps';
import { calculateSavingsPerDay } from './savings';

const MAX_FORECAST_DAY_COUNT = 100 * 365;

/** `expectedDate` is null once the goal is reached, or when it is more than a century away. */
export function calculateGoalProgress(target, savedTotal, nowMs) {
  const remainingAmount = target.goal.amount - savedTotal;
  if (remainingAmount <= 0) {
    return { isReached: true, progress: 1, expectedDate: null };
  }
  const remainingDayCount = remainingAmount / calculateSavingsPerDay(target);
  return {
    isReached: false,
    progress: savedTotal / target.goal.amount,
    expectedDate:
      remainingDayCount <= MAX_FORECAST_DAY_COUNT
        ? getLocalDate(nowMs + remainingDayCount * FULL_DAY_MS)
        : null,
  };
}
