import AdmZip from 'adm-zip';
import { parse } from 'csv-parse/sync';

export function readSharedFile(services) {
  const [path] = services.shareCacheFile.mock.lastCall;
  return services.cacheFiles.files.get(path);
}

/**
 * Returns the rows, header first. Neither this parser nor the ZIP reader is the one that wrote the
 * file.
 */
export function parseCsv(bytes) {
  return parse(Buffer.from(bytes), { bom: true });
}

/** Returns each file's rows by file name. */
export function parseCsvArchive(bytes) {
  const entries = new AdmZip(Buffer.from(bytes)).getEntries();
  return Object.fromEntries(entries.map((entry) => [entry.entryName, parseCsv(entry.getData())]));
}
