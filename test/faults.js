/**
 * Returns a function that throws on every call after the first `allowedCallCount`, like a killed
 * process.
 */
export function createCallLimit(allowedCallCount) {
  let callCount = 0;
  return function countCall() {
    callCount += 1;
    if (callCount > allowedCallCount) {
      throw new Error(`Process terminated: allowedCallCount=${allowedCallCount}`);
    }
  };
}

/** Makes every commit fail until `mockRestore` is called on the result. */
export function failStorageWrites(services) {
  return jest
    .spyOn(services.keyValueStore, 'setItem')
    .mockRejectedValue(new Error('database or disk is full'));
}

export function findChunkKey(keyValueStore, collectionName) {
  return [...keyValueStore.values.keys()].find((key) => key.includes(`:${collectionName}:`));
}

/** Truncates the collection's first stored value and returns its key. */
export function truncateChunk(keyValueStore, collectionName) {
  const key = findChunkKey(keyValueStore, collectionName);
  keyValueStore.values.set(key, keyValueStore.values.get(key).slice(0, -10));
  return key;
}
