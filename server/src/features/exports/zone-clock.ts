import { DAY, HOUR, MINUTE, SECOND } from '@domain/durations';
import { memoize } from 'es-toolkit';
import { FixedOffsetZone } from 'luxon';
import { zoneNamed } from '../../platform/time-zones';

interface ZoneClock {
  /** Such as "2027-07-01 09:12:00", which a spreadsheet takes as a date. */
  wallTime: (time: number) => string;
  /** Such as "2027-07-01T09:12:00.000+01:00", which names one instant even in a repeated hour. */
  isoTime: (time: number) => string;
}

const pad = (count: number, length: number): string => String(count).padStart(length, '0');

export function zoneClock(timeZone: string): ZoneClock {
  const { offsetAt } = zoneNamed(timeZone);
  // A date costs more than the rest of a row.
  const dateOfDay = memoize((day: number) => new Date(day * DAY).toISOString().slice(0, 10));

  function wallTime(time: number, separator = ' '): string {
    const wall = time + offsetAt(time);
    const digits = (unit: number, of: number): string => pad(Math.floor((wall % of) / unit), 2);
    const clock = `${digits(HOUR, DAY)}:${digits(MINUTE, HOUR)}:${digits(SECOND, MINUTE)}`;
    return dateOfDay(Math.floor(wall / DAY)) + separator + clock;
  }

  function isoTime(time: number): string {
    const offset = FixedOffsetZone.instance(offsetAt(time) / MINUTE).formatOffset(time, 'short');
    return `${wallTime(time, 'T')}.${pad(time % SECOND, 3)}${offset}`;
  }

  return { wallTime, isoTime };
}
