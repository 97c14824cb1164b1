import { COLLECTION_NAMES } from '../../domain/recordSchemas';
import { BackupError } from './BackupError';
import { assertBackupPrefix } from './filePrefix';
import { assertIntegrity } from './integrity';
import { assertFileSize, assertRecordCount } from './limits';
import { parseEntryLine, parseHeaderLine } from './parseLines';
import { readLines, readTextPrefix } from './readLines';

/**
 * Validates a whole backup and resolves to `{ createdAt, settings, collections, photoCount }`, or
 * rejects with a BackupError. Photos are not kept: the optional `onPhoto(entry)` receives each one.
 */
export async function readBackup(file, { onPhoto, onProgress }) {
  assertFileSize(file.byteCount);
  assertBackupPrefix(await readTextPrefix(file));

  const collections = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []]));
  const photoPaths = new Set();
  let header = null;
  let closingEntry = null;
  let recordCount = 0;

  async function addEntry(entry) {
    if (entry.type === 'record') {
      recordCount += 1;
      assertRecordCount(recordCount);
      collections[entry.collection].push(entry.record);
    } else if (entry.type === 'photo') {
      photoPaths.add(entry.photoPath);
      await onPhoto?.(entry);
    } else {
      closingEntry = entry;
    }
  }

  async function addLine(line) {
    if (line.text.trim() === '') {
      return;
    }
    if (closingEntry) {
      throw new BackupError('invalidLine', { lineNumber: line.lineNumber });
    }
    if (header) {
      await addEntry(parseEntryLine(line));
    } else {
      header = parseHeaderLine(line);
    }
  }

  await readLines(file, { onLine: addLine, onProgress });
  if (!header) {
    throw new BackupError('emptyFile');
  }
  if (!closingEntry) {
    throw new BackupError('truncated');
  }
  if (closingEntry.recordCount !== recordCount || closingEntry.photoCount !== photoPaths.size) {
    throw new BackupError('countMismatch', { recordCount, photoCount: photoPaths.size });
  }
  assertIntegrity(collections);
  return {
    createdAt: header.createdAt,
    settings: header.settings,
    collections,
    photoCount: photoPaths.size,
  };
}
