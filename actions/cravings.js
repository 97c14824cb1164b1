import { calculateTimerState, recordActiveCraving } from '../domain/cravings';
import { triggerInputSchema } from '../domain/inputSchemas';
import { removeById, requireById, updateById } from '../domain/records';
import { parseInput } from '../domain/validation';
import { createTimestamp } from '../utils/timestamps';

/** Does nothing while another craving is active. */
export function saveActiveCraving({ store }, newCraving) {
  return store.commitChanges(({ activeCraving, targets }) => {
    requireById(targets, newCraving.targetId);
    return activeCraving ? {} : { activeCraving: newCraving };
  });
}

/** Does nothing until the current round is complete. */
export function startNextRound({ store }) {
  const nowMs = Date.now();
  return store.commitChanges(({ activeCraving }) => {
    if (!calculateTimerState(activeCraving, nowMs).isRoundComplete) {
      return {};
    }
    return {
      activeCraving: {
        ...activeCraving,
        roundStartedAt: createTimestamp(nowMs),
        roundCount: activeCraving.roundCount + 1,
      },
    };
  });
}

/** `outcome` is "riddenOut" or "abandoned". logSlip records the outcome "slipped". */
export function finishCraving({ store }, outcome) {
  const nowMs = Date.now();
  return store.commitChanges((state) => recordActiveCraving(state, outcome, nowMs));
}

export async function saveTriggerDetails({ store }, cravingId, input) {
  const fields = parseInput(triggerInputSchema, input);
  await store.commitChanges(({ cravings }) => ({
    cravings: updateById(cravings, cravingId, fields),
  }));
}

/** A slip that came from the craving stays. */
export function deleteCraving({ store }, cravingId) {
  return store.commitChanges(({ cravings, slips }) => ({
    cravings: removeById(cravings, cravingId),
    slips: slips.map((slip) =>
      slip.cravingId === cravingId ? { ...slip, cravingId: null } : slip,
    ),
  }));
}
