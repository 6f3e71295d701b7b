import { MAX_IMPORT_ROWS } from '@domain/api/imports';
import { unguardFormula } from '@domain/tables/formula-guard';
import { Refusal, unacceptable } from '../../../platform/refusal';

/** Empty rows are kept, so that row 1 of the spreadsheet is at index 0. */
export type Rows = string[][];

export interface Table {
  rows: Rows;
  separator: string | null;
  sheet: string | null;
  sheets: string[];
}

/** How much the first rows look like what is wanted. It chooses among separators and sheets. */
export type Fit = (opening: Rows) => number;

/** Some loggers write thousands of lines of settings and daily summaries above their readings. */
export const OPENING_ROWS = 5000;
const MOST_COLUMNS = 1000;

export function unreadable(message: string): Refusal {
  return unacceptable('file', 'unreadable_file', message);
}

export function tooLarge(message: string): Refusal {
  return new Refusal(413, 'too_large', `${message} Split it into smaller files.`);
}

/** Levels the differences that nobody can see. */
export function tidy(text: string): string {
  return text
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(/[\0\xA0]/g, ' ')
    .trim();
}

/** Tidies each row as it is read, so that a long file is not held twice. */
export function addRow(rows: Rows, cells: string[]): void {
  // The limit leaves the row of headings out.
  if (rows.length > MAX_IMPORT_ROWS) {
    throw tooLarge(`The file is over the limit of ${MAX_IMPORT_ROWS.toLocaleString('en')} rows.`);
  }
  const width = cells.findLastIndex(Boolean) + 1;
  if (width > MOST_COLUMNS)
    throw tooLarge(`The file is over the limit of ${MOST_COLUMNS} columns.`);
  rows.push(cells.slice(0, width).map(cell => unguardFormula(tidy(cell))));
}

export function countFilled(cells: string[]): number {
  return cells.filter(Boolean).length;
}

/** Enough of a cell to recognise it in a message. */
export function excerpt(cell: string, length = 60): string {
  return cell.length > length ? `${cell.slice(0, length)}…` : cell;
}
