import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { countBy, orderBy } from 'es-toolkit';
import Papa from 'papaparse';
import { addRow, OPENING_ROWS, tidy, unreadable, type Fit, type Rows, type Table } from './table';

const SEPARATORS = ['\t', ';', ',', '|'];
const OPENING_LENGTH = 500_000;

/** A stray zero byte, or a logger's padding further on, does not count. */
function isBinary(text: string): boolean {
  return text.slice(0, 1000).split('\0').length > 4;
}

function split(text: string, delimiter: string, options: Papa.ParseConfig<string[]>): Rows {
  // The parser takes a quote after "a, " for text, and would split the cell at its own commas.
  const quotedCell = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  const closedUp = text.includes(' "') ? text.replace(quotedCell, '$1$2') : text;
  return Papa.parse(closedUp, { ...options, delimiter, newline: '\n' }).data;
}

function countRowsOfOneWidth(rows: Rows): number {
  const divided = rows.filter(cells => cells.length > 1);
  return Math.max(0, ...Object.values(countBy(divided, cells => cells.length)));
}

/** The parser's own guess reads ten lines, which in a logger's file are not yet the table. */
function chooseSeparator(text: string, fit: Fit): string {
  const trials = SEPARATORS.map(separator => {
    const rows = split(text.slice(0, OPENING_LENGTH), separator, { preview: OPENING_ROWS });
    const opening = rows.map(cells => cells.map(tidy));
    return { separator, fit: fit(opening), regularity: countRowsOfOneWidth(opening) };
  });
  return orderBy(trials, ['fit', 'regularity'], ['desc'])[0]?.separator ?? ',';
}

export function readSeparated(file: Uint8Array, fit: Fit): Table {
  const text = legacyHookDecode(file).replace(/\r\n?/g, '\n').trimEnd();
  if (isBinary(text)) {
    throw unreadable('This is neither CSV nor XLSX. Save it as CSV UTF-8 or as XLSX.');
  }
  const separator = chooseSeparator(text, fit);
  const rows: Rows = [];
  split(text, separator, {
    step({ data: cells, errors }) {
      if (errors.length > 0) {
        throw unreadable(
          `A cell of row ${rows.length + 1} starts with a quotation mark, and does not end with one.`,
        );
      }
      addRow(rows, cells);
    },
  });
  return { rows, separator, sheet: null, sheets: [] };
}
