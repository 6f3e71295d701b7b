import { DAY, HOUR, MINUTE } from '@domain/durations';
import { memoize } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { Info } from 'luxon';

/** A wall time is what the zone's clocks show, counted as if it were UTC. */
export interface Zone {
  offsetAt: (instant: number) => number;
  /** Two in the hour that autumn repeats, earliest first, and none in the hour that spring skips. */
  instantsAt: (wall: number) => number[];
}

/** Each offset costs a call to Intl, and on all but two days a year a day has only one. */
function createZone(name: string): Zone {
  const zone = Info.normalizeZone(name);
  const ask = (instant: number): number => zone.offset(instant) * MINUTE;
  const atStartOf = memoize((day: number) => ask(day * DAY));

  function offsetAt(instant: number): number {
    const day = Math.floor(instant / DAY);
    const offset = atStartOf(day);
    return offset === atStartOf(day + 1) ? offset : ask(instant);
  }

  function instantsAt(wall: number): number[] {
    const day = Math.floor(wall / DAY);
    const [before, after] = [wall - atStartOf(day - 1), wall - atStartOf(day + 2)];
    return before === after ? [before] : [before, after].filter(at => at + offsetAt(at) === wall);
  }
  return { offsetAt, instantsAt };
}

const zones = new LRUCache<string, Zone>({ max: 100, ttl: HOUR, memoMethod: createZone });

export function zoneNamed(name: string): Zone {
  return zones.memo(name);
}
