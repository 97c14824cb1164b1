import { shareBackup } from '../actions/backup';
import { createTestDependencies } from './fakeServices';
import { readSharedFile } from './sharedFiles';

export function ignoreProgress() {}

/** Returns what services.pickFile resolves to for a file with `content`. */
export function createPickedFile(content, maxReadByteCount = Infinity) {
  const bytes = Buffer.from(content);

  function openReader() {
    let offset = 0;
    async function readBytes(byteCount) {
      const startOffset = offset;
      offset += Math.min(byteCount, maxReadByteCount);
      return bytes.subarray(startOffset, offset);
    }
    return { readBytes, close() {} };
  }

  return { byteCount: bytes.length, openReader, release: jest.fn() };
}

/** Returns the text of a backup of `buildState(stateOverrides)`. */
export async function createBackupText(stateOverrides) {
  const dependencies = await createTestDependencies(stateOverrides);
  await shareBackup(dependencies, ignoreProgress);
  return String(readSharedFile(dependencies.services));
}

/**
 * Returns the state with each photoPath replaced by its file's bytes, because a restore renames
 * files.
 */
export function inlinePhotos(state, services) {
  const replacePath = (key, value) =>
    key === 'photoPath' && value
      ? services.documentFiles.files.get(value).toString('latin1')
      : value;
  return JSON.parse(JSON.stringify(state, replacePath));
}
