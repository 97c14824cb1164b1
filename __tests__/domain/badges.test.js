import { evaluateBadges, findNextMilestone, recomputeTargetBadges } from '../../domain/badges';
import {
  buildBadge,
  buildSlip,
  buildState,
  buildTarget,
  NOW_MS,
  subtractDays,
} from '../../test/builders';

function listDueMilestones(stateOverrides, nowMs = NOW_MS) {
  return evaluateBadges(buildState(stateOverrides), nowMs).dueBadges.map(
    (badge) => badge.milestoneDays,
  );
}

describe('evaluateBadges', () => {
  test('awards 7 badges after 115 days', () => {
    const targets = [buildTarget({ startAt: subtractDays(115) })];

    expect(listDueMilestones({ targets })).toEqual([1, 3, 7, 14, 30, 60, 90]);
  });

  test('awards no milestone 1 ms before it is reached', () => {
    expect(listDueMilestones({}, NOW_MS - 1)).toEqual([1]);
  });

  test('awards a milestone that an earlier streak reached', () => {
    expect(listDueMilestones({ slips: [buildSlip({ at: subtractDays(0) })] })).toEqual([1, 3]);
  });

  test('does not award a stored badge again', () => {
    expect(listDueMilestones({ badges: [buildBadge({ milestoneDays: 1 })] })).toEqual([3]);
  });

  test('dates a badge at its streak’s start plus the milestone', () => {
    const state = buildState({ slips: [buildSlip({ at: '2027-01-06T09:00:00.000-05:00' })] });

    expect(evaluateBadges(state, NOW_MS).dueBadges).toMatchObject([
      { earnedAt: '2027-01-07T09:00:00.000-05:00' },
    ]);
  });

  test('drops a badge dated in the future', () => {
    const state = buildState({
      badges: [buildBadge({ milestoneDays: 365, earnedAt: subtractDays(-362) })],
    });

    expect(evaluateBadges(state, NOW_MS).keptBadges).toEqual([]);
  });
});

test('recomputeTargetBadges redates reached badges and drops the others', () => {
  const badges = [buildBadge({ milestoneDays: 1 }), buildBadge({ milestoneDays: 3 })];
  const target = buildTarget({ startAt: '2027-01-07T12:00:00.000-05:00' });

  expect(recomputeTargetBadges(target, { slips: [], badges }, NOW_MS)).toEqual([
    { ...badges[0], earnedAt: '2027-01-08T12:00:00.000-05:00' },
  ]);
});

describe('findNextMilestone', () => {
  test('skips badges earned in an earlier streak', () => {
    expect(findNextMilestone('soda', [buildBadge({ milestoneDays: 1 })], 64_800_000)).toEqual({
      milestoneDays: 3,
      remainingMs: 194_400_000,
      progress: 0.25,
    });
  });

  test('returns null after a year', () => {
    expect(findNextMilestone('soda', [], 31_536_000_000)).toBeNull();
  });
});
