import { recordActiveCraving } from '../domain/cravings';
import { slipInputSchema } from '../domain/inputSchemas';
import { requireById } from '../domain/records';
import { assertNotInFuture, resolveRecordTime } from '../domain/timeRules';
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
