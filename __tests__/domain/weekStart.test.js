import { createMonthCalendar } from '../../domain/calendar';
import { listWeekBoundaries } from '../../domain/weeklyTrend';
import { buildTarget, NOW_MS, US_LOCALE } from '../../test/builders';
import { listWeekdayInitials } from '../../utils/dateText';

describe.each([
  { firstWeekday: 0, initials: 'SMTWTFS', blankCount: 5, weekStart: '2027-01-03' },
  { firstWeekday: 1, initials: 'MTWTFSS', blankCount: 4, weekStart: '2027-01-04' },
  { firstWeekday: 6, initials: 'SSMTWTF', blankCount: 6, weekStart: '2027-01-02' },
])('with firstWeekday $firstWeekday', ({ firstWeekday, ...expected }) => {
  test('orders the weekday initials', () => {
    expect(listWeekdayInitials({ ...US_LOCALE, firstWeekday }).join('')).toBe(expected.initials);
  });

  test('aligns the first day of the month', () => {
    const calendar = createMonthCalendar({
      target: buildTarget(),
      targetSlips: [],
      monthOffset: 0,
      firstWeekday,
      nowMs: NOW_MS,
    });

    expect(calendar.leadingBlankCount).toBe(expected.blankCount);
  });

  test('starts the trend’s current week', () => {
    expect(listWeekBoundaries(0, firstWeekday, NOW_MS).at(-2)).toBe(expected.weekStart);
  });
});
