import { isChunkKey, serializeChunks } from './chunks';
import { listManifestKeys, MANIFEST_KEY } from './manifest';

/** Writes commits on top of `storedState`, the result of readState. Calls must not overlap. */
export function createStateWriter(keyValueStore, storedState) {
  let { manifest, manifestText } = storedState;
  let isRollbackPending = false;

  // iOS keeps a rejected value in memory and persists it with the next write of any key.
  async function rollBackManifest() {
    isRollbackPending = true;
    if (manifestText === null) {
      await keyValueStore.multiRemove([MANIFEST_KEY]);
    } else {
      await keyValueStore.setItem(MANIFEST_KEY, manifestText);
    }
    isRollbackPending = false;
  }

  /** Atomically replaces the collections in `changes`. The manifest write is the commit point. */
  async function writeChanges(changes) {
    if (isRollbackPending) {
      await rollBackManifest();
    }
    const revision = manifest.revision + 1;
    const collections = { ...manifest.collections };
    const entries = [];
    for (const [collectionName, value] of Object.entries(changes)) {
      const chunkEntries = serializeChunks(collectionName, revision, value);
      collections[collectionName] = { revision, chunkCount: chunkEntries.length };
      entries.push(...chunkEntries);
    }
    if (entries.length > 0) {
      await keyValueStore.multiSet(entries);
    }

    const nextManifest = { ...manifest, revision, collections };
    const nextManifestText = JSON.stringify(nextManifest);
    try {
      await keyValueStore.setItem(MANIFEST_KEY, nextManifestText);
    } catch (error) {
      await rollBackManifest();
      throw error;
    }
    manifest = nextManifest;
    manifestText = nextManifestText;
  }

  /** Removes superseded chunks and the chunks of interrupted commits. */
  async function removeUnusedChunks(retainedKeys) {
    const usedKeys = new Set([...listManifestKeys(manifest), ...retainedKeys]);
    const storedKeys = await keyValueStore.getAllKeys();
    const unusedKeys = storedKeys.filter((key) => isChunkKey(key) && !usedKeys.has(key));
    if (unusedKeys.length > 0) {
      await keyValueStore.multiRemove(unusedKeys);
    }
  }

  return { writeChanges, removeUnusedChunks };
}
