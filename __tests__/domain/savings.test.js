import { calculateSavings } from '../../domain/savings';
import { buildSkip, buildTarget, NOW_MS, subtractDays } from '../../test/builders';

test('saves 575 in 115 days of 2.50 × 2', () => {
  expect(calculateSavings(buildTarget({ startAt: subtractDays(115) }), [], NOW_MS).savedTotal).toBe(
    575,
  );
});

test('saves 5.21 in the 25-hour day that ends daylight saving time', () => {
  const target = buildTarget({ startAt: '2026-10-31T12:00:00.000-04:00' });

  const { savedTotal } = calculateSavings(target, [], Date.parse('2026-11-01T12:00:00-05:00'));

  expect(savedTotal).toBeCloseTo(5.21, 2);
});

test('adds only the target’s own skips', () => {
  const skips = [buildSkip({ amount: 3 }), buildSkip({ amount: 7, targetId: 'cake' })];

  expect(calculateSavings(buildTarget(), skips, NOW_MS)).toEqual({ skipTotal: 3, savedTotal: 18 });
});

test('saves 0 when nowMs precedes startAt', () => {
  expect(calculateSavings(buildTarget({ startAt: subtractDays(-1) }), [], NOW_MS).savedTotal).toBe(
    0,
  );
});

test.each([
  ['between the start and now', 1, 25],
  ['before the start', 5, 15],
  ['after now', -5, 30],
])('clips a past price of 10 per day that ends %s', (_description, dayCount, expectedTotal) => {
  const pastPrices = [{ unitPrice: 10, unitsPerDay: 1, endAt: subtractDays(dayCount) }];

  expect(calculateSavings(buildTarget({ pastPrices }), [], NOW_MS).savedTotal).toBe(expectedTotal);
});
