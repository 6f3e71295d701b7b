import { DAY, HOUR } from '@domain/durations';
import type { Reading } from '@domain/rules/condition';
import { sql } from 'kysely';
import type { Db } from '../db';
import { bulkRows } from '../dialects/bulk-rows';
import { selectReadings } from './readings';

interface History {
  key: number;
  firstReadingAt: number | null;
  lastReadingAt: number | null;
}

const BATCH_SIZE = 10_000;
const BATCH_SPAN = 14 * DAY;

/** A period's readings, oldest first, in batches between which other requests get their turn. */
export async function* readHistory(
  db: Db,
  sensor: History,
  period: { since: number; until: number },
  limit = BATCH_SIZE,
): AsyncGenerator<Reading[]> {
  const end = Math.min(period.until, sensor.lastReadingAt ?? -Infinity);
  let since = Math.max(period.since, sensor.firstReadingAt ?? Infinity);
  while (since <= end) {
    const until = Math.min(end, since + BATCH_SPAN);
    const batch = await selectReadings(db, sensor.key, { since, until, limit });
    yield batch;
    since = (batch[limit - 1]?.recordedAt ?? until) + 1;
  }
}

/** Newest first. A range costs by the hours that it spans, so the search widens step by step. */
export async function selectLatestReadings(
  db: Db,
  sensor: History,
  { count, before = Infinity }: { count: number; before?: number },
): Promise<Reading[]> {
  const found: Reading[] = [];
  const start = sensor.firstReadingAt ?? Infinity;
  let until = Math.min(before - 1, sensor.lastReadingAt ?? -Infinity);
  for (let span = 2 * HOUR; until >= start && found.length < count; span *= 8) {
    const since = Math.max(start, until - span);
    const limit = count - found.length;
    found.push(
      ...(await selectReadings(db, sensor.key, { since, until, limit, newestFirst: true })),
    );
    until = since - 1;
  }
  return found;
}

/** At how many of these readings' instants the sensor has one already. */
export async function countStoredTimes(
  db: Db,
  sensorKey: number,
  readings: Reading[],
): Promise<number> {
  const times = bulkRows(
    db,
    { time: 'bigint' },
    readings.map(({ recordedAt }) => [recordedAt]),
  );
  const { rows } = await sql<{ count: number }>`
    select count((
      select 1 from readings
      where hour = given.time / ${sql.lit(HOUR)}
        and "sensorKey" = ${sensorKey} and "recordedAt" = given.time
    )) as count
    from (${times}) as given`.execute(db);
  return rows[0]?.count ?? 0;
}
