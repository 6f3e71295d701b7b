import type { RowError } from '@domain/api/imports';
import { excerpt, OPENING_ROWS } from '../table/table';
import { needsOrder } from './dates';
import type { Entry } from './find-entries';
import type { Layout } from './find-layout';
import { parseClock, parseStamp } from './stamps';
import type { ValueColumn } from './value-columns';

/** A clock that is put back repeats a few times, which says nothing against the rest. */
const HARMLESS_CLASHES = { count: 20, share: 0.1 };

/** With times of day in a form that was not recognised, one reading a day would be left. */
export function findLostClock(entries: Entry[]): RowError[] {
  if (entries.some(({ sinceMidnight }) => sinceMidnight > 0)) return [];
  const repeat = entries.find(({ date }, at) => date === entries[at - 1]?.date);
  const message = 'Its date repeats, with no time of day. Write times like 13:30.';
  return repeat ? [{ row: repeat.row, message }] : [];
}

/** A spreadsheet that expects the other order makes 3 December of 12/03, and leaves 13/03 as text. */
export function findSwappedDates(entries: Entry[]): RowError[] {
  const converted = entries.filter(({ date }) => /^\d{4}-\d\d-\d\d$/.test(date));
  const [first] = converted;
  if (!first || converted.some(({ date }) => Number(date.slice(-2)) > 12)) return [];
  const text = entries.find(({ date }) => needsOrder(date));
  if (!text) return [];
  const message = `A spreadsheet may have swapped its day and month, since it left the date of row ${text.row} as text. Import the logger's own file.`;
  return [{ row: first.row, message }];
}

/** Series may stand side by side, each after its own times, and only the first times are read. */
export function findSecondTime(
  entries: Entry[],
  { date, clock = date }: Layout,
  columns: ValueColumn[],
  chosen: ValueColumn,
): RowError[] {
  const firstSeries = columns.find(({ index, isLabel }) => index > date && !isLabel) ?? chosen;
  for (const { row, cells } of entries.slice(0, OPENING_ROWS)) {
    const time = cells
      .slice(firstSeries.index, chosen.index)
      .filter(cell => cell !== cells[date] && cell !== cells[clock])
      .find(cell => (parseClock(cell) ?? parseStamp(cell))?.sinceMidnight);
    if (!time) continue;
    const message = `It has a second time, ${time}. Delete all columns but "${excerpt(chosen.heading)}" and its own date and time.`;
    return [{ row, message }];
  }
  return [];
}

/** `clashes` are pairs of rows with one time and two values, of which the second would be lost. */
export function findSharedTimes(clashes: [number, number][], readingCount: number): RowError[] {
  const [first] = clashes;
  const harmless = Math.max(HARMLESS_CLASHES.count, HARMLESS_CLASHES.share * readingCount);
  if (!first || clashes.length <= harmless) return [];
  const message = `It has the time of row ${first[0]} with another value, and so ${clashes.length} readings would be lost. A file must hold one sensor's readings, with their full times in the first column of dates.`;
  return [{ row: first[1], message }];
}
