import { HOUR } from '@domain/durations';
import type { Reading } from '@domain/rules/condition';
import { sql } from 'kysely';
import type { Db } from '../db';
import { bulkRows } from '../dialects/bulk-rows';
import { byDialect } from '../dialects/by-dialect';
import { sendAlong } from '../dialects/send-along';

export interface SensorReading extends Reading {
  sensorKey: number;
}

function hourOf(time: number): number {
  return Math.floor(time / HOUR);
}

function insertion(db: Db, readings: SensorReading[], receivedAt: number) {
  const rows = bulkRows(
    db,
    { sensorKey: 'integer', recordedAt: 'bigint', reading: 'float8' },
    readings.map(({ sensorKey, recordedAt, value }) => [sensorKey, recordedAt, value]),
  );
  return sql`
    insert into readings (hour, "sensorKey", "recordedAt", value, "receivedAt")
    select "recordedAt" / ${sql.lit(HOUR)}, "sensorKey", "recordedAt", reading, ${receivedAt}
    from (${rows}) as sent where true`;
}

/** For readings that can't be duplicates, being newer than any stored for their sensors. */
export async function appendReadings(
  db: Db,
  readings: SensorReading[],
  receivedAt: number,
): Promise<void> {
  if (readings.length > 0) await sendAlong(db, insertion(db, readings, receivedAt).compile(db));
}

/** Returns those that were stored. Of two readings for one sensor and instant, the first stays. */
export async function insertReadings<Sent extends SensorReading>(
  db: Db,
  readings: Sent[],
  receivedAt: number,
): Promise<Sent[]> {
  if (readings.length === 0) return [];
  const { rows } = await sql<{ key: string }>`${insertion(db, readings, receivedAt)}
    on conflict do nothing returning "sensorKey" || '@' || "recordedAt" as key`.execute(db);
  if (rows.length === readings.length) return readings;
  const stored = new Set(rows.map(({ key }) => key));
  return readings.filter(({ sensorKey, recordedAt }) =>
    stored.delete(`${sensorKey}@${recordedAt}`),
  );
}

/** Names each hour that has readings, so that the index is entered once an hour, not scanned. */
function isInHoursOf(db: Db, since: number, until: number) {
  const hours = sql`
    with recursive hours (hour) as (
      select min(hour) from readings where hour >= ${hourOf(since)}
      union all
      select (select min(hour) from readings where hour > hours.hour)
      from hours where hour < ${hourOf(until)}
    )
    select hour from hours`;
  return byDialect(db, {
    sqlite: sql<boolean>`hour in (${hours})`,
    postgres: sql<boolean>`hour = any(array(${hours}))`,
  });
}

interface ReadingRange {
  /** Both ends are included. */
  since: number;
  until: number;
  limit?: number;
  newestFirst?: boolean;
}

export function selectReadings(
  db: Db,
  sensorKey: number,
  { since, until, limit, newestFirst }: ReadingRange,
): Promise<Reading[]> {
  const direction = newestFirst ? 'desc' : 'asc';
  const range = db
    .selectFrom('readings')
    .select(['value', 'recordedAt'])
    .where(isInHoursOf(db, since, until))
    .where('sensorKey', '=', sensorKey)
    .where('recordedAt', '>=', since)
    .where('recordedAt', '<=', until)
    .orderBy('hour', direction)
    .orderBy('recordedAt', direction);
  return (limit === undefined ? range : range.limit(limit)).execute();
}
