import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

/** Resolves to `{ byteCount, openReader, release }`, or to null when the user cancels. */
export async function pickFile() {
  // No MIME type filter: providers disagree on .jsonl, and the file may have been renamed.
  const { canceled, result: file } = await File.pickFileAsync({ multipleFiles: false });
  if (canceled) {
    return null;
  }

  // iOS returns a temporary copy, which must not linger. Android returns the user's own file.
  function release() {
    if (Platform.OS === 'ios' && file.exists) {
      file.delete();
    }
  }

  return { byteCount: file.size, openReader: () => file.open(FileMode.ReadOnly), release };
}
