import { MINUTE } from '@domain/durations';
import { difference, keyBy } from 'es-toolkit';
import { pino } from 'pino';
import { sqliteFileIn } from '../../server/src/platform/settings';
import type { Db } from '../../server/src/store/db';
import { verifyFile } from '../../server/src/store/sqlite-files';
import { openStore, type DatabaseLocation } from '../../server/src/store/store';
import type { Installation } from '../rig/installation';
import type { Acknowledged } from './traffic';

type Inspection = (db: Db, acknowledged: Acknowledged) => Promise<string[]>;

const missingReadings: Inspection = async (db, { gateways }) => {
  const faults = [];
  for (const { deviceIds, since, until } of gateways) {
    const { count } = await db
      .selectFrom('readings')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where(
        'sensorKey',
        'in',
        db.selectFrom('sensors').select('key').where('externalDeviceId', 'in', deviceIds),
      )
      .where('recordedAt', '<', until)
      .executeTakeFirstOrThrow();
    const expected = (deviceIds.length * (until - since)) / MINUTE;
    if (count !== expected)
      faults.push(`${deviceIds.join()} have ${count} of ${expected} readings`);
  }
  return faults;
};

const halfWrittenBatches: Inspection = async db => {
  const states = await db.selectFrom('sensorStates').selectAll().execute();
  const newest = await db
    .selectFrom('readings')
    .select(({ fn }) => ['sensorKey', fn.max('recordedAt').as('recordedAt')])
    .groupBy('sensorKey')
    .execute();
  const stateOf = keyBy(states, state => state.sensorKey);
  return newest
    .filter(({ sensorKey, recordedAt }) => stateOf[sensorKey]?.lastReadingAt !== recordedAt)
    .map(({ sensorKey }) => `sensor ${sensorKey} does not show its newest reading`);
};

const missingEvents: Inspection = async (db, { eventIds }) => {
  const events = await db.selectFrom('workOrderEvents').select('id').execute();
  const storedIds = events.map(({ id }) => id);
  return difference(eventIds, storedIds).map(id => `event ${id} is missing`);
};

/** Replays the timelines: numbers count up by one, and a sensor never has two live orders. */
const wrongOrders: Inspection = async db => {
  const events = await db
    .selectFrom('workOrderEvents')
    .innerJoin('workOrders', 'workOrders.id', 'workOrderId')
    .select(['type', 'sensorId', 'number'])
    .orderBy('sequence')
    .execute();
  const faults = [];
  const withLiveOrder = new Set<string | null>();
  let created = 0;
  for (const { type, sensorId, number } of events) {
    if (type === 'status') withLiveOrder.delete(sensorId);
    if (type !== 'created') continue;
    if (number !== ++created) faults.push(`order ${number} should be number ${created}`);
    if (withLiveOrder.has(sensorId)) faults.push(`order ${number} is a duplicate`);
    withLiveOrder.add(sensorId);
  }
  return faults;
};

export function databaseOf({ dataDir }: Installation, url?: string): DatabaseLocation {
  return url ? { kind: 'postgres', url } : { kind: 'sqlite', file: sqliteFileIn(dataDir) };
}

/** Reads the database itself, and lists where it breaks a promise made to the traffic. */
export async function findDamage(
  database: DatabaseLocation,
  acknowledged: Acknowledged,
): Promise<string[]> {
  if (database.kind === 'sqlite') await verifyFile(database.file);
  const store = await openStore(database, pino({ level: 'error' }));
  const inspections = [missingReadings, halfWrittenBatches, missingEvents, wrongOrders];
  const faults = Promise.all(inspections.map(inspect => inspect(store.read, acknowledged)));
  return (await faults.finally(() => store.close())).flat();
}
