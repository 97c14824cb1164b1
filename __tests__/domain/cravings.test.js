import { calculateTimerState, recordActiveCraving } from '../../domain/cravings';
import { buildActiveCraving, buildState, NOW_MS } from '../../test/builders';

test('caps durationSec at the length of the rounds', () => {
  const state = buildState({
    activeCraving: buildActiveCraving({ elapsedSec: 5000, roundCount: 2 }),
  });

  expect(recordActiveCraving(state, 'riddenOut', NOW_MS).cravings).toMatchObject([
    { durationSec: 180 },
  ]);
});

test('rejects the outcome riddenOut before a full round', () => {
  const state = buildState({ activeCraving: buildActiveCraving({ elapsedSec: 89 }) });

  expect(() => recordActiveCraving(state, 'riddenOut', NOW_MS)).toThrow('requires a full round');
});

test('shows at most 90 seconds when the clock is set back', () => {
  expect(calculateTimerState(buildActiveCraving({ elapsedSec: -60 }), NOW_MS).remainingSec).toBe(
    90,
  );
});
