import { MAX_UNPACKED_BYTES } from '@domain/api/imports';
import { SECOND } from '@domain/durations';
import { maxBy } from 'es-toolkit';
import { unzipSync } from 'fflate';
import readXlsx, { type Sheet } from 'read-excel-file/universal';
import { invalid, Refusal } from '../../../platform/refusal';
import {
  addRow,
  OPENING_ROWS,
  tooLarge,
  unreadable,
  type Fit,
  type Rows,
  type Table,
} from './table';

/** A cell that holds only a time of day is dated at the start of the workbook's calendar. */
const FIRST_REAL_YEAR = 1905;

function toText(cell: Sheet['data'][number][number]): string {
  if (!(cell instanceof Date)) return String(cell ?? '');
  // A workbook counts in fractions of a day, so that 10:00 may come back as 09:59:59.999.
  const time = new Date(Math.round(cell.getTime() / SECOND) * SECOND);
  if (Number.isNaN(time.getTime())) return '';
  return time.toISOString().slice(time.getUTCFullYear() < FIRST_REAL_YEAR ? 11 : 0, 19);
}

/** Reads only the archive's index. No part is later unpacked beyond the size stated there. */
function checkUnpackedSize(file: Uint8Array): void {
  let bytes = 0;
  unzipSync(file, {
    filter({ originalSize, size }) {
      bytes += Math.max(originalSize, size);
      return false;
    },
  });
  if (bytes > MAX_UNPACKED_BYTES) {
    const megabytes = MAX_UNPACKED_BYTES / 2 ** 20;
    throw tooLarge(`Unpacked, the workbook is over the limit of ${megabytes} MB.`);
  }
}

async function readSheets(file: Uint8Array): Promise<Sheet[]> {
  try {
    checkUnpackedSize(file);
    return (await readXlsx(new Blob([file]))).filter(({ data }) => data.length > 0);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable(
      'This is not an XLSX workbook, or it is damaged. Save it again as XLSX or CSV.',
    );
  }
}

export async function readWorkbook(file: Uint8Array, fit: Fit, named?: string): Promise<Table> {
  const all = await readSheets(file);
  const sheets = all.map(({ sheet }) => sheet);
  if (named && !sheets.includes(named)) {
    throw invalid({ sheet: `Choose one of: ${sheets.join(', ')}` });
  }
  const chosen = maxBy(
    all.filter(({ sheet }) => !named || sheet === named),
    ({ data }) => fit(data.slice(0, OPENING_ROWS).map(cells => cells.map(toText))),
  );
  const rows: Rows = [];
  for (const cells of chosen?.data ?? []) addRow(rows, cells.map(toText));
  return { rows, separator: null, sheet: chosen?.sheet ?? null, sheets };
}
