import * as v from 'valibot';
import { BACKUP_APP_ID, BACKUP_FORMAT_VERSION } from '../../constants/backup';
import { photoPathSchema, timestampSchema } from '../../domain/fieldSchemas';
import { COLLECTION_NAMES, RECORD_SCHEMAS, settingsSchema } from '../../domain/recordSchemas';
import { parseJsonOrNull } from '../../utils/json';
import { BackupError } from './BackupError';

// A search for a bad character cannot overflow the regular expression stack on a 16 MB line.
function isBase64(text) {
  const paddingLength = /=*$/.exec(text.slice(-2))[0].length;
  return (
    text.length % 4 === 0 && !/[^A-Za-z0-9+/]/.test(text.slice(0, text.length - paddingLength))
  );
}

const headerSchema = v.object({
  formatVersion: v.literal(BACKUP_FORMAT_VERSION),
  createdAt: timestampSchema,
  settings: settingsSchema,
});
const photoOrEndSchema = v.variant('type', [
  v.object({
    type: v.literal('photo'),
    photoPath: photoPathSchema,
    base64: v.pipe(v.string(), v.check(isBase64)),
  }),
  v.object({ type: v.literal('end'), recordCount: v.number(), photoCount: v.number() }),
]);

function validateValue(schema, value, lineNumber) {
  const result = v.safeParse(schema, value);
  if (!result.success) {
    const fieldName = v.getDotPath(result.issues[0]);
    throw new BackupError(fieldName === 'photoPath' ? 'invalidPhotoPath' : 'invalidLine', {
      lineNumber,
      fieldName,
    });
  }
  return result.output;
}

export function parseHeaderLine({ text, lineNumber, isLast }) {
  const header = parseJsonOrNull(text);
  if (header === null && isLast && text.includes(BACKUP_APP_ID)) {
    throw new BackupError('truncated');
  }
  if (header?.app !== BACKUP_APP_ID) {
    throw new BackupError('foreignFile');
  }
  if (header.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new BackupError('newerVersion', { formatVersion: header.formatVersion });
  }
  return validateValue(headerSchema, header, lineNumber);
}

/** Returns a validated entry of type "record", "photo" or "end". */
export function parseEntryLine({ text, lineNumber, isLast }) {
  const entry = parseJsonOrNull(text);
  if (entry === null) {
    throw new BackupError(isLast ? 'truncated' : 'invalidLine', { lineNumber });
  }
  if (entry.type === 'record' && COLLECTION_NAMES.includes(entry.collection)) {
    return {
      ...entry,
      record: validateValue(RECORD_SCHEMAS[entry.collection], entry.record, lineNumber),
    };
  }
  return validateValue(photoOrEndSchema, entry, lineNumber);
}
