import { DAY, MINUTE } from '@domain/durations';
import { memoize, uniq } from 'es-toolkit';
import { Info } from 'luxon';

/**
 * Turns what a clock in `zoneName` showed into instants, and is to be called oldest first: only
 * the order tells apart the two passes through the hour that autumn repeats. Gives NaN for a time
 * in the hour that spring leaves out.
 */
export function followWallClock(zoneName: string): (shown: number) => number {
  const zone = Info.normalizeZone(zoneName);
  // Asking the zone is slow, and on all but a few days a year it has one answer.
  const offsetsAround = memoize((day: number) =>
    uniq([zone.offset((day - 1) * DAY), zone.offset((day + 2) * DAY)]),
  );
  let previous = -Infinity;
  let step = Infinity;

  return shown => {
    const offsets = offsetsAround(Math.floor(shown / DAY));
    const [first = NaN, second = first] = offsets
      .filter(offset => offsets.length === 1 || zone.offset(shown - offset * MINUTE) === offset)
      .map(offset => shown - offset * MINUTE);
    // An hourly logger shows the same time twice running. A faster one has repeated a row.
    const hasTurnedBack = first < previous || (first === previous && step >= second - first);
    const instant = hasTurnedBack ? second : first;
    if (instant > previous) step = instant - previous;
    previous = instant;
    return instant;
  };
}
