import { MINUTE } from '@domain/durations';
import { z } from 'zod';

/** A value or a time that could not be read is NaN. A time that was not given is null. */
export interface ParsedReading {
  externalDeviceId: string;
  value: number;
  recordedAt: number | null;
}

export const EARLIEST = Date.UTC(2000, 0);
/** How far ahead of the server's clock a reading may be dated. */
export const CLOCK_TOLERANCE = 5 * MINUTE;
/** As seconds this is the year 5138, and as milliseconds 1973, so no real time is mistaken. */
const MOST_UNIX_SECONDS = 1e11;
const LONGEST_DEVICE_ID = 1000;

const decimal = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
// `Date.parse` alone would take 30 February, the year 0001 as 2001, and a time with no offset.
const calendarDate = z.regexes.date.source.slice(1, -1);
const timeWithOffset = new RegExp(
  String.raw`^(?!0)${calendarDate}[T ]\d\d:\d\d(?::\d\d(?:\.\d+)?)?(?:Z|[+-]\d\d(?::?\d\d)?)$`,
  'i',
);

export function parseValue(value: unknown): number {
  if (typeof value === 'boolean') return Number(value);
  const number = typeof value === 'string' && decimal.test(value.trim()) ? Number(value) : value;
  return typeof number === 'number' && Number.isFinite(number) ? number : NaN;
}

function parseTime(time: unknown): number {
  if (typeof time === 'string' && timeWithOffset.test(time)) {
    const offsetLacksMinutes = '+-'.includes(time.charAt(time.length - 3));
    return Date.parse(offsetLacksMinutes ? `${time}:00` : time);
  }
  const unix = parseValue(time);
  return Math.round(unix < MOST_UNIX_SECONDS ? unix * 1000 : unix);
}

/** No sensor has the empty id, which stands for every id that could not be looked up. */
function parseDeviceId(id: unknown): string {
  if (typeof id === 'number') return String(id);
  return typeof id === 'string' && id.length <= LONGEST_DEVICE_ID && !id.includes('\0') ? id : '';
}

/** Never throws, because one bad reading must not fail its batch. */
export function parseReading(sent: unknown): ParsedReading {
  const { externalDeviceId, value, recordedAt = null } = (sent ?? {}) as Record<string, unknown>;
  const time = recordedAt === null ? null : parseTime(recordedAt);
  return {
    externalDeviceId: parseDeviceId(externalDeviceId),
    value: parseValue(value),
    recordedAt: time !== null && time < EARLIEST ? NaN : time,
  };
}
