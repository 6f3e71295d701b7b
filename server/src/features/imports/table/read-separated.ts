import { countBy, orderBy } from 'es-toolkit';
import { decode } from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { addRow, OPENING_ROWS, tidy, unreadable, type Fit, type Rows, type Table } from './table';

const SEPARATORS = ['\t', ';', ',', '|'];
const OPENING_LENGTH = 500_000;
// Given more to choose from, the library takes a short Western file for a Baltic or Hebrew one.
const includeEncodings = ['utf-8', 'utf-16-le', 'utf-16-be', 'windows-1252'];

function toText(file: Uint8Array): string {
  const { encoding } = chardet.detect(file, { includeEncodings, maxBytes: file.length + 1 });
  if (!encoding) throw unreadable('This is neither CSV nor XLSX. Save it as one of those.');
  return decode(file, encoding);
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
  const text = toText(file).replace(/\r\n?/g, '\n').trimEnd();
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
