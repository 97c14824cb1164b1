import { Directory, File, FileMode } from 'expo-file-system';

/** Returns file operations on paths relative to `rootDirectory`. */
export function createFileStore(rootDirectory) {
  const getFile = (path) => new File(rootDirectory, path);

  function getWritableFile(path) {
    const file = getFile(path);
    file.parentDirectory.create({ idempotent: true, intermediates: true });
    return file;
  }

  // Returns `{ writeBytes, close }`. On a full iOS disk a handle rejects, whereas
  // write({ append: true }) raises a native exception.
  function openWriter(path) {
    const file = getFile(path);
    file.create({ intermediates: true, overwrite: true });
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
    listFiles,
    openWriter,
    copyFile: (sourceUri, path) => new File(sourceUri).copy(getWritableFile(path)),
    deleteFile: (path) => deleteIfPresent(getFile(path)),
    deleteDirectory: (path) => deleteIfPresent(new Directory(rootDirectory, path)),
  };
}
