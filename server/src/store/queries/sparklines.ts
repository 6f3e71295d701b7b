import type { Sparkline } from '@domain/api/alerts';
import { HOUR, MINUTE } from '@domain/durations';
import { range, zip } from 'es-toolkit';
import { sql } from 'kysely';
import type { Db } from '../db';
import { bulkRows } from '../dialects/bulk-rows';
import { byDialect } from '../dialects/by-dialect';
import type { Flag } from '../flag';

/** Divides an hour, so that each slot lies in one hour of the readings' key. */
const SLOT = 10 * MINUTE;
const SLOTS = 24;

interface SparklineRequest {
  sensorKey: number;
  offlineAfterMinutes: number;
  reportsOnChange: Flag | boolean;
  until: number;
}

const slotOffsets = sql.raw(
  range(SLOTS)
    .map(slot => `(${slot * SLOT})`)
    .join(),
);

// One index look-up a slot, so a sensor that reports every second costs no more than any other.
const lastValueOfSlot = sql.raw(`(
  select value from readings
  where hour = start / ${HOUR} and "sensorKey" = sensor and "recordedAt" between start
    and case when until < start + ${SLOT} then until else start + ${SLOT - 1} end
  order by "recordedAt" desc limit 1
)`);

/** A value stands until the sensor would count as offline; only longer silences are gaps. */
function bridgeSilences(values: Sparkline, sensor: SparklineRequest): Sparkline {
  const reach = sensor.reportsOnChange ? SLOTS : (sensor.offlineAfterMinutes * MINUTE) / SLOT;
  let heardIn = 0;
  return values.map((value, slot) => {
    if (value !== null) heardIn = slot;
    return slot - heardIn <= Math.ceil(reach) ? (values[heardIn] ?? null) : null;
  });
}

/** One sparkline for each request, in the same order. */
export async function selectSparklines(db: Db, requests: SparklineRequest[]): Promise<Sparkline[]> {
  if (requests.length === 0) return [];
  const wanted = bulkRows(
    db,
    { place: 'integer', sensor: 'integer', since: 'bigint', until: 'bigint' },
    requests.map(({ sensorKey, until }, place) => {
      const since = (Math.floor(until / SLOT) - SLOTS + 1) * SLOT;
      return [place, sensorKey, since, until];
    }),
  );
  const values = byDialect(db, {
    sqlite: sql`json_group_array(${lastValueOfSlot} order by start)`,
    postgres: sql`json_agg(${lastValueOfSlot} order by start)::text`,
  });
  const { rows } = await sql<{ line: string }>`
    select (
      select ${values}
      from (select since + column1 as start from (values ${slotOffsets}) as offsets) as slots
    ) as line
    from (${wanted}) as wanted order by place`.execute(db);
  return zip(rows, requests).map(([{ line }, request]) =>
    bridgeSilences(JSON.parse(line) as Sparkline, request),
  );
}
