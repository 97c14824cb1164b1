import { encodeCsv, encodeCsvArchive } from '../storage/csvExport';
import { writeAndShareFile } from './sharedFiles';

export function exportCsvArchive({ store, services }) {
  return writeAndShareFile(services, { name: 'export', extension: 'zip' }, async (fileWriter) =>
    fileWriter.writeBytes(encodeCsvArchive(store.getState())),
  );
}

export function exportCsvTable({ store, services }, table) {
  return writeAndShareFile(services, { name: table.name, extension: 'csv' }, async (fileWriter) =>
    fileWriter.writeBytes(encodeCsv(table, store.getState())),
  );
}
