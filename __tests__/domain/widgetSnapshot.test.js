import { calculateSavings } from '../../domain/savings';
import { calculateStreakDurations } from '../../domain/streaks';
import { createWidgetSnapshot } from '../../domain/widgetSnapshot';
import { buildSecondTarget, buildSkip, buildState, buildTarget, NOW_MS } from '../../test/builders';
import vectors from '../../test/widget/vectors.json';
import { splitDuration } from '../../utils/durationText';
import { formatMoney } from '../../utils/numberText';

test.each(vectors)(
  'the app’s rules match the widget vector: $name',
  ({ snapshot, now, languageTag, expected }) => {
    const nowMs = Date.parse(now);
    const target = buildTarget({
      startAt: snapshot.updatedAt,
      unitPrice: snapshot.savingsPerDay,
      unitsPerDay: 1,
    });

    const { currentStreakMs } = calculateStreakDurations(
      [Date.parse(snapshot.streakStartAt)],
      nowMs,
    );
    const { savedTotal } = calculateSavings(
      target,
      [buildSkip({ amount: snapshot.savedTotal })],
      nowMs,
    );

    expect({
      dayCount: splitDuration(currentStreakMs).days,
      timerSec: Math.floor(currentStreakMs / 1000) % 86_400,
      savings: formatMoney(savedTotal, snapshot.currency, { languageTag }),
    }).toEqual(expected);
  },
);

test('describes the first active target when the chosen one is archived', () => {
  const state = buildState({
    targets: [buildTarget({ archived: true }), buildSecondTarget()],
    settings: { widgetTargetId: 'soda' },
  });

  expect(createWidgetSnapshot(state, NOW_MS)).toMatchObject({ targetId: 'cake' });
});

test('is null when every target is archived', () => {
  expect(
    createWidgetSnapshot(buildState({ targets: [buildTarget({ archived: true })] }), NOW_MS),
  ).toBeNull();
});
