import type { RowError } from '@domain/api/imports';
import { HOUR } from '@domain/durations';
import { inRange, uniq } from 'es-toolkit';
import { isNumber } from '../table/numbers';
import { excerpt, type Table } from '../table/table';
import { isHeadingRow, stampOf, type Layout } from './find-layout';
import type { Stamp } from './stamps';
import { isUnitHeading } from './units';

/** A row that has a time. */
export interface Entry extends Stamp {
  row: number;
  cells: string[];
}

const sourceHeading =
  /^(sensor|device|entity|channel|logger|probe|metric|unit|asset|location|room)s?[ _]?(id|name)?$/i;

/** Readings of several sensors, one below the other, must not become one sensor's history. */
function findSecondSource(entries: Entry[], headings: string[]): RowError[] {
  return headings.flatMap((heading, column) => {
    if (!sourceHeading.test(heading) && !isUnitHeading(heading)) return [];
    const named = entries.filter(({ cells }) => cells[column]);
    const first = named[0]?.cells[column] ?? '';
    const isValues = !/(id|name)$/i.test(heading) && isNumber(first);
    const other = isValues ? undefined : named.find(({ cells }) => cells[column] !== first);
    const message = `${heading} is no longer ${excerpt(first)}. A file must hold one sensor's readings.`;
    return other ? { row: other.row, message } : [];
  });
}

/** `width` is that of the headings. Some loggers write remarks beyond it. */
function hasSplitValue(cells: string[], width: number, date: number): boolean {
  if (cells.length <= width || cells.some(cell => /^-?\d+\.\d+$/.test(cell))) return false;
  return /\|-?\d+\|\d+\|/.test(`|${cells.with(date, '').join('|')}|`);
}

/** AM and PM may have a column of their own. One that holds only either may be someone's initials. */
function applyHalfDays(entries: Entry[]): void {
  const column = entries[0]?.cells.findIndex(cell => /^[ap]m$/i.test(cell)) ?? -1;
  const fitsTwelveHours = ({ sinceMidnight }: Entry): boolean =>
    inRange(sinceMidnight, HOUR, 13 * HOUR);
  if (column < 0 || !entries.every(fitsTwelveHours)) return;
  const halves = entries.map(({ cells }) => cells[column]?.toLowerCase());
  if (uniq(halves).sort().join() !== 'am,pm') return;

  for (const [at, entry] of entries.entries()) {
    entry.sinceMidnight %= 12 * HOUR;
    if (halves[at] === 'pm') entry.sinceMidnight += 12 * HOUR;
  }
}

/** Passes over remarks, repeated headings and whatever follows the table, such as totals. */
export function findEntries(
  { rows, separator }: Table,
  layout: Layout,
): { entries: Entry[]; errors: RowError[] } {
  const { start, date, clock = date, headings } = layout;
  const end = rows.findLastIndex(cells => stampOf(cells, layout));
  const above = rows.slice(0, start);
  const known = new Set(above.map(String));
  const width = above.some(isHeadingRow) ? layout.headedWidth : Infinity;
  const entries: Entry[] = [];
  const errors: RowError[] = [];

  function problemWithout(cells: string[], isBelowTable: boolean): string | undefined {
    if (isBelowTable && /^\D/.test(cells[date] || cells.join(''))) return undefined;
    if (known.has(String(cells))) return undefined;
    if (isHeadingRow(cells)) return 'Another table starts here. Give it a file of its own.';
    if (!cells.some(isNumber)) return undefined;
    const written = cells
      .filter((_, at) => at === date || at === clock)
      .join(' ')
      .trim();
    return written ? `"${excerpt(written)}" is not a date and time.` : 'It has no time.';
  }

  for (const [at, cells] of rows.slice(start).entries()) {
    const row = start + at + 1;
    const stamp = stampOf(cells, layout);
    if (!stamp) {
      const message = problemWithout(cells, row > end);
      if (message) errors.push({ row, message });
    } else if (separator === ',' && hasSplitValue(cells, width, date)) {
      const message =
        'A decimal comma has split a value in two. Export with decimal points, or with semicolons between the cells.';
      errors.push({ row, message });
    } else {
      const { sinceMidnight, offset } = stamp;
      entries.push({ row, cells, date: stamp.date, sinceMidnight, offset });
    }
  }
  applyHalfDays(entries);
  return { entries, errors: [...errors, ...findSecondSource(entries, headings)] };
}
