import { memoize } from 'es-toolkit';

const formatIn = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-GB', { timeZone, dateStyle: 'medium', timeStyle: 'short' }),
);

/** Such as "7 Jan 2027, 09:12". */
export function localTime(time: number, timeZone: string): string {
  return formatIn(timeZone).format(time);
}

/** For a message, whose reader may be anywhere: "7 Jan 2027, 09:12 (Europe/Oslo)". */
export function zonedTime(time: number, timeZone: string): string {
  return `${localTime(time, timeZone)} (${timeZone})`;
}
