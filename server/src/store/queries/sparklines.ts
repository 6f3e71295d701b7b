import type { Sparkline } from '@domain/api/alerts';
import { HOUR, MINUTE } from '@domain/durations';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import type { Db } from '../db';
import { bulkRows } from '../dialects/bulk-rows';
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

// One index look-up a slot, so a sensor that reports every second costs no more than any other.
const lastValueOfEachSlot = sql.raw(
  range(SLOTS)
    .map(slot => {
      const start = `(since + ${slot * SLOT})`;
      const end = slot === SLOTS - 1 ? 'until' : `${start} + ${SLOT - 1}`;
      return `(
        select value from readings
        where hour = ${start} / ${HOUR} and "sensorKey" = wanted.sensor
          and "recordedAt" between ${start} and ${end}
        order by "recordedAt" desc limit 1
      ) as "${slot}"`;
    })
    .join(),
);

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
  const { rows } = await sql<Record<number, number | null>>`
    select ${lastValueOfEachSlot} from (${wanted}) as wanted order by place`.execute(db);
  return requests.map((request, place) =>
    bridgeSilences(Object.values(rows[place] ?? {}), request),
  );
}
