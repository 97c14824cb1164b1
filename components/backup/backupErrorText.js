import {
  MAX_BACKUP_BYTE_COUNT,
  MAX_BACKUP_LINE_LENGTH,
  MAX_BACKUP_RECORD_COUNT,
} from '../../constants/backup';
import { MAX_REASON_CARD_COUNT } from '../../constants/limits';
import { BackupError } from '../../storage/backup/BackupError';

const MESSAGES = {
  emptyFile: 'That file is empty.',
  foreignFile: 'That file isn’t a Sugartide backup.',
  csvExport:
    'That is a CSV export, which can’t be restored. Look for a file named sugartide-backup.',
  zipArchive: 'That backup is inside a ZIP file. Unzip it, then pick the file that comes out.',
  reformatted: 'That backup was saved again in another format. Use a copy that hasn’t been edited.',
  newerVersion: 'That backup comes from a newer Sugartide. Update the app, then try again.',
  truncated: 'That backup is cut short. Copy or download it again.',
  invalidEncoding: 'That backup has text that isn’t UTF-8. Use a copy that hasn’t been edited.',
  invalidLine: 'That backup is damaged.',
  countMismatch: 'That backup doesn’t hold the number of records and photos it should.',
  duplicateId: 'That backup has two records with the same ID.',
  missingTarget: 'That backup has a record whose target is missing.',
  invalidPhotoPath: 'That backup names a photo outside Sugartide’s photo folder.',
  tooManyReasonCards: `That backup has more than ${MAX_REASON_CARD_COUNT} reason cards.`,
  fileTooLarge: `A backup can be at most ${MAX_BACKUP_BYTE_COUNT / 1e9} GB, and this one is larger.`,
  lineTooLong: `One photo or record takes more than the ${MAX_BACKUP_LINE_LENGTH / 1e6} MB a backup allows.`,
  tooManyRecords: `A backup can hold at most ${MAX_BACKUP_RECORD_COUNT.toLocaleString('en-US')} records, and this one has more.`,
};

/** Returns the cause in the user's words, or null for an error that is not a BackupError. */
export function describeBackupError(error) {
  if (!(error instanceof BackupError)) {
    return null;
  }
  const { lineNumber, fieldName } = error.details;
  if (!lineNumber) {
    return MESSAGES[error.code];
  }
  const location = fieldName ? `“${fieldName}” on line ${lineNumber}` : `line ${lineNumber}`;
  return `${MESSAGES[error.code]} The problem is ${location}.`;
}
