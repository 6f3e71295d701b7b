import { MINUTE } from '@domain/durations';
import { sql } from 'kysely';
import { insertBulk } from '../bulk';
import type { Db, Row } from '../db';
import { isAnyOf } from '../dialects/is-any-of';

export type SensorState = Row<'sensorStates'>;

/** A sensor as ingest needs it. */
export type ReportingSensor = SensorState &
  Pick<Row<'sensors'>, 'id' | 'externalDeviceId' | 'foldedDeviceId' | 'validMin' | 'validMax'>;

/** A sensor that a timer has work for. */
export interface DueSensor {
  orgId: string;
  sensorKey: number;
}

function reportingSensors(db: Db) {
  return db
    .selectFrom('sensors')
    .leftJoin('sensorStates', 'sensorKey', 'key')
    .select([
      'id',
      'key as sensorKey',
      'externalDeviceId',
      'foldedDeviceId',
      'validMin',
      'validMax',
    ])
    .select(['firstReadingAt', 'lastValue', 'lastReadingAt', 'lastReceivedAt'])
    .select(sql<number>`coalesce("lastCount", 0)`.as('lastCount'))
    .select(sql<number>`coalesce("lostByResets", 0)`.as('lostByResets'))
    .select(['probeFaultValue', 'probeFaultAt', sql<0 | 1>`coalesce(online, 0)`.as('online')]);
}

export function selectSensorsOfDevices(
  db: Db,
  orgId: string,
  foldedDeviceIds: string[],
): Promise<ReportingSensor[]> {
  return reportingSensors(db)
    .where('orgId', '=', orgId)
    .where('archivedAt', 'is', null)
    .where(isAnyOf(db, 'foldedDeviceId', foldedDeviceIds))
    .execute();
}

export function getSensorState(db: Db, sensorKey: number): Promise<SensorState> {
  return reportingSensors(db).where('key', '=', sensorKey).executeTakeFirstOrThrow();
}

export function saveSensorStates(db: Db, rows: SensorState[]): Promise<void> {
  return insertBulk(db, {
    table: 'sensorStates',
    columns: {
      sensorKey: 'integer',
      firstReadingAt: 'bigint',
      lastValue: 'float8',
      lastCount: 'float8',
      lostByResets: 'float8',
      lastReadingAt: 'bigint',
      lastReceivedAt: 'bigint',
      online: 'smallint',
      probeFaultValue: 'float8',
      probeFaultAt: 'bigint',
    },
    rows,
    replacing: ['sensorKey'],
  });
}

export async function updateSensorStates(
  db: Db,
  sensorKeys: number[],
  columns: Partial<SensorState>,
): Promise<void> {
  await db
    .updateTable('sensorStates')
    .set(columns)
    .where(isAnyOf(db, 'sensorKey', sensorKeys))
    .execute();
}

/** Online sensors that have used up their limit, counted from `listeningSince` at the earliest. */
export function selectSilentSensors(
  db: Db,
  { now, listeningSince }: { now: number; listeningSince: number },
  among?: number[],
): Promise<DueSensor[]> {
  const limit = sql<number>`cast("offlineAfterMinutes" as bigint) * ${sql.lit(MINUTE)}`;
  const silent = db
    .selectFrom('sensorStates')
    .innerJoin('sensors', 'key', 'sensorKey')
    .select(['orgId', 'sensorKey'])
    .where('online', '=', 1)
    .where('readByHand', '=', 0)
    .where('archivedAt', 'is', null)
    .where(limit, '<=', now - listeningSince)
    .where(sql<number>`"lastReceivedAt" + ${limit}`, '<=', now);
  return (among ? silent.where(isAnyOf(db, 'sensorKey', among)) : silent).execute();
}
