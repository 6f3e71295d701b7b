import { readSeparated } from './read-separated';
import { readWorkbook } from './read-workbook';
import { unreadable, type Fit, type Table } from './table';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** Reads CSV, or text with another separator, or XLSX. The file's name plays no part. */
export async function readTable(file: Uint8Array, fit: Fit, sheet?: string): Promise<Table> {
  const isWorkbook = ZIP_SIGNATURE.every((byte, at) => file[at] === byte);
  const table = isWorkbook ? await readWorkbook(file, fit, sheet) : readSeparated(file, fit);
  if (!table.rows.some(cells => cells.some(Boolean))) throw unreadable('The file is empty.');
  return table;
}
