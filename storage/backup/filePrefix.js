import { BACKUP_APP_ID } from '../../constants/backup';
import { CSV_TABLES } from '../csvTables';
import { BackupError } from './BackupError';

// Indented JSON has a line break after its opening brace.
const JSON_LINE_START_PATTERN = /^\{(?![\r\n])/;

/** Rejects a file that cannot be JSON Lines from `prefix`, its first characters. */
export function assertBackupPrefix(prefix) {
  const text = prefix.trimStart();
  if (text === '' || JSON_LINE_START_PATTERN.test(text)) {
    return;
  }
  const isZip = text.startsWith('PK');
  const isCsv = CSV_TABLES.some(({ columns }) => text.startsWith(columns.join(',')));
  if (isCsv || (isZip && text.includes('.csv'))) {
    throw new BackupError('csvExport');
  }
  if (isZip && text.includes('.jsonl')) {
    throw new BackupError('zipArchive');
  }
  // In UTF-16, each ASCII character has a NUL beside it.
  const hasAppId = text.replaceAll('\0', '').includes(`"${BACKUP_APP_ID}"`);
  throw new BackupError(hasAppId ? 'reformatted' : 'foreignFile');
}
