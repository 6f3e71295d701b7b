import { memoize } from 'es-toolkit';
import { useMemo } from 'react';
import { fromWallClock, type TimeFormat, timeFormat, toWallClock } from '../../utils';

/** Names each instant's day once until midnight, since every update regroups all loaded rows. */
export function useDayNames({ timeZone, now }: TimeFormat): (at: number) => string {
  const today = fromWallClock(toWallClock(now, timeZone).startOf('day'), timeZone);
  return useMemo(() => {
    const time = timeFormat(timeZone, today);
    return memoize((at: number) => time.day(at));
  }, [timeZone, today]);
}
