// `file` is a picked file: `{ byteCount, openReader }`, where a reader is `{ readBytes, close }`.
import { BackupError } from './BackupError';
import { assertLineLength } from './limits';

const READ_BYTE_COUNT = 256 * 1024;
const PREFIX_BYTE_COUNT = 1024;

function decodeBytes(decoder, bytes) {
  try {
    return decoder.decode(bytes, { stream: true });
  } catch {
    throw new BackupError('invalidEncoding');
  }
}

/** Splits at LF, CRLF or CR. `previousText` completes a CRLF that two reads divide. */
function splitLines(text, previousText) {
  const startIndex = previousText.endsWith('\r') && text.startsWith('\n') ? 1 : 0;
  return text.slice(startIndex).replaceAll('\r\n', '\n').replaceAll('\r', '\n').split('\n');
}

/** Returns the start of the file as text, replacing bytes that are not UTF-8. */
export async function readTextPrefix(file) {
  const reader = file.openReader();
  return new TextDecoder().decode(
    await reader.readBytes(PREFIX_BYTE_COUNT).finally(() => reader.close()),
  );
}

/**
 * Awaits `onLine({ text, lineNumber, isLast })` for each line, without holding the file in memory.
 * The last line is the text after the final line break. The decoder drops a byte-order mark.
 */
export async function readLines(file, { onLine, onProgress }) {
  const reader = file.openReader();
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let previousText = '';
  let partialLine = '';
  let lineNumber = 1;
  let readByteCount = 0;
  try {
    let bytes = await reader.readBytes(READ_BYTE_COUNT);
    while (bytes.length > 0) {
      const decodedText = decodeBytes(decoder, bytes);
      const lines = splitLines(decodedText, previousText);
      previousText = decodedText;
      lines[0] = partialLine + lines[0];
      assertLineLength(lines[0].length);
      partialLine = lines.pop();
      for (const text of lines) {
        await onLine({ text, lineNumber, isLast: false });
        lineNumber += 1;
      }
      readByteCount += bytes.length;
      onProgress(Math.min(1, readByteCount / file.byteCount));
      bytes = await reader.readBytes(READ_BYTE_COUNT);
    }
    await onLine({ text: partialLine, lineNumber, isLast: true });
  } finally {
    reader.close();
  }
}
