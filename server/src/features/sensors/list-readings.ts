import {
  MOST_READINGS_IN_A_PAGE,
  type ReadingsPage,
  type ReadingsQuery,
} from '@domain/api/sensors';
import { HOUR, MINUTE } from '@domain/durations';
import type { Reading } from '@domain/rules/condition';
import { fittingOfflineMinutes } from '@domain/sensors/cadence';
import { thinReadings } from '@domain/sensors/thinning';
import type { View } from '../../platform/scope';
import { InvalidCursorError } from '../../store/paging';
import { readHistory, selectLatestReadings } from '../../store/queries/reading-history';
import type { SensorWithState } from '../../store/queries/sensors';
import { requirePeriod, type Period } from './period';
import { measureInterval, requireSensor } from './read-sensors';

/** A sensor has one reading for each instant, so the instant serves as its id. */
const withId = (reading: Reading): Reading & { id: number } => ({
  ...reading,
  id: reading.recordedAt,
});

export async function listReadings(
  view: View,
  id: string,
  query: ReadingsQuery,
): Promise<ReadingsPage> {
  const sensor = await requireSensor(view, id);
  const period = requirePeriod(query, view.now, (query.hours ?? 24) * HOUR);
  return query.points
    ? thinnedPage(view, sensor, period, query.points)
    : rawPage(view, sensor, period, query);
}

async function rawPage(
  { db }: View,
  sensor: SensorWithState,
  { since, until }: Period,
  { cursor = '0', limit = MOST_READINGS_IN_A_PAGE }: ReadingsQuery,
): Promise<ReadingsPage> {
  if (!/^\d{1,15}$/.test(cursor)) throw new InvalidCursorError();
  const rest = { since: Math.max(since, Number(cursor)), until };
  const readings: Reading[] = [];
  for await (const batch of readHistory(db, sensor, rest, limit + 1)) {
    if (readings.push(...batch) > limit) break;
  }
  return {
    items: readings.slice(0, limit).map(withId),
    nextCursor: readings[limit]?.recordedAt.toString() ?? null,
  };
}

async function thinnedPage(
  view: View,
  sensor: SensorWithState,
  { since, until }: Period,
  points: number,
): Promise<ReadingsPage> {
  const [[previous], silence] = await Promise.all([
    selectLatestReadings(view.db, sensor, { count: 1, before: since }),
    longestUsualSilence(view, sensor, until),
  ]);
  const { readings, gaps, summary } = await thinReadings(
    readHistory(view.db, sensor, { since, until }),
    { until: Math.min(until, sensor.lastReadingAt ?? since), points, silence },
  );

  const end = Math.min(until, view.now);
  const [first] = readings;
  const last = readings.at(-1) ?? previous;
  if (previous && first && first.recordedAt - previous.recordedAt > silence) {
    gaps.unshift({ from: since, to: first.recordedAt });
  }
  if (last && end - last.recordedAt > silence) {
    gaps.push({ from: Math.max(since, last.recordedAt), to: end });
  }
  return {
    items: readings.map(withId),
    nextCursor: null,
    previous: previous ? withId(previous) : null,
    gaps: gaps.filter(gap => gap.from < gap.to),
    summary,
  };
}

/** An hourly sensor draws a line, even while its offline limit is still the default. */
export async function longestUsualSilence(
  view: View,
  sensor: SensorWithState,
  until: number,
): Promise<number> {
  if (sensor.reportsOnChange || sensor.readByHand) return Infinity;
  const interval = await measureInterval(view, sensor, until + 1);
  return fittingOfflineMinutes(interval, sensor.offlineAfterMinutes) * MINUTE;
}
