import * as fc from 'fast-check';
import { awardBadges } from '../../actions/badges';
import { logSlip } from '../../actions/slips';
import { evaluateBadges } from '../../domain/badges';
import { calculateSavings } from '../../domain/savings';
import {
  calculateStreakDurations,
  listStreakSegments,
  listStreakStartTimes,
} from '../../domain/streaks';
import { buildSkip, buildSlip, buildTarget, NOW_MS, subtractDays } from '../../test/builders';
import { createTestDependencies } from '../../test/fakeServices';
import { createTimestamp } from '../../utils/timestamps';

const TARGET = buildTarget({ startAt: subtractDays(400) });

const instantArbitrary = fc.integer({ min: Date.parse(TARGET.startAt), max: NOW_MS });
const timestampArbitrary = instantArbitrary.map(createTimestamp);
const slipsArbitrary = fc.array(timestampArbitrary.map((at) => buildSlip({ at })));

async function getStatesAroundSlip(slips, at) {
  const dependencies = await createTestDependencies({
    targets: [TARGET],
    slips,
    skips: [buildSkip()],
  });
  await awardBadges(dependencies);
  const stateBefore = dependencies.store.getState();
  await logSlip(dependencies, { targetId: TARGET.id, at, note: '' });
  await awardBadges(dependencies);
  return [stateBefore, dependencies.store.getState()];
}

test('streak segments sum to the total clean time at any nowMs', () => {
  fc.assert(
    fc.property(slipsArbitrary, instantArbitrary, (slips, nowMs) => {
      const startTimes = listStreakStartTimes(TARGET, slips);

      const segmentSumMs = listStreakSegments(startTimes, nowMs).reduce(
        (sumMs, { durationMs }) => sumMs + durationMs,
        0,
      );

      expect(segmentSumMs).toBe(calculateStreakDurations(startTimes, nowMs).totalCleanMs);
    }),
  );
});

test('slip order changes neither streaks nor badges', () => {
  const summarizeSlips = (slips) => [
    calculateStreakDurations(listStreakStartTimes(TARGET, slips), NOW_MS),
    evaluateBadges({ targets: [TARGET], slips, badges: [] }, NOW_MS),
  ];
  const permutationArbitrary = slipsArbitrary.chain((slips) =>
    fc.tuple(fc.constant(slips), fc.shuffledSubarray(slips, { minLength: slips.length })),
  );

  fc.assert(
    fc.property(permutationArbitrary, ([slips, shuffledSlips]) => {
      expect(summarizeSlips(shuffledSlips)).toEqual(summarizeSlips(slips));
    }),
  );
});

test('a slip never lowers savings', async () => {
  await fc.assert(
    fc.asyncProperty(slipsArbitrary, timestampArbitrary, async (slips, at) => {
      const [, { targets, skips }] = await getStatesAroundSlip(slips, at);

      expect(calculateSavings(targets[0], skips, NOW_MS).savedTotal).toBe(2003);
    }),
  );
});

test('a slip never removes a badge', async () => {
  await fc.assert(
    fc.asyncProperty(slipsArbitrary, timestampArbitrary, async (slips, at) => {
      const [stateBefore, stateAfter] = await getStatesAroundSlip(slips, at);

      expect(stateAfter.badges).toEqual(stateBefore.badges);
    }),
  );
});
