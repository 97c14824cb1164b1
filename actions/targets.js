import { recomputeTargetBadges } from '../domain/badges';
import { targetInputSchema } from '../domain/inputSchemas';
import { updatePastPrices } from '../domain/prices';
import { removeById, removeByTarget, requireById, updateById } from '../domain/records';
import { assertNotInFuture, assertStartPrecedesSlips } from '../domain/timeRules';
import { parseInput } from '../domain/validation';
import { createTimestamp } from '../utils/timestamps';
import { commitPhotoChanges } from './photoFiles';

export async function addTarget({ store, services }, input) {
  const nowMs = Date.now();
  const fields = parseInput(targetInputSchema, input);
  assertNotInFuture('startAt', fields.startAt, nowMs);
  const target = {
    id: services.createId(),
    ...fields,
    archived: false,
    createdAt: createTimestamp(nowMs),
    pastPrices: [],
    goal: null,
  };
  await store.commitChanges(({ targets }) => ({ targets: [...targets, target] }));
}

export async function editTarget({ store, services }, targetId, input) {
  const nowMs = Date.now();
  const fields = parseInput(targetInputSchema, input);
  await store.commitChanges((state) => {
    const storedTarget = requireById(state.targets, targetId);
    const pastPrices = updatePastPrices(storedTarget, fields, input.priceScope, nowMs);
    const target = { ...storedTarget, ...fields, pastPrices };
    const targets = updateById(state.targets, targetId, target);
    if (target.startAt === storedTarget.startAt) {
      return { targets };
    }
    assertNotInFuture('startAt', target.startAt, nowMs);
    assertStartPrecedesSlips(target, state.slips, services.getLocale());
    return { targets, badges: recomputeTargetBadges(target, state, nowMs) };
  });
}

export function setTargetArchived({ store }, targetId, archived) {
  return store.commitChanges(({ targets }) => ({
    targets: updateById(targets, targetId, { archived }),
  }));
}

export function deleteTarget(dependencies, targetId) {
  return commitPhotoChanges(dependencies, (state) => {
    const changes = {
      targets: removeById(state.targets, targetId),
      slips: removeByTarget(state.slips, targetId),
      cravings: removeByTarget(state.cravings, targetId),
      skips: removeByTarget(state.skips, targetId),
      badges: removeByTarget(state.badges, targetId),
    };
    if (state.activeCraving?.targetId === targetId) {
      changes.activeCraving = null;
    }
    if (state.photoDraft?.values.targetId === targetId) {
      changes.photoDraft = null;
    }
    if (state.settings.widgetTargetId === targetId) {
      changes.settings = { ...state.settings, widgetTargetId: null };
    }
    return changes;
  });
}
