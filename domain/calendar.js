import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { DAYS_PER_WEEK } from '../constants/time';
import { getLocalDate, getRecordedDate } from '../utils/timestamps';

/**
 * Describes the month `monthOffset` months before the current one. Each day's status is "clean",
 * "slip", or "untracked" when it lies before the target's start or after today.
 */
export function createMonthCalendar({ target, targetSlips, monthOffset, firstWeekday, nowMs }) {
  const startDate = getRecordedDate(target.startAt);
  const today = getLocalDate(nowMs);
  const slipDates = new Set(targetSlips.map((slip) => getRecordedDate(slip.at)));

  function getStatus(date) {
    if (date < startDate || date > today) {
      return 'untracked';
    }
    return slipDates.has(date) ? 'slip' : 'clean';
  }

  const monthStart = startOfMonth(subMonths(nowMs, monthOffset));
  const days = eachDayOfInterval({ start: monthStart, end: endOfMonth(monthStart) }).map((day) => {
    const date = getLocalDate(day.getTime());
    return { date, dayOfMonth: day.getDate(), status: getStatus(date) };
  });
  return {
    days,
    leadingBlankCount: (monthStart.getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK,
    cleanDayCount: days.filter(({ status }) => status === 'clean').length,
    trackedDayCount: days.filter(({ status }) => status !== 'untracked').length,
    hasEarlierMonth: days[0].date > startDate,
  };
}
