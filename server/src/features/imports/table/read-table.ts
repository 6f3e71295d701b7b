import { MAX_IMPORT_ROWS } from '@domain/api/imports';
import { unguardFormula } from '@domain/tables/formula-guard';
import { readSeparated } from './read-separated';
import { readWorkbook } from './read-workbook';
import { MOST_ROWS, tidy, tooLarge, unreadable, type Fit, type Table } from './table';

const MOST_COLUMNS = 1000;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** Reads CSV, or text with another separator, or XLSX. The file's name plays no part. */
export async function readTable(file: Uint8Array, fit: Fit, sheet?: string): Promise<Table> {
  const isWorkbook = ZIP_SIGNATURE.every((byte, at) => file[at] === byte);
  const table = isWorkbook ? await readWorkbook(file, fit, sheet) : readSeparated(file, fit);
  if (table.rows.length > MOST_ROWS) {
    throw tooLarge(`The file is over the limit of ${MAX_IMPORT_ROWS.toLocaleString('en')} rows.`);
  }

  const rows = table.rows.map(cells => {
    const width = cells.findLastIndex(Boolean) + 1;
    if (width > MOST_COLUMNS)
      throw tooLarge(`The file is over the limit of ${MOST_COLUMNS} columns.`);
    return cells.slice(0, width).map(cell => unguardFormula(tidy(cell)));
  });
  if (!rows.some(cells => cells.some(Boolean))) throw unreadable('The file is empty.');
  return { ...table, rows };
}
