import { recordActiveCraving } from '../domain/cravings';
import { slipInputSchema } from '../domain/inputSchemas';
import { removeById, requireById, updateById } from '../domain/records';
import { assertNotInFuture, resolveEditedTime, resolveRecordTime } from '../domain/timeRules';
import { parseInput } from '../domain/validation';

/**
 * Resolves to the new slip's id. If `cravingId` names the active craving, the same commit records
 * that craving as slipped.
 */
export async function logSlip({ store, services }, input, cravingId = null) {
  const nowMs = Date.now();
  const fields = parseInput(slipInputSchema, input);
  assertNotInFuture('at', fields.at, nowMs);
  const slipId = services.createId();
  await store.commitChanges((state) => {
    const target = requireById(state.targets, fields.targetId);
    const at = resolveRecordTime('at', fields.at, target, services.getLocale());
    const endsCraving = state.activeCraving?.id === cravingId;
    const slip = { id: slipId, ...fields, at, cravingId: endsCraving ? cravingId : null };
    const slips = [...state.slips, slip];
    return endsCraving ? { slips, ...recordActiveCraving(state, 'slipped', nowMs) } : { slips };
  });
  return slipId;
}

/** A slip that moves to another target takes its craving with it. */
export async function editSlip({ store, services }, slipId, input) {
  const fields = parseInput(slipInputSchema, input);
  await store.commitChanges(({ targets, slips, cravings }) => {
    const storedSlip = requireById(slips, slipId);
    const at = resolveEditedTime(storedSlip, fields, {
      targets,
      nowMs: Date.now(),
      locale: services.getLocale(),
    });
    const changes = { slips: updateById(slips, slipId, { ...fields, at }) };
    if (storedSlip.cravingId && storedSlip.targetId !== fields.targetId) {
      changes.cravings = updateById(cravings, storedSlip.cravingId, { targetId: fields.targetId });
    }
    return changes;
  });
}

/** The slip's craving, if it has one, becomes abandoned. */
export function deleteSlip({ store }, slipId) {
  return store.commitChanges(({ slips, cravings }) => {
    const { cravingId } = requireById(slips, slipId);
    const changes = { slips: removeById(slips, slipId) };
    if (cravingId) {
      changes.cravings = updateById(cravings, cravingId, { outcome: 'abandoned' });
    }
    return changes;
  });
}
