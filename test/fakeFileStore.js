/** An in-memory file store. `files` maps each path to a Buffer; a copy holds its source's URI as text. */
export function createFakeFileStore(rootUri, files = new Map()) {
  async function listFiles(directoryPath) {
    return [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return {
    files,
    getUri: (path) => `${rootUri}/${path}`,
    hasFile: (path) => files.has(path),
    listFiles,
    async openWriter(path) {
      files.set(path, Buffer.alloc(0));
      return {
        async writeBytes(bytes) {
          files.set(path, Buffer.concat([files.get(path), bytes]));
        },
        close() {},
      };
    },
    async copyFile(sourceUri, path) {
      files.set(path, Buffer.from(sourceUri));
    },
    async deleteFile(path) {
      files.delete(path);
    },
    async deleteDirectory(directoryPath) {
      (await listFiles(directoryPath)).forEach((path) => files.delete(path));
    },
  };
}
