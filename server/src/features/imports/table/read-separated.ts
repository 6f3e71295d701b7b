import { countBy, orderBy } from 'es-toolkit';
import { decode } from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import {
  MOST_ROWS,
  OPENING_ROWS,
  tidy,
  unreadable,
  type Fit,
  type Rows,
  type Table,
} from './table';

const SEPARATORS = ['\t', ';', ',', '|'];
const OPENING_LENGTH = 500_000;
// Given more to choose from, the library takes a short Western file for a Baltic or Hebrew one.
const includeEncodings = ['utf-8', 'utf-16-le', 'utf-16-be', 'windows-1252'];

function toText(file: Uint8Array): string {
  const { encoding } = chardet.detect(file, { includeEncodings, maxBytes: file.length + 1 });
  if (!encoding) throw unreadable('This is neither CSV nor XLSX. Save it as one of those.');
  return decode(file, encoding);
}

function split(text: string, delimiter: string, preview: number): Papa.ParseResult<string[]> {
  // The parser takes a quote after "a, " for text, and would split the cell at its own commas.
  const quotedCell = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  return Papa.parse(text.replace(quotedCell, '$1$2'), { delimiter, newline: '\n', preview });
}

function countRowsOfOneWidth(rows: Rows): number {
  const divided = rows.filter(cells => cells.length > 1);
  return Math.max(0, ...Object.values(countBy(divided, cells => cells.length)));
}

/** The parser's own guess reads ten lines, which in a logger's file are not yet the table. */
function chooseSeparator(text: string, fit: Fit): string {
  const trials = SEPARATORS.map(separator => {
    const { data } = split(text.slice(0, OPENING_LENGTH), separator, OPENING_ROWS);
    const opening = data.map(cells => cells.map(tidy));
    return { separator, fit: fit(opening), regularity: countRowsOfOneWidth(opening) };
  });
  return orderBy(trials, ['fit', 'regularity'], ['desc'])[0]?.separator ?? ',';
}

export function readSeparated(file: Uint8Array, fit: Fit): Table {
  const text = toText(file).replace(/\r\n?/g, '\n').trimEnd();
  const separator = chooseSeparator(text, fit);
  const { data: rows, errors } = split(text, separator, MOST_ROWS + 1);
  if (errors[0]) {
    const row = (errors[0].row ?? 0) + 1;
    throw unreadable(
      `A cell of row ${row} starts with a quotation mark, and does not end with one.`,
    );
  }
  return { rows, separator, sheet: null, sheets: [] };
}
