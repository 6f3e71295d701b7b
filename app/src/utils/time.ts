import { DAY, MINUTE } from '@domain/durations';
import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { i18next } from '../i18n';
import { zoneOnPhone } from './zones';

dayjs.extend(utc);

const clocks = new Map<string, Intl.DateTimeFormat>();

function clockOf(timeZone: string): Intl.DateTimeFormat {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: zoneOnPhone(timeZone),
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  clocks.set(timeZone, clock);
  return clock;
}

/** Minutes ahead of UTC. Taken from Intl because dayjs's own zone plugin parses a string that Hermes rejects. */
function offsetAt(at: number, timeZone: string): number {
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = (
    clockOf(timeZone).format(at).match(/\d+/g) ?? []
  ).map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE - Math.floor(at / MINUTE);
}

/** What a clock on the wall in that zone reads, held in dayjs's UTC mode. */
export function toWallClock(at: number, timeZone: string): Dayjs {
  return dayjs.utc(at + offsetAt(at, timeZone) * MINUTE);
}

/** The instant of a wall-clock time. A repeated hour gives its first pass; a skipped one moves forward. */
export function fromWallClock(wall: Dayjs, timeZone: string): number {
  const reading = wall.valueOf();
  const before = reading - offsetAt(reading - DAY, timeZone) * MINUTE;
  const after = reading - offsetAt(reading + DAY, timeZone) * MINUTE;
  return [before, after].find(at => toWallClock(at, timeZone).valueOf() === reading) ?? before;
}

/** Such as "UTC−5", or nothing when the phone's clock reads the same. */
function zoneLabel(at: number, timeZone: string): string {
  const offset = offsetAt(at, timeZone);
  if (offset === -new Date(at).getTimezoneOffset()) {
    return '';
  }
  const size = dayjs.utc(Math.abs(offset) * MINUTE).format(offset % 60 ? 'H:mm' : 'H');
  return offset === 0 ? 'UTC' : `UTC${offset < 0 ? '−' : '+'}${size}`;
}

interface Wording {
  /** "today" rather than "Today". */
  midSentence?: boolean;
}

export interface TimeFormat {
  timeZone: string;
  now: number;
  /** "09:12" */
  time(at: number): string;
  /** "19 Dec", with the year when it is not this one. */
  date(at: number): string;
  /** "Today", "Yesterday", "Tomorrow" or the date. */
  day(at: number, wording?: Wording): string;
  /** "Today 09:12" */
  dayTime(at: number, wording?: Wording): string;
  /** The time alone for today, else the day and time. */
  stamp(at: number, wording?: Wording): string;
  /** Any dayjs pattern, never labelled. */
  pattern(at: number, pattern: string): string;
  zoneLabel(at: number): string;
}

/** Words for instants in one zone. Times carry the zone's label when the phone's differs. */
export function timeFormat(timeZone: string, now: number): TimeFormat {
  const today = toWallClock(now, timeZone).startOf('day');
  const daysAway = (at: number) => toWallClock(at, timeZone).startOf('day').diff(today, 'day');

  const format: TimeFormat = {
    timeZone,
    now,
    pattern: (at, pattern) => toWallClock(at, timeZone).format(pattern),
    zoneLabel: at => zoneLabel(at, timeZone),
    time: at => `${format.pattern(at, 'HH:mm')} ${format.zoneLabel(at)}`.trimEnd(),
    date(at) {
      const wall = toWallClock(at, timeZone);
      return wall.format(wall.year() === today.year() ? 'D MMM' : 'D MMM YYYY');
    },
    day(at, wording) {
      const name = (['yesterday', 'today', 'tomorrow'] as const)[daysAway(at) + 1];
      if (!name) {
        return format.date(at);
      }
      const word = i18next.t(`time.${name}`);
      return wording?.midSentence ? word.toLowerCase() : word;
    },
    dayTime: (at, wording) => `${format.day(at, wording)} ${format.time(at)}`,
    stamp: (at, wording) => (daysAway(at) === 0 ? format.time(at) : format.dayTime(at, wording)),
  };
  return format;
}
