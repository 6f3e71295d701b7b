import type { RecordImportQuery, RecordKind, RecordReport, RowError } from '@domain/api/imports';
import { isEqual, range } from 'es-toolkit';
import type { z } from 'zod';
import type { Findings } from '../findings';
import { isNumber, parseNumber, settleDecimalMark, unitAfterNumber } from '../table/numbers';
import { readTable } from '../table/read-table';
import { excerpt, unreadable, type Rows } from '../table/table';
import { recordFields, type RecordFields, type RecordRows } from './fields';
import { findHeadings, matchColumns, type Matching } from './match-columns';

export interface Records<Kind extends RecordKind = RecordKind> extends Findings {
  columns: RecordReport['columns'];
  rows: RecordRows[Kind][];
}

// Letters that an earlier program lost, or a word of another script spelt in Western accents.
const garbled = /\uFFFD|[\x80-\xFF]{5}/;
// How a spreadsheet saves a barcode or a serial number of twelve digits or more.
const shortened = /^\d([.,]\d+)?E\+\d\d$/i;
const failedFormula = /^#(N\/A|REF!|NAME\?|VALUE!)$/;

function wordIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined) return 'Must not be empty';
  if (issue.code === 'invalid_type') {
    return `Must be a ${issue.expected === 'int' ? 'whole' : 'plain'} number`;
  }
  if (issue.code === 'too_small') return `Must be at least ${issue.minimum}`;
  if (issue.code !== 'too_big') return undefined;
  return `Must be at most ${issue.maximum}${issue.origin === 'string' ? ' characters' : ''}`;
}

/** Gives a row's fields, or what is wrong with them. */
function rowReader(
  { schema, headings, numeric }: RecordFields,
  matching: Matching,
  body: Rows,
  separator: string | null,
): (cells: string[]) => object | string {
  const numberColumns = numeric.flatMap(field => matching.get(field) ?? []);
  const numbers = numberColumns.flatMap(index => body.map(cells => cells[index] ?? ''));
  const mark = settleDecimalMark(numbers, separator);

  return cells => {
    const given: Record<string, string | number> = {};
    for (const [field, index] of matching) {
      const cell = cells[index];
      if (!cell || failedFormula.test(cell)) continue;
      if (garbled.test(cell)) return `"${excerpt(cell)}" is garbled. Save the file as CSV UTF-8.`;
      if (shortened.test(cell) && !numeric.includes(field)) {
        return `${cell} has lost digits in a spreadsheet. Format the column as text, and fill it in again.`;
      }
      const isPlainNumber = numeric.includes(field) && isNumber(cell) && !unitAfterNumber(cell);
      given[field] = isPlainNumber && mark ? parseNumber(cell, mark) : cell;
    }
    const { data, error } = schema.safeParse(given, { error: wordIssue });
    return (
      data ??
      error.issues
        .map(({ path, message }) => `${headings[String(path[0])] ?? ''}: ${message}.`)
        .join(' ')
    );
  };
}

function describeColumns(headings: string[], body: Rows, matching: Matching): Records['columns'] {
  const examples: string[] = [];
  for (const cells of body) cells.forEach((cell, index) => (examples[index] ||= cell));
  const fields = new Map([...matching].map(([field, index]) => [index, field]));
  return range(Math.max(headings.length, examples.length))
    .map(index => ({
      number: index + 1,
      heading: excerpt(headings[index] ?? ''),
      example: excerpt(examples[index] ?? ''),
      field: fields.get(index) ?? null,
    }))
    .filter(({ heading, example }) => heading || example);
}

function askForColumns(fields: RecordFields, matching: Matching): Findings['questions'] {
  const missing = fields.required
    .filter(group => !group.some(field => matching.has(field)))
    .map(group => group.map(field => fields.headings[field]).join(' or '));
  return missing.length > 0 ? { columns: `No column is matched to ${missing.join(', ')}.` } : {};
}

export async function readRecords(
  file: Uint8Array,
  { kind, ...query }: RecordImportQuery & { kind: RecordKind },
): Promise<Records> {
  const fields = recordFields[kind];
  const fit = (opening: Rows): number => findHeadings(opening, fields).known;
  const { rows: all, separator, sheet, sheets } = await readTable(file, fit, query.sheet);
  const { index } = findHeadings(all, fields);
  const [headings = [], ...body] = all.slice(index);
  if (!body.some(cells => cells.some(Boolean))) {
    throw unreadable('The file has no rows below its headings.');
  }

  const matching = matchColumns(headings, fields, query.columns);
  const questions = askForColumns(fields, matching);
  const readRow = rowReader(fields, matching, body, separator);
  const width = Math.max(headings.length, ...(query.columns ?? []).map(pair => parseInt(pair)));
  const rows: object[] = [];
  const errors: RowError[] = [];
  for (const [offset, cells] of (questions.columns ? [] : body).entries()) {
    if (!cells.some(Boolean) || isEqual(cells, headings)) continue;
    const row = index + offset + 2;
    const isSplit = separator !== null && cells.slice(width).some(Boolean);
    const read = isSplit
      ? 'It has more cells than there are headings. Put quotation marks around text that holds the separator.'
      : readRow(cells);
    if (typeof read === 'string') errors.push({ row, message: read });
    else rows.push(Object.assign(read, { row }));
  }

  const columns = describeColumns(headings, body, matching);
  return { sheet, sheets, questions, errors, columns, rows: rows as Records['rows'] };
}
