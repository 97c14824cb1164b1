import { zipSync } from 'fflate';
import { readBackup } from '../../storage/backup/readBackup';
import { encodeCsv, encodeCsvArchive } from '../../storage/csvExport';
import { CSV_TABLES } from '../../storage/csvTables';
import { createBackupText, createPickedFile, ignoreProgress } from '../../test/backupFiles';
import { buildReasonCards, buildSlip, buildState } from '../../test/builders';
import { COMPLETE_RECORDS } from '../../test/completeRecords';

const SLIP_LINE = /.*"collection":"slips".*\n/;

let backupText;

beforeEach(async () => {
  backupText = await createBackupText(COMPLETE_RECORDS);
});

function readContent(content, maxReadByteCount) {
  return readBackup(createPickedFile(content, maxReadByteCount), { onProgress: ignoreProgress });
}

test.each([
  ['a byte-order mark', (text) => `\uFEFF${text}`],
  ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['CR line ends', (text) => text.replaceAll('\n', '\r')],
  ['blank lines', (text) => `\n${text.replaceAll('\n', '\n \n')}`],
  ['no final line break', (text) => text.trimEnd()],
])('reads the same records from a file with %s', async (_description, changeText) => {
  expect((await readContent(changeText(backupText))).collections).toEqual(COMPLETE_RECORDS);
});

test('reads characters that are split between two reads', async () => {
  expect((await readContent(backupText, 1)).collections).toEqual(COMPLETE_RECORDS);
});

test.each([
  ['an empty file', 'emptyFile', ''],
  ['only blank lines', 'emptyFile', '\r\n\n'],
  ['plain text', 'foreignFile', 'Shopping list'],
  ['another app’s JSON', 'foreignFile', '{"app":"other","formatVersion":1}\n'],
  ['a JPEG', 'foreignFile', [0xff, 0xd8, 0xff, 0xe0]],
  ['the CSV archive', 'csvExport', encodeCsvArchive(buildState())],
  ['a single CSV', 'csvExport', encodeCsv(CSV_TABLES[2], buildState())],
])('rejects %s as %s', async (_description, code, content) => {
  await expect(readContent(content)).rejects.toMatchObject({ code });
});

test.each([
  ['a newer version', 'newerVersion', '"formatVersion":1', '"formatVersion":2'],
  ['a cut inside the header', 'truncated', /createdAt.*/s, ''],
  ['a cut inside a record', 'truncated', /Party.*/s, ''],
  ['no closing line', 'truncated', /{"type":"end".*/s, ''],
  ['a missing line', 'countMismatch', SLIP_LINE, ''],
  ['a second backup appended', 'invalidLine', /.*/s, '$&$&'],
  ['an unknown collection', 'invalidLine', '"slips"', '"constructor"'],
  ['invalid base64', 'invalidLine', '"base64":"', '"base64":"!!!!'],
  ['a record without its target', 'missingTarget', '"id":"soda"', '"id":"cola"'],
  [
    'a record’s photo path outside the directory',
    'invalidPhotoPath',
    'photos/skip',
    'photos/../skip',
  ],
  ['a photo line with an absolute path', 'invalidPhotoPath', '"photo","photoPath":"', '$&/'],
])('rejects a backup with %s as %s', async (_description, code, pattern, replacement) => {
  await expect(readContent(backupText.replace(pattern, replacement))).rejects.toMatchObject({
    code,
  });
});

test.each([
  ['duplicateId', { slips: [buildSlip({ id: 'slip' }), buildSlip({ id: 'slip' })] }],
  ['tooManyReasonCards', { reasonCards: buildReasonCards(6, { order: 0 }) }],
])('rejects inconsistent records as %s', async (code, stateOverrides) => {
  await expect(readContent(await createBackupText(stateOverrides))).rejects.toMatchObject({ code });
});

test.each([
  ['inside a ZIP', 'zipArchive', (text) => zipSync({ 'backup.jsonl': Buffer.from(text) })],
  ['as UTF-16', 'reformatted', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ['as indented JSON', 'reformatted', (text) => text.replaceAll('{"', '{\n  "')],
  ['as a JSON array', 'reformatted', (text) => `[${text.trimEnd().replaceAll('\n', ',')}]`],
])('rejects a backup saved %s as %s', async (_description, code, convertText) => {
  await expect(readContent(convertText(backupText))).rejects.toMatchObject({ code });
});

test('counts a CRLF that is split between two reads as one line break', async () => {
  const text = backupText.replace('"unitPrice":2.5', '"unitPrice":-1').replaceAll('\n', '\r\n');

  await expect(readContent(text, 1)).rejects.toMatchObject({ details: { lineNumber: 2 } });
});

test('names the line and the field of an invalid value', async () => {
  const text = backupText.replace('"unitPrice":2.5', '"unitPrice":-1');

  await expect(readContent(text)).rejects.toMatchObject({
    details: { lineNumber: 2, fieldName: 'unitPrice' },
  });
});

test('rejects text saved as Latin-1 instead of changing it', async () => {
  await expect(readContent(Buffer.from(backupText, 'latin1'))).rejects.toMatchObject({
    code: 'invalidEncoding',
  });
});
