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
