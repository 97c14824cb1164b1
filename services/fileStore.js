import { Directory, File, FileMode } from 'expo-file-system';

/**
 * Returns file operations on paths relative to `rootDirectory`. The optional
 * `prepareDirectory(directory)` must resolve before a file is written to that directory.
 */
export function createFileStore(rootDirectory, prepareDirectory) {
  const getFile = (path) => new File(rootDirectory, path);

  async function prepareFile(path) {
    const file = getFile(path);
    file.parentDirectory.create({ idempotent: true, intermediates: true });
    await prepareDirectory?.(file.parentDirectory);
    return file;
  }

  // Returns `{ writeBytes, close }`. On a full iOS disk a handle rejects, whereas
  // write({ append: true }) raises a native exception.
  async function openWriter(path) {
    const file = await prepareFile(path);
    file.create({ overwrite: true });
    return file.open(FileMode.WriteOnly);
  }

  // delete() throws for a missing path.
  async function deleteIfPresent(entry) {
    if (entry.exists) {
      entry.delete();
    }
  }

  async function listFiles(directoryPath) {
    const directory = new Directory(rootDirectory, directoryPath);
    return directory.exists ? directory.list().map(({ name }) => `${directoryPath}/${name}`) : [];
  }

  return {
    getUri: (path) => getFile(path).uri,
    hasFile: (path) => getFile(path).exists,
    getSize: (path) => getFile(path).size,
    listFiles,
    readBase64: (path) => getFile(path).base64(),
    writeBase64: async (path, base64) =>
      (await prepareFile(path)).write(base64, { encoding: 'base64' }),
    openWriter,
    copyFile: async (sourceUri, path) => new File(sourceUri).copy(await prepareFile(path)),
    deleteFile: (path) => deleteIfPresent(getFile(path)),
    deleteDirectory: (path) => deleteIfPresent(new Directory(rootDirectory, path)),
  };
}
