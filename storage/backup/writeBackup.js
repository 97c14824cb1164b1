import { BACKUP_APP_ID, BACKUP_FORMAT_VERSION } from '../../constants/backup';
import { listPhotoPaths } from '../../domain/photos';
import { COLLECTION_NAMES } from '../../domain/recordSchemas';
import { assertFileSize, assertLineLength, assertRecordCount } from './limits';

const RECORDS_PER_WRITE = 1000;

function encodeLines(entries) {
  return new TextEncoder().encode(entries.map((entry) => `${JSON.stringify(entry)}\n`).join(''));
}

function createPhotoEntry(photoPath, base64) {
  return { type: 'photo', photoPath, base64 };
}

/** Checks the photos' lines against the limits from their file sizes, before any is read. */
function assertPhotoSizes(photoPaths, documentFiles) {
  let byteCount = 0;
  for (const path of photoPaths) {
    const base64Length = 4 * Math.ceil(documentFiles.getSize(path) / 3);
    const lineLength = encodeLines([createPhotoEntry(path, '')]).length + base64Length;
    assertLineLength(lineLength);
    byteCount += lineLength;
  }
  assertFileSize(byteCount);
}

/**
 * Streams `state` and its photos to `fileWriter` as JSON Lines. A missing photo file is left out.
 */
export async function writeBackup({ state, documentFiles, fileWriter, createdAt, onProgress }) {
  const recordEntries = COLLECTION_NAMES.flatMap((collection) =>
    state[collection].map((record) => ({ type: 'record', collection, record })),
  );
  const photoPaths = listPhotoPaths({ ...state, photoDraft: null }).filter((path) =>
    documentFiles.hasFile(path),
  );
  assertRecordCount(recordEntries.length);
  assertPhotoSizes(photoPaths, documentFiles);

  // The header and the closing line take one write each.
  const totalWriteCount =
    Math.ceil(recordEntries.length / RECORDS_PER_WRITE) + photoPaths.length + 2;
  let writeCount = 0;
  let byteCount = 0;

  async function writeEntries(entries) {
    const bytes = encodeLines(entries);
    byteCount += bytes.length;
    assertFileSize(byteCount);
    await fileWriter.writeBytes(bytes);
    writeCount += 1;
    onProgress(writeCount / totalWriteCount);
  }

  await writeEntries([
    {
      type: 'header',
      app: BACKUP_APP_ID,
      formatVersion: BACKUP_FORMAT_VERSION,
      createdAt,
      settings: state.settings,
    },
  ]);
  for (let index = 0; index < recordEntries.length; index += RECORDS_PER_WRITE) {
    await writeEntries(recordEntries.slice(index, index + RECORDS_PER_WRITE));
  }
  for (const path of photoPaths) {
    await writeEntries([createPhotoEntry(path, await documentFiles.readBase64(path))]);
  }
  await writeEntries([
    { type: 'end', recordCount: recordEntries.length, photoCount: photoPaths.length },
  ]);
}
