import {
  dayRangeSchema,
  USUAL_RANGE_DAYS,
  type DayRange,
  type DayRangeQuery,
} from '@domain/api/day-range';
import { DateTime, type DateTimeUnit } from 'luxon';
import { invalid } from './refusal';

/** Whole days of one zone, which run from the instant `since` to just short of `before`. */
export interface Days extends DayRange {
  timeZone: string;
  since: number;
  before: number;
}

const dayOf = (time: DateTime): string => time.toFormat('yyyy-MM-dd');

function daysBetween(since: number, before: number, timeZone: string): Days {
  const dayAt = (time: number): string => dayOf(DateTime.fromMillis(time, { zone: timeZone }));
  return { from: dayAt(since), to: dayAt(before - 1), timeZone, since, before };
}

/** Days that have yet to begin are left off. */
export function requireDays({ from, to }: DayRangeQuery, zone: string, now: number): Days {
  const today = DateTime.fromMillis(now, { zone });
  const last = to && to < dayOf(today) ? DateTime.fromISO(to, { zone }) : today;
  const first = from
    ? DateTime.fromISO(from, { zone })
    : last.minus({ days: USUAL_RANGE_DAYS - 1 });
  if (first > today) throw invalid({ from: 'Must not be in the future' });

  const [issue] =
    dayRangeSchema.safeParse({ from: dayOf(first), to: dayOf(last) }).error?.issues ?? [];
  if (issue) throw invalid({ from: issue.message });
  return daysBetween(first.startOf('day').toMillis(), last.endOf('day').toMillis() + 1, zone);
}

/** Cuts at the calendar's own boundaries, so the first and last part may be short. */
export function* splitDays({ since, before, timeZone }: Days, unit: DateTimeUnit): Generator<Days> {
  for (let start = since; start < before;) {
    const next = DateTime.fromMillis(start, { zone: timeZone }).endOf(unit).toMillis() + 1;
    yield daysBetween(start, Math.min(next, before), timeZone);
    start = next;
  }
}
