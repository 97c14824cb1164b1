import { skipInputSchema } from '../domain/inputSchemas';
import { removeById, requireById, updateById } from '../domain/records';
import { resolveEditedTime } from '../domain/timeRules';
import { parseInput } from '../domain/validation';
import { commitPhotoForm } from './photoFiles';

/** Resolves to the new skip's id. */
export async function addSkip(dependencies, input) {
  const skip = { id: dependencies.services.createId(), ...parseInput(skipInputSchema, input) };
  await commitPhotoForm(dependencies, ({ targets, skips }) => {
    requireById(targets, skip.targetId);
    return { skips: [...skips, skip] };
  });
  return skip.id;
}

export async function editSkip(dependencies, skipId, input) {
  const fields = parseInput(skipInputSchema, input);
  await commitPhotoForm(dependencies, ({ targets, skips }) => {
    const at = resolveEditedTime(requireById(skips, skipId), fields, {
      targets,
      nowMs: Date.now(),
      locale: dependencies.services.getLocale(),
    });
    return { skips: updateById(skips, skipId, { ...fields, at }) };
  });
}

export function deleteSkip(dependencies, skipId) {
  return commitPhotoForm(dependencies, ({ skips }) => ({ skips: removeById(skips, skipId) }));
}
