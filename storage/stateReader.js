import { EMPTY_STATE } from '../domain/emptyState';
import { isChunkKey, parseChunkKey, readChunk } from './chunks';
import { listManifestKeys, MANIFEST_KEY, parseManifest } from './manifest';

function assembleState(chunks) {
  const state = { ...EMPTY_STATE };
  for (const { key, records } of chunks) {
    const { collectionName } = parseChunkKey(key);
    const isList = Array.isArray(EMPTY_STATE[collectionName]);
    state[collectionName] = isList
      ? state[collectionName].concat(records)
      : (records[0] ?? EMPTY_STATE[collectionName]);
  }
  return state;
}

/**
 * Reads the stored state without writing. Unless the returned status is "ready", `state`
 * holds the readable records, and its retainedKeys name every other chunk.
 */
export async function readState(keyValueStore) {
  const chunkKeys = (await keyValueStore.getAllKeys()).filter(isChunkKey);
  // A failed read becomes an unparsable value, so that it differs from a missing key (null).
  const manifestText = await keyValueStore.getItem(MANIFEST_KEY).catch(() => '');
  const { status, manifest } = parseManifest(manifestText, chunkKeys);
  // One read per key, because a single bad value rejects a whole multiGet.
  const chunks = await Promise.all(
    listManifestKeys(manifest).map((key) => readChunk(keyValueStore, key)),
  );
  const readableChunks = chunks.filter((chunk) => chunk.records !== null);
  const state = assembleState(readableChunks);
  if (status === 'ready' && readableChunks.length === chunks.length) {
    return { status, state, manifest, manifestText };
  }

  const readableKeys = new Set(readableChunks.map((chunk) => chunk.key));
  const retainedKeys = chunkKeys.filter((key) => !readableKeys.has(key));
  return {
    status: status === 'ready' ? 'unreadable' : status,
    state: { ...state, retainedKeys },
    manifest,
    manifestText,
  };
}
