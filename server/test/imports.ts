import { zipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import writeXlsx from 'write-excel-file/node';

export function upload(client, path: string, file, query = {}) {
  return client.post(`${path}?${new URLSearchParams(query)}`, file);
}

export function lines(...rows: string[]): string {
  return rows.join('\n');
}

/** An XLSX file, from the rows of each sheet by its name. */
export function workbook(sheets) {
  const toCell = value => (value instanceof Date ? { value, format: 'dd/mm/yyyy hh:mm' } : value);
  return writeXlsx(
    Object.entries(sheets).map(([sheet, rows]) => ({
      sheet,
      data: rows.map(cells => cells.map(toCell)),
    })),
  ).toBuffer();
}

/** Its index, which states each part's size 24 bytes into its entry, is just over the limit. */
export function swollenWorkbook() {
  const file = Buffer.from(zipSync({ 'sheet1.xml': randomBytes(300_000) }));
  file.writeUInt32LE(200 * 2 ** 20 + 1, file.lastIndexOf('PK\x01\x02') + 24);
  return file;
}
