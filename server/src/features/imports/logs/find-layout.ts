import { groupBy, maxBy, range } from 'es-toolkit';
import { isNumber } from '../table/numbers';
import { countFilled, excerpt, OPENING_ROWS, type Rows } from '../table/table';
import { parseClock, parseCountedStamp, parseStamp, type Stamp } from './stamps';

/** Where a file keeps its times. Some loggers give the time of day a column of its own. */
interface TimeColumns {
  date: number;
  clock?: number;
  isCounted?: boolean;
}

export interface Layout extends TimeColumns {
  /** The index of the first row below the headings. */
  start: number;
  headings: string[];
  /** How many columns the rows of headings span. */
  headedWidth: number;
  /** How many of the opening rows are readings in this layout. */
  size: number;
}

const MOST_HEADING_ROWS = 6;
const timeWords = /date|time|^ts$|epoch|yy|recorded|datum|zeit|fecha|hora|heure|tijd|last.changed/i;
const durationWords = /elapsed|duration|interval|uptime|run.?time/i;

export function stampOf(
  cells: string[],
  { date, clock, isCounted }: TimeColumns,
): Stamp | undefined {
  const cell = cells[date] ?? '';
  if (isCounted) return parseCountedStamp(cell);
  return parseStamp(cell, clock === undefined ? undefined : (cells[clock] ?? ''));
}

export function isHeadingRow(cells: string[]): boolean {
  return (
    countFilled(cells) > 1 &&
    cells.some(cell => timeWords.test(cell)) &&
    !cells.some(cell => isNumber(cell) || parseStamp(cell))
  );
}

/** Such a row gives the form of the times, where the row above it gives their name. */
function isUnitRow(cells: string[]): boolean {
  return cells.some(cell => /^ts$|^[ymdhs\W]{8,}$/i.test(cell));
}

/** Nothing, unless the row has a time and a number besides. */
function findTimeColumns(cells: string[], headings: string[] = []): TimeColumns | undefined {
  const written = cells.findIndex(cell => parseStamp(cell));
  // Only its heading tells a count of days or seconds from a value.
  const counted = cells.findIndex(
    (cell, at) => timeWords.test(headings[at] ?? '') && parseCountedStamp(cell),
  );
  const date = written >= 0 ? written : counted;
  if (date < 0 || !cells.some((cell, at) => at !== date && isValue(cell))) return undefined;
  return { date, isCounted: written < 0 };
}

export function isValue(cell: string): boolean {
  return isNumber(cell) || /^(true|false)$/i.test(cell);
}

/** A column of times of day, which counts only beside dates that have none of their own. */
function findClock(readings: Rows, columns: TimeColumns, headings: string[]): number | undefined {
  if (readings.some(cells => stampOf(cells, columns)?.sinceMidnight)) return undefined;
  const clock =
    readings[0]?.findIndex(
      (cell, at) => parseClock(cell) && !durationWords.test(headings[at] ?? ''),
    ) ?? -1;
  return clock < 0 ? undefined : clock;
}

/** The rows of words just above the first reading: names, then perhaps units. */
function findHeadingRows(rows: Rows, firstReading: number, named: number, date: number): number[] {
  const isWords = (cells: string[] = []): boolean =>
    countFilled(cells) > 0 && !cells.some(isNumber) && !/^\d/.test(cells[date] ?? '');
  const above = range(Math.max(named, 0), firstReading).filter(
    at => at === named || isWords(rows[at]),
  );
  if (named >= 0 && above.length <= MOST_HEADING_ROWS) return above;
  return above.slice(-1).filter(at => (rows[at]?.length ?? 0) > 1);
}

/** Finds the table of readings among whatever else a logger writes: the largest, if several. */
export function findLayout(rows: Rows): Layout | undefined {
  const readings: (TimeColumns & { at: number; named: number; cells: string[] })[] = [];
  let named = -1;
  for (const [at, cells] of rows.slice(0, OPENING_ROWS).entries()) {
    const columns = findTimeColumns(cells, rows[named]);
    if (columns) readings.push({ ...columns, at, named, cells });
    else if (isHeadingRow(cells) && !(named === at - 1 && named >= 0 && isUnitRow(cells)))
      named = at;
  }

  const tables = groupBy(readings, reading => JSON.stringify([reading.date, rows[reading.named]]));
  const table = maxBy(Object.values(tables), ({ length }) => length) ?? [];
  const [first] = table;
  if (!first) return undefined;

  const headingRows = findHeadingRows(rows, first.at, first.named, first.date);
  const headedWidth = Math.max(0, ...headingRows.map(at => rows[at]?.length ?? 0));
  const width = Math.max(headedWidth, ...table.map(({ cells }) => cells.length));
  const headings = range(width).map(column => {
    const [name = `Column ${column + 1}`, ...notes] = headingRows.flatMap(
      at => rows[at]?.[column] || [],
    );
    return excerpt([name, ...notes.map(note => `(${note})`)].join(' '), 200);
  });
  return {
    date: first.date,
    isCounted: first.isCounted,
    clock: findClock(
      table.map(({ cells }) => cells),
      first,
      headings,
    ),
    start: (headingRows.at(-1) ?? first.at - 1) + 1,
    headings,
    headedWidth,
    size: table.length,
  };
}
