// The writer and the reader share these checks, so that the app never shares a file it would
// refuse.
import {
  MAX_BACKUP_BYTE_COUNT,
  MAX_BACKUP_LINE_LENGTH,
  MAX_BACKUP_RECORD_COUNT,
} from '../../constants/backup';
import { BackupError } from './BackupError';

export function assertFileSize(byteCount) {
  if (byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupError('fileTooLarge', { byteCount });
  }
}

export function assertLineLength(length) {
  if (length > MAX_BACKUP_LINE_LENGTH) {
    throw new BackupError('lineTooLong', { length });
  }
}

export function assertRecordCount(recordCount) {
  if (recordCount > MAX_BACKUP_RECORD_COUNT) {
    throw new BackupError('tooManyRecords', { recordCount });
  }
}
