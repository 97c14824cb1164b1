import { parseJsonOrNull } from '../utils/json';

// Android cannot read back a value above 2 MiB. 500 records with the longest text stay below that.
const RECORDS_PER_CHUNK = 500;
const CHUNK_KEY_PATTERN = /^sugartide:(\w+):(\d+):(\d+)$/;

function createChunkKey(collectionName, revision, chunkIndex) {
  return `sugartide:${collectionName}:${revision}:${chunkIndex}`;
}

export function isChunkKey(key) {
  return CHUNK_KEY_PATTERN.test(key);
}

export function parseChunkKey(key) {
  const [, collectionName, revision, chunkIndex] = CHUNK_KEY_PATTERN.exec(key);
  return { collectionName, revision: Number(revision), chunkIndex: Number(chunkIndex) };
}

export function listChunkKeys(collectionName, { revision, chunkCount }) {
  return Array.from({ length: chunkCount }, (_, chunkIndex) =>
    createChunkKey(collectionName, revision, chunkIndex),
  );
}

/** Returns `[key, json]` pairs. A value that is not an array is stored as a single record. */
export function serializeChunks(collectionName, revision, value) {
  const records = Array.isArray(value) ? value : [value];
  const chunkCount = Math.ceil(records.length / RECORDS_PER_CHUNK);
  return listChunkKeys(collectionName, { revision, chunkCount }).map((key, chunkIndex) => {
    const startIndex = chunkIndex * RECORDS_PER_CHUNK;
    return [key, JSON.stringify(records.slice(startIndex, startIndex + RECORDS_PER_CHUNK))];
  });
}

/** Returns `{ key, records }`. `records` is null when the value is missing or cannot be read. */
export async function readChunk(keyValueStore, key) {
  const records = parseJsonOrNull(await keyValueStore.getItem(key).catch(() => null));
  return { key, records: Array.isArray(records) ? records : null };
}
