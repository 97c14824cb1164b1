import { calculateStreakDurations, listStreakStartTimes } from '../../domain/streaks';
import { buildSlip, buildTarget, NOW_MS, subtractDays } from '../../test/builders';
import { splitDuration } from '../../utils/durationText';

function calculateDurations(target, slips, nowMs = NOW_MS) {
  return calculateStreakDurations(listStreakStartTimes(target, slips), nowMs);
}

test('counts 1 minute from a slip at 23:59 to midnight', () => {
  const slips = [buildSlip({ at: '2027-01-08T23:59:00.000-05:00' })];

  const { currentStreakMs } = calculateDurations(
    buildTarget(),
    slips,
    Date.parse('2027-01-09T00:00:00-05:00'),
  );

  expect(splitDuration(currentStreakMs)).toEqual({ days: 0, hours: 0, minutes: 1 });
});

test('counts 25 hours across the end of daylight saving time', () => {
  const target = buildTarget({ startAt: '2026-10-31T12:00:00.000-04:00' });

  const { currentStreakMs } = calculateDurations(
    target,
    [],
    Date.parse('2026-11-01T12:00:00-05:00'),
  );

  expect(splitDuration(currentStreakMs)).toEqual({ days: 1, hours: 1, minutes: 0 });
});

test('splits 10 days at a slip 3 days ago', () => {
  const target = buildTarget({ startAt: subtractDays(10) });

  expect(calculateDurations(target, [buildSlip({ at: subtractDays(3) })])).toEqual({
    currentStreakMs: 259_200_000,
    longestStreakMs: 604_800_000,
    totalCleanMs: 864_000_000,
  });
});

test('orders slips by instant when their UTC offsets differ', () => {
  const slips = [
    buildSlip({ at: '2027-01-08T21:00:00.000-05:00' }),
    buildSlip({ at: '2027-01-09T08:00:00.000+13:00' }),
  ];

  expect(calculateDurations(buildTarget(), slips).currentStreakMs).toBe(3_600_000);
});

test('ignores the slips of other targets', () => {
  expect(calculateDurations(buildTarget(), [buildSlip({ targetId: 'cake' })]).currentStreakMs).toBe(
    259_200_000,
  );
});

test('returns 0 when nowMs precedes startAt', () => {
  expect(calculateDurations(buildTarget({ startAt: subtractDays(-1) }), [])).toEqual({
    currentStreakMs: 0,
    longestStreakMs: 0,
    totalCleanMs: 0,
  });
});
