const MAX_READ_BYTE_COUNT = 2 * 1024 * 1024;

/**
 * An in-memory AsyncStorage with the devices' limits: a read above 2 MiB rejects, an empty list
 * throws, and a batch can stop partway. `beforeWrite` runs before each key changes and may throw.
 */
export function createFakeKeyValueStore({ values = new Map(), beforeWrite = () => {} } = {}) {
  function assertNotEmpty(list) {
    if (list.length === 0) {
      throw new Error('Expected a non-empty array');
    }
  }

  return {
    values,
    async getAllKeys() {
      return [...values.keys()];
    },
    async getItem(key) {
      const value = values.get(key) ?? null;
      if (value !== null && Buffer.byteLength(value) > MAX_READ_BYTE_COUNT) {
        throw new Error(`Row too big to fit into CursorWindow: key=${key}`);
      }
      return value;
    },
    async setItem(key, value) {
      beforeWrite();
      values.set(key, value);
    },
    async multiSet(entries) {
      assertNotEmpty(entries);
      for (const [key, value] of entries) {
        beforeWrite();
        values.set(key, value);
      }
    },
    async multiRemove(keys) {
      assertNotEmpty(keys);
      for (const key of keys) {
        beforeWrite();
        values.delete(key);
      }
    },
  };
}
