import type { RowError } from '@domain/api/imports';
import { isNumber } from '../table/numbers';
import { excerpt, type Table } from '../table/table';
import { isHeadingRow, stampOf, type Layout } from './find-layout';
import type { Stamp } from './stamps';

/** A row that has a time. */
export interface Entry extends Stamp {
  row: number;
  cells: string[];
}

const sourceHeading = /^(sensor|device|entity|channel|logger|probe|metric|unit)s?[ _]?(id|name)?$/i;

/** Readings of several sensors, one below the other, must not become one sensor's history. */
function findSecondSource(entries: Entry[], headings: string[]): RowError[] {
  return headings.flatMap((heading, column) => {
    if (!sourceHeading.test(heading)) return [];
    const named = entries.filter(({ cells }) => cells[column]);
    const first = named[0]?.cells[column] ?? '';
    const isValues = !/(id|name)$/i.test(heading) && isNumber(first);
    const other = isValues ? undefined : named.find(({ cells }) => cells[column] !== first);
    const message = `${heading} is no longer ${excerpt(first)}. A file must hold one sensor's readings.`;
    return other ? { row: other.row, message } : [];
  });
}

/** With times of day in a form that was not recognised, one reading a day would be left. */
function findLostClock(entries: Entry[]): RowError[] {
  if (entries.some(({ sinceMidnight }) => sinceMidnight > 0)) return [];
  const repeat = entries.find(({ date }, at) => date === entries[at - 1]?.date);
  const message = 'Its date repeats, with no time of day. Write times like 13:30.';
  return repeat ? [{ row: repeat.row, message }] : [];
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
  const width = above.findLast(isHeadingRow)?.length ?? Infinity;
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
    } else if (separator === ',' && /^-?\d+\|\d+$/.test(cells.slice(width - 1).join('|'))) {
      const message =
        'A decimal comma has split a value in two. Export with decimal points, or with semicolons between the cells.';
      errors.push({ row, message });
    } else {
      const { sinceMidnight, offset } = stamp;
      entries.push({ row, cells, date: stamp.date, sinceMidnight, offset });
    }
  }
  return {
    entries,
    errors: [...errors, ...findSecondSource(entries, headings), ...findLostClock(entries)],
  };
}
