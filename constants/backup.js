export const BACKUP_APP_ID = 'sugartide';
export const BACKUP_FORMAT_VERSION = 1;

export const MAX_BACKUP_BYTE_COUNT = 2_000_000_000;
// Only base64 lines come near this length, and they have one byte per character.
export const MAX_BACKUP_LINE_LENGTH = 16_000_000;
export const MAX_BACKUP_RECORD_COUNT = 100_000;
