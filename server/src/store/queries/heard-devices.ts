import type { HeardDeviceQuery } from '@domain/api/heard-devices';
import type { Page } from '@domain/api/paging';
import { sql } from 'kysely';
import { insertBulk } from '../bulk';
import type { Db, Row } from '../db';
import { isAnyOf } from '../dialects/is-any-of';
import type { Flag } from '../flag';
import { selectPage } from '../paging';
import { containsText } from '../search';

export const MOST_HEARD_DEVICES = 1000;

export type HeardRow = Row<'heardDevices'>;
export type ListedHeardRow = HeardRow & { keyName: string; wasArchived: Flag };

function heardIn(db: Db, orgId: string) {
  return db.selectFrom('heardDevices').where('heardDevices.orgId', '=', orgId);
}

function deviceIdsOfSensors(db: Db, orgId: string, archivedAt: 'is' | 'is not') {
  return db
    .selectFrom('sensors')
    .select('sensors.foldedDeviceId')
    .where('sensors.orgId', '=', orgId)
    .where('archivedAt', archivedAt, null);
}

export function selectHeardDevices(
  db: Db,
  orgId: string,
  foldedIds: string[],
): Promise<HeardRow[]> {
  return heardIn(db, orgId)
    .selectAll()
    .where(isAnyOf(db, 'foldedDeviceId', foldedIds))
    .execute();
}

/** Those that no sensor has taken yet, the latest to turn up first. */
export async function selectHeardPage(
  db: Db,
  orgId: string,
  { q, heardSince, ...paging }: HeardDeviceQuery & { heardSince: number },
): Promise<Page<ListedHeardRow> & { total: number }> {
  let heard = heardIn(db, orgId)
    .where('lastHeardAt', '>=', heardSince)
    .where('foldedDeviceId', 'not in', deviceIdsOfSensors(db, orgId, 'is'));
  if (q) heard = heard.where(containsText('foldedDeviceId', q));

  const archived = deviceIdsOfSensors(db, orgId, 'is not');
  const rows = heard
    .innerJoin('ingestKeys', 'ingestKeys.id', 'keyId')
    .selectAll('heardDevices')
    .select('ingestKeys.name as keyName')
    .select(sql<Flag>`cast("foldedDeviceId" in ${archived} as integer)`.as('wasArchived'));
  const [page, count] = await Promise.all([
    selectPage(
      rows,
      {
        direction: 'desc',
        keys: [
          { integer: 'firstHeardAt', of: row => row.firstHeardAt },
          { text: 'foldedDeviceId', of: row => row.foldedDeviceId },
        ],
      },
      paging,
    ),
    heard.select(db.fn.countAll<number>().as('total')).executeTakeFirstOrThrow(),
  ]);
  return { ...page, ...count };
}

/** Beyond the limit, those that turned up earliest make room. */
export async function saveHeardRows(db: Db, orgId: string, rows: HeardRow[]): Promise<void> {
  await insertBulk(db, {
    table: 'heardDevices',
    columns: {
      orgId: 'text',
      foldedDeviceId: 'text',
      externalDeviceId: 'text',
      keyId: 'text',
      lastValue: 'float8',
      lastReadingAt: 'bigint',
      fault: 'text',
      unit: 'text',
      intervalSeconds: 'float8',
      recentTimes: 'text',
      firstHeardAt: 'bigint',
      lastHeardAt: 'bigint',
    },
    rows,
    replacing: ['orgId', 'foldedDeviceId'],
  });
  const kept = heardIn(db, orgId)
    .select('foldedDeviceId')
    .orderBy('firstHeardAt', 'desc')
    .orderBy('foldedDeviceId')
    .limit(MOST_HEARD_DEVICES);
  await db
    .deleteFrom('heardDevices')
    .where('orgId', '=', orgId)
    .where('foldedDeviceId', 'not in', kept)
    .execute();
}
