import { DAY, HOUR, MINUTE, SECOND } from '@domain/durations';
import { i18next } from '../i18n';

const UNITS = [
  ['days', DAY],
  ['hours', HOUR],
  ['minutes', MINUTE],
  ['seconds', SECOND],
] as const;

interface Precision {
  /** How many neighbouring units to show. */
  parts?: 1 | 2;
  seconds?: boolean;
}

/** Such as "2 h 48 min" or "3 days". */
export function formatDuration(
  milliseconds: number,
  { parts = 2, seconds = false }: Precision = {},
): string {
  let rest = Math.abs(milliseconds);
  const units = UNITS.filter(([name, size]) => size <= rest && (seconds || name !== 'seconds'));
  const words: string[] = [];
  for (const [name, size] of units.slice(0, parts)) {
    const count = Math.floor(rest / size);
    rest -= count * size;
    if (count > 0) {
      words.push(i18next.t(`time.${name}`, { count }));
    }
  }
  return words.join(' ') || i18next.t(seconds ? 'time.seconds' : 'time.minutes', { count: 0 });
}

/** Such as "12 min ago". A time slightly ahead of the phone's clock reads "just now". */
export function formatAge(at: number, now: number): string {
  return now - at < MINUTE
    ? i18next.t('time.justNow')
    : i18next.t('time.ago', { duration: formatDuration(now - at, { parts: 1 }) });
}

/** The wait between a device's reports. Seconds matter only in a short one. */
export const formatInterval = (seconds: number): string =>
  formatDuration(Math.ceil(seconds) * SECOND, { seconds: seconds < 120 });
