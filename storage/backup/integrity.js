import { MAX_REASON_CARD_COUNT } from '../../constants/limits';
import { BackupError } from './BackupError';

/** Checks the rules that span records. `collections` maps each collection name to its records. */
export function assertIntegrity(collections) {
  const targetIds = new Set(collections.targets.map(({ id }) => id));
  for (const [collectionName, records] of Object.entries(collections)) {
    const recordIds = new Set();
    for (const { id, targetId } of records) {
      if (recordIds.has(id)) {
        throw new BackupError('duplicateId', { collectionName, id });
      }
      if (targetId !== undefined && !targetIds.has(targetId)) {
        throw new BackupError('missingTarget', { collectionName, id });
      }
      recordIds.add(id);
    }
  }
  if (collections.reasonCards.length > MAX_REASON_CARD_COUNT) {
    throw new BackupError('tooManyReasonCards', { cardCount: collections.reasonCards.length });
  }
}
