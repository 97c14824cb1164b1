import { selectBrowserFile } from './fileInput';

function openBlobReader(blob) {
  let offset = 0;

  async function readBytes(byteCount) {
    offset += byteCount;
    return new Uint8Array(await blob.slice(offset - byteCount, offset).arrayBuffer());
  }

  return { readBytes, close() {} };
}

export async function pickPreviewFile() {
  const file = await selectBrowserFile();
  return file && { byteCount: file.size, openReader: () => openBlobReader(file), release() {} };
}
