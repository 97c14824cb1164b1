/**
 * An in-memory file store. `files` maps each path to a Buffer, and a copy holds its source's URI as
 * text. `beforeWrite` runs before each file changes and may throw.
 */
export function createFakeFileStore(rootUri, { files = new Map(), beforeWrite = () => {} } = {}) {
  async function writeFile(path, bytes) {
    beforeWrite();
    files.set(path, bytes);
  }

  async function deleteFile(path) {
    beforeWrite();
    files.delete(path);
  }

  async function listFiles(directoryPath) {
    return [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  async function openWriter(path) {
    await writeFile(path, Buffer.alloc(0));
    return {
      writeBytes: (bytes) => writeFile(path, Buffer.concat([files.get(path), bytes])),
      close() {},
    };
  }

  return {
    files,
    getUri: (path) => `${rootUri}/${path}`,
    hasFile: (path) => files.has(path),
    getSize: (path) => files.get(path).length,
    listFiles,
    readBase64: async (path) => files.get(path).toString('base64'),
    writeBase64: (path, base64) => writeFile(path, Buffer.from(base64, 'base64')),
    openWriter,
    copyFile: (sourceUri, path) => writeFile(path, Buffer.from(sourceUri)),
    deleteFile,
    deleteDirectory: async (path) => Promise.all((await listFiles(path)).map(deleteFile)),
  };
}
