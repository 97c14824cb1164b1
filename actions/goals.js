import { goalInputSchema } from '../domain/inputSchemas';
import { updateById } from '../domain/records';
import { parseInput } from '../domain/validation';

function commitGoal(store, targetId, goal) {
  return store.commitChanges(({ targets }) => ({
    targets: updateById(targets, targetId, { goal }),
  }));
}

export async function saveGoal({ store }, targetId, input) {
  await commitGoal(store, targetId, parseInput(goalInputSchema, input));
}

export function deleteGoal({ store }, targetId) {
  return commitGoal(store, targetId, null);
}
