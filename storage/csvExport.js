import { zipSync } from 'fflate';
import { unparse } from 'papaparse';
import { CSV_TABLES } from './csvTables';

// Excel reads a CSV file as UTF-8 only when it starts with this mark.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa's default pattern misses a cell that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Returns the UTF-8 bytes of one entry of CSV_TABLES. */
export function encodeCsv(table, state) {
  const rows = table.listRows(state).map((row) => table.columns.map((column) => row[column]));
  const text = unparse([table.columns, ...rows], { escapeFormulae: FORMULA_PATTERN });
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${text}\r\n`);
}

export function encodeCsvArchive(state) {
  const files = Object.fromEntries(
    CSV_TABLES.map((table) => [`${table.name}.csv`, encodeCsv(table, state)]),
  );
  // Compression would block the JavaScript thread for seconds at 20,000 records.
  return zipSync(files, { level: 0 });
}
