import { HOUR, MINUTE, SECOND } from '@domain/durations';
import { DateTime } from 'luxon';

/** A time as a file writes it. Which part of `date` is the day may not be known yet. */
export interface Stamp {
  date: string;
  sinceMidnight: number;
  /** Minutes ahead of UTC. */
  offset?: number;
}

const LONGEST_STAMP = 60;

const date = String.raw`\d{1,4}[-/.] ?\d\d?[-/.] ?\d{1,4}|\d\d?[-/. ]+[a-z]{3,9}[-/.,' ]+\d{2,4}|[a-z]{3,9}[-/. ]+\d\d?[-/, ]+\d{2,4}|\d{4}[-/ ][a-z]{3,9}[-/ ]\d\d?`;
const datePattern = new RegExp(
  String.raw`^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? )?(${date})\.?(?:(?:T|[,_ -]+)(.+))?$`,
  'i',
);
const clockPattern =
  /^(\d\d?):([0-5]\d)(?::([0-5]\d(?:[.,]\d+)?))?\s*(?:([ap])\.?\s?m\.?)?\s*(Z|UTC|GMT|(?:UTC|GMT)?[+-]\d\d?(?::?\d\d)?)?$/i;

/** The offset in text such as "GMT-05:00", "+0100" or "UTC". */
export function parseOffset(zone: string): number {
  const [, sign, hours = 0, minutes = 0] = /([+-]) ?(\d\d?)(?::?(\d\d))?$/.exec(zone) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

export function parseClock(cell: string): Omit<Stamp, 'date'> | undefined {
  const parts = cell.length > LONGEST_STAMP ? null : clockPattern.exec(cell);
  if (!parts) return undefined;
  const [, written, minutes, seconds = '0', half, zone] = parts;
  if (Number(written) > (half ? 12 : 24)) return undefined;
  const hours = half ? (Number(written) % 12) + (/p/i.test(half) ? 12 : 0) : Number(written);
  return {
    sinceMidnight:
      hours * HOUR +
      Number(minutes) * MINUTE +
      Math.round(Number(seconds.replace(',', '.')) * SECOND),
    offset: zone === undefined ? undefined : parseOffset(zone),
  };
}

/** A date with its time of day in the same cell or, given `clockCell`, in that one. */
export function parseStamp(cell: string, clockCell?: string): Stamp | undefined {
  const [, day, ownClock] = (cell.length > LONGEST_STAMP ? null : datePattern.exec(cell)) ?? [];
  const clock = day && parseClock(clockCell ?? ownClock ?? '0:00');
  return clock
    ? { date: day, sinceMidnight: clock.sinceMidnight, offset: clock.offset }
    : undefined;
}

const SPREADSHEET_EPOCH = DateTime.utc(1899, 12, 30).toSeconds();

/** Unix seconds or milliseconds, or a spreadsheet's count of days, in this century. */
export function parseCountedStamp(cell: string): Stamp | undefined {
  const count = Number(cell.replace(',', '.'));
  const isDays = count >= 36_526 && count < 73_051;
  const seconds = isDays ? SPREADSHEET_EPOCH + Math.round(count * 86_400) : count;
  const time = [seconds * SECOND, count].find(one => one >= Date.UTC(2000) && one < Date.UTC(2100));
  if (time === undefined) return undefined;
  const iso = new Date(time).toISOString();
  return parseStamp(isDays ? iso.slice(0, -1) : iso);
}
