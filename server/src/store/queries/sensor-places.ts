import type { InferResult } from 'kysely';
import type { Db } from '../db';
import { isAnyOf } from '../dialects/is-any-of';

function placedSensors(db: Db) {
  return db
    .selectFrom('sensors')
    .innerJoin('assets', 'assets.id', 'sensors.assetId')
    .innerJoin('sites', 'sites.id', 'assets.siteId')
    .leftJoin('sensorStates', 'sensorStates.sensorKey', 'sensors.key')
    .select(['sensors.id', 'sensors.key', 'sensors.name', 'sensors.unit', 'sensors.archivedAt'])
    .select(['sensors.metric', 'lastValue', 'lastReceivedAt', 'probeFaultValue'])
    .select(['sensors.assetId', 'assets.name as assetName', 'assets.teamId as assetTeamId'])
    .select(['assets.siteId', 'sites.name as siteName', 'sites.timeZone']);
}

/** A sensor with what an order or a notification says about it. */
export type PlacedSensor = InferResult<ReturnType<typeof placedSensors>>[number];

export function selectPlacedSensors(
  db: Db,
  which: { ids: string[] } | { keys: number[] },
): Promise<PlacedSensor[]> {
  return placedSensors(db)
    .where(
      'ids' in which
        ? isAnyOf(db, 'sensors.id', which.ids)
        : isAnyOf(db, 'sensors.key', which.keys),
    )
    .execute();
}
