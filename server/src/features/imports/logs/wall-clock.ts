import { zoneNamed } from '../../../platform/time-zones';

/**
 * Turns what a clock in `zoneName` showed into instants, and is to be called oldest first: only
 * the order tells apart the two passes through the hour that autumn repeats. Gives NaN for a time
 * in the hour that spring leaves out.
 */
export function followWallClock(zoneName: string): (shown: number) => number {
  const zone = zoneNamed(zoneName);
  let previous = -Infinity;
  let step = Infinity;

  return shown => {
    const [first = NaN, second = first] = zone.instantsAt(shown);
    // An hourly logger shows the same time twice running. A faster one has repeated a row.
    const hasTurnedBack = first < previous || (first === previous && step >= second - first);
    const instant = hasTurnedBack ? second : first;
    if (instant > previous) step = instant - previous;
    previous = instant;
    return instant;
  };
}
