import { createStore, del, entries, set } from 'idb-keyval';

function encodeBase64(blob) {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.addEventListener('load', () => resolve(reader.result.split(',')[1]));
    reader.readAsDataURL(blob);
  });
}

/** Keeps Blobs in IndexedDB. Their object URLs are preloaded, because getUri is synchronous. */
export async function createPreviewFileStore(databaseName) {
  const database = createStore(databaseName, 'files');
  const files = new Map();

  function registerBlob(path, blob) {
    files.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  async function writeBlob(path, blob) {
    await set(path, blob, database);
    registerBlob(path, blob);
  }

  async function copyFile(sourceUri, path) {
    await writeBlob(path, await (await fetch(sourceUri)).blob());
  }

  async function openWriter(path) {
    const parts = [];
    return {
      writeBytes: async (bytes) => parts.push(new Blob([bytes])),
      close: () => writeBlob(path, new Blob(parts)),
    };
  }

  async function deleteFile(path) {
    await del(path, database);
    files.delete(path);
  }

  async function listFiles(directoryPath) {
    return [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  for (const [path, blob] of await entries(database)) {
    registerBlob(path, blob);
  }
  return {
    getUri: (path) => files.get(path).uri,
    hasFile: (path) => files.has(path),
    getSize: (path) => files.get(path).blob.size,
    listFiles,
    readBase64: (path) => encodeBase64(files.get(path).blob),
    writeBase64: (path, base64) => copyFile(`data:image/jpeg;base64,${base64}`, path),
    openWriter,
    copyFile,
    deleteFile,
    deleteDirectory: async (path) => Promise.all((await listFiles(path)).map(deleteFile)),
  };
}
