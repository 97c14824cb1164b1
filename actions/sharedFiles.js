import { EXPORT_DIRECTORY } from '../constants/files';
import { getLocalDate } from '../utils/timestamps';

const SHARE_OPTIONS_BY_EXTENSION = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  jsonl: { mimeType: 'application/octet-stream', UTI: 'public.data' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

/**
 * Creates a cache file through `writeContent(fileWriter)` and opens the share sheet. Cancelling
 * resolves like sharing. The file stays until the next launch, because a receiver may read it late.
 */
export async function writeAndShareFile(services, { name, extension }, writeContent) {
  const path = `${EXPORT_DIRECTORY}/sugartide-${name}-${getLocalDate(Date.now())}.${extension}`;
  const fileWriter = await services.cacheFiles.openWriter(path);
  try {
    await writeContent(fileWriter).finally(() => fileWriter.close());
  } catch (error) {
    await services.cacheFiles.deleteFile(path);
    throw error;
  }
  await services.shareCacheFile(path, SHARE_OPTIONS_BY_EXTENSION[extension]);
}
