import type { Page } from '@domain/api/paging';
import type { SensorQuery } from '@domain/api/sensors';
import { foldCase } from '@domain/fold-case';
import type { InferResult } from 'kysely';
import { inUse } from '../archived';
import type { Db } from '../db';
import { isAnyOf } from '../dialects/is-any-of';
import { planOnce } from '../dialects/plan-once';
import { selectPage } from '../paging';
import { containsText } from '../search';
import { isUncovered } from './coverage';

function sensorsWithState(db: Db) {
  return db
    .selectFrom('sensors')
    .innerJoin('assets', 'assets.id', 'sensors.assetId')
    .innerJoin('sites', 'sites.id', 'assets.siteId')
    .leftJoin('sensorStates', 'sensorStates.sensorKey', 'sensors.key')
    .selectAll('sensors')
    .select(['assets.name as assetName', 'sites.name as siteName', 'sites.timeZone'])
    .select(['firstReadingAt', 'lastValue', 'lastReadingAt', 'lastReceivedAt', 'online'])
    .select(['probeFaultValue', 'probeFaultAt']);
}

export type SensorWithState = InferResult<ReturnType<typeof sensorsWithState>>[number];

export function findSensor(
  db: Db,
  orgId: string,
  id: string,
): Promise<SensorWithState | undefined> {
  return sensorsWithState(db)
    .where('sensors.orgId', '=', orgId)
    .where('sensors.id', '=', id)
    .modifyEnd(planOnce)
    .executeTakeFirst();
}

/** The sensors in use and, of an archived asset, those that were archived with it. */
export function selectSensorsOfAssets(db: Db, assetIds: string[]): Promise<SensorWithState[]> {
  return sensorsWithState(db)
    .where(isAnyOf(db, 'sensors.assetId', assetIds))
    .where(eb =>
      eb.or([inUse('sensors'), eb('sensors.archivedAt', '=', eb.ref('assets.archivedAt'))]),
    )
    .orderBy('sensors.foldedName')
    .orderBy('sensors.key')
    .execute();
}

export function selectSensorPage(
  db: Db,
  orgId: string,
  query: SensorQuery,
): Promise<Page<SensorWithState>> {
  const { q, archived, assetId, siteId, uncovered } = query;
  let sensors = sensorsWithState(db)
    .select('assets.foldedName as foldedAssetName')
    .where('assets.orgId', '=', orgId)
    .where(inUse('sensors', !archived));
  if (assetId) sensors = sensors.where(isAnyOf(db, 'sensors.assetId', assetId));
  if (siteId) sensors = sensors.where(isAnyOf(db, 'assets.siteId', siteId));
  if (uncovered) sensors = sensors.where(isUncovered());
  if (q) {
    const columns = ['sensors.foldedName', 'foldedMetric', 'foldedDeviceId', 'searchText'];
    sensors = sensors.where(eb => eb.or(columns.map(column => containsText(column, q))));
  }
  return selectPage(
    sensors,
    {
      keys: [
        { text: 'assets.foldedName', of: sensor => sensor.foldedAssetName },
        { text: 'assets.id', of: sensor => sensor.assetId },
        { integer: 'sensors.key', of: sensor => sensor.key },
      ],
    },
    query,
  );
}

export async function countUncoveredSensors(db: Db, orgId: string): Promise<number> {
  const { count } = await db
    .selectFrom('sensors')
    .select(db.fn.countAll<number>().as('count'))
    .where('orgId', '=', orgId)
    .where(inUse('sensors'))
    .where(isUncovered())
    .executeTakeFirstOrThrow();
  return count;
}

export function findSensorByDevice(
  db: Db,
  orgId: string,
  externalDeviceId: string,
): Promise<SensorWithState | undefined> {
  return sensorsWithState(db)
    .where('sensors.orgId', '=', orgId)
    .where('foldedDeviceId', '=', foldCase(externalDeviceId))
    .where(inUse('sensors'))
    .executeTakeFirst();
}
