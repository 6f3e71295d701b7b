import { SECOND } from '@domain/durations';
import { useMemo, useSyncExternalStore } from 'react';
import { useTimeZone } from './useSession';
import { type TimeFormat, timeFormat } from '../utils';

const TICK = 10 * SECOND;

function subscribe(onTick: () => void) {
  const timer = setInterval(onTick, TICK);
  return () => clearInterval(timer);
}

const readClock = () => Math.floor(Date.now() / TICK) * TICK;

/** The present, kept fresh so that "overdue" and "5 min ago" stay true on an open screen. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, readClock);
}

/** Words for times in a site's zone, or else the organisation's. */
export function useTime(siteZone?: string | null): TimeFormat {
  const organizationZone = useTimeZone();
  const zone = siteZone ?? organizationZone;
  const now = useNow();
  return useMemo(() => timeFormat(zone, now), [zone, now]);
}
