import { MINUTE } from '@domain/durations';
import type { Condition } from '@domain/rules/condition';
import { upperFirst } from 'es-toolkit';
import { DateTime, Duration } from 'luxon';
import { pastLimit } from '../../alerts/phrases';
import type { SensorLog } from '../compile-log';

export const joinFacts = (...facts: (string | null | false)[]): string =>
  facts.filter(Boolean).join(' · ');

export const formatCount = (count: number): string => count.toLocaleString('en-GB');

export function formatDay(day: string, pattern: string): string {
  return DateTime.fromISO(day, { zone: 'utc', locale: 'en-GB' }).toFormat(pattern);
}

/** Such as "1 d 2 h 5 min". */
export function formatLength(length: number): string {
  if (length < MINUTE) return 'under 1 min';
  const { days, hours, minutes } = Duration.fromObject({
    minutes: Math.round(length / MINUTE),
  }).shiftTo('days', 'hours', 'minutes');
  return [days && `${days} d`, hours && `${hours} h`, minutes && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}

export function describePeriod({ period: { from, to } }: SensorLog): string {
  return [...new Set([from, to])].map(day => formatDay(day, 'd MMMM yyyy')).join(' to ');
}

export function describeCondition(condition: Condition, { sensor }: SensorLog): string {
  const { sustainMinutes } = condition;
  const limit = upperFirst(pastLimit(condition, sensor));
  return sustainMinutes > 0 ? `${limit} for ${formatLength(sustainMinutes * MINUTE)}` : limit;
}
