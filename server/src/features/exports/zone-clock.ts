import { DAY, MINUTE } from '@domain/durations';
import { memoize } from 'es-toolkit';
import { FixedOffsetZone, IANAZone } from 'luxon';

interface ZoneClock {
  /** Such as "2027-07-01 09:12:00", which a spreadsheet takes as a date. */
  wallTime: (time: number) => string;
  /** Such as "2027-07-01T09:12:00.000+01:00", which names one instant even in a repeated hour. */
  isoTime: (time: number) => string;
}

/** Looking up an offset costs more than the rest of a row, so it is done once for each day. */
export function zoneClock(timeZone: string): ZoneClock {
  const zone = IANAZone.create(timeZone);
  const offsetOnDay = memoize((day: number) => zone.offset(day * DAY));

  function offsetAt(time: number): number {
    const day = Math.floor(time / DAY);
    const offset = offsetOnDay(day);
    return offset === offsetOnDay(day + 1) ? offset : zone.offset(time);
  }

  const shifted = (time: number): string => new Date(time + offsetAt(time) * MINUTE).toISOString();

  return {
    wallTime: time => shifted(time).slice(0, -'.000Z'.length).replace('T', ' '),
    isoTime: time =>
      shifted(time).replace(
        'Z',
        FixedOffsetZone.instance(offsetAt(time)).formatOffset(time, 'short'),
      ),
  };
}
