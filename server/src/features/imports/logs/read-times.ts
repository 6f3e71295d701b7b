import type { DateOrder, RowError } from '@domain/api/imports';
import { MINUTE } from '@domain/durations';
import { memoize } from 'es-toolkit';
import { CLOCK_TOLERANCE, EARLIEST } from '../../ingest/parse-reading';
import type { Rows } from '../table/table';
import { parseDate } from './dates';
import type { Entry } from './find-entries';
import { parseOffset } from './stamps';
import { followWallClock } from './wall-clock';

const zoneInHeading =
  /(?<![a-z])(?:UTC|GMT)(?! ?[0:]*[1-9])(?: ?[+-] ?\d\d?(?::?\d\d)?)?(?![a-z])/i;
// "GMT/BST" and Windows' "GMT Standard Time" name a zone whose clocks change.
const changingZone = /GMT\W+([BI]ST|Standard|Daylight|Summer)|[BI]ST ?\/ ?GMT/i;
const zoneSetting = /^time ?zone\W+((?:UTC|GMT)(?: ?[+-]\d\d?(?::?\d\d)?)?)$/i;

const minutesOfFraction: Record<string, string> = { 0: '00', 5: '30', 50: '30', 75: '45' };

/** India's offset is also written +5.5 and +5.30. */
function withPlainOffset(text: string): string {
  return text
    .replace(/[−–]/g, '-')
    .replace(
      /(?<=\d)[.,](\d\d?)\b/g,
      (_, digits: string) => `:${minutesOfFraction[digits] ?? digits}`,
    );
}

/** The offset that a file states for all its times: in their heading, or on a line above. */
export function findStatedOffset(timeHeading: string, above: Rows): number | undefined {
  if (changingZone.test(timeHeading)) return undefined;
  const zone =
    zoneInHeading.exec(withPlainOffset(timeHeading))?.[0] ??
    above.map(cells => zoneSetting.exec(withPlainOffset(cells.join(' ')))?.[1]).find(Boolean);
  return zone === undefined ? undefined : parseOffset(zone);
}

interface TimeSettings {
  order: DateOrder;
  statedOffset: number | undefined;
  timeZone: string;
  now: number;
}

/** One instant for each entry. */
export function readTimes(
  entries: Entry[],
  { order, statedOffset, timeZone, now }: TimeSettings,
): { times: number[]; errors: RowError[] } {
  const midnightOf = memoize((date: string) => parseDate(date, order).toMillis());
  const shownAt = (entry?: Entry): number =>
    entry ? midnightOf(entry.date) + entry.sinceMidnight : NaN;
  const isNewestFirst = shownAt(entries[0]) > shownAt(entries.at(-1));
  const inZone = followWallClock(timeZone);
  const errors: RowError[] = [];

  function problemWith(time: number, { date }: Entry): string | undefined {
    if (Number.isNaN(midnightOf(date))) return `${date} is not a date.`;
    if (Number.isNaN(time)) {
      return `Clocks in ${timeZone} skipped this time. If the logger ignores summer time, give its offset from UTC as the time zone.`;
    }
    if (time < EARLIEST) return `${date} is before 2000. Check the logger's clock.`;
    if (time <= now + CLOCK_TOLERANCE) return undefined;
    return `Its time on ${date} is in the future. Check the date order and the time zone.`;
  }

  const times = (isNewestFirst ? entries.toReversed() : entries).map(entry => {
    const offset = entry.offset ?? statedOffset;
    const time = offset === undefined ? inZone(shownAt(entry)) : shownAt(entry) - offset * MINUTE;
    const message = problemWith(time, entry);
    if (message) errors.push({ row: entry.row, message });
    return time;
  });
  return { times: isNewestFirst ? times.reverse() : times, errors };
}
