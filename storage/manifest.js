import * as v from 'valibot';
import { EMPTY_STATE } from '../domain/emptyState';
import { parseJsonOrNull } from '../utils/json';
import { listChunkKeys, parseChunkKey } from './chunks';

const STORAGE_FORMAT_VERSION = 1;
export const MANIFEST_KEY = 'sugartide:manifest';

const MAX_CHUNK_COUNT = 100_000;

const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const manifestSchema = v.object({
  formatVersion: v.literal(STORAGE_FORMAT_VERSION),
  revision: countSchema,
  collections: v.record(
    v.picklist(Object.keys(EMPTY_STATE)),
    v.object({
      revision: countSchema,
      chunkCount: v.pipe(countSchema, v.maxValue(MAX_CHUNK_COUNT)),
    }),
  ),
});

/**
 * Rebuilds a manifest from the stored keys. It takes each collection's lowest revision, because a
 * higher one belongs to a commit that may not have completed.
 */
function inferManifest(chunkKeys) {
  const manifest = { formatVersion: STORAGE_FORMAT_VERSION, revision: 0, collections: {} };
  const chunks = chunkKeys
    .map(parseChunkKey)
    .sort((first, second) => first.revision - second.revision);
  for (const { collectionName, revision, chunkIndex } of chunks) {
    const entry = manifest.collections[collectionName] ?? { revision, chunkCount: 0 };
    if (entry.revision === revision && collectionName in EMPTY_STATE) {
      const chunkCount = Math.max(entry.chunkCount, chunkIndex + 1);
      manifest.collections[collectionName] = { revision, chunkCount };
    }
    manifest.revision = revision;
  }
  return manifest;
}

/**
 * Returns `{ status, manifest }` with status "ready", "unreadable" or "newerVersion". For the last
 * two, `manifest` is a substitute whose revision keeps a later commit off the stored keys.
 */
export function parseManifest(manifestText, chunkKeys) {
  const inferredManifest = inferManifest(chunkKeys);
  // Chunks of revision 1 without a manifest are what an interrupted first commit leaves.
  if (manifestText === null && inferredManifest.revision <= 1) {
    return { status: 'ready', manifest: inferManifest([]) };
  }
  const storedManifest = parseJsonOrNull(manifestText);
  if (storedManifest?.formatVersion > STORAGE_FORMAT_VERSION) {
    return { status: 'newerVersion', manifest: { ...inferredManifest, collections: {} } };
  }
  if (!v.is(manifestSchema, storedManifest)) {
    return { status: 'unreadable', manifest: inferredManifest };
  }
  return { status: 'ready', manifest: storedManifest };
}

export function listManifestKeys(manifest) {
  return Object.entries(manifest.collections).flatMap(([collectionName, entry]) =>
    listChunkKeys(collectionName, entry),
  );
}
