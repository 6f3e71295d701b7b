import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import { insertBulk } from '../bulk';
import type { Db, Row } from '../db';

export type PlacedAsset = Row<'assets'> & { siteName: string; teamName: string | null };
export type SavedSensor = Omit<Row<'sensors'>, 'key' | 'archivedAt'>;

const ROWS_IN_A_STATEMENT = 2000;

/** Archived rows too. */
export async function selectAll<Table extends 'sites' | 'teams' | 'workflowRules'>(
  db: Db,
  table: Table,
  orgId: string,
): Promise<Row<Table>[]> {
  const all = sql<
    Row<Table>
  >`select * from ${sql.table(table)} where "orgId" = ${orgId} order by id`;
  return (await all.execute(db)).rows;
}

/** Archived assets too. */
export function selectPlacedAssets(db: Db, orgId: string): Promise<PlacedAsset[]> {
  return db
    .selectFrom('assets')
    .innerJoin('sites', 'sites.id', 'assets.siteId')
    .leftJoin('teams', 'teams.id', 'assets.teamId')
    .selectAll('assets')
    .select(['sites.name as siteName', 'teams.name as teamName'])
    .where('assets.orgId', '=', orgId)
    .orderBy('assets.foldedName')
    .orderBy('assets.id')
    .execute();
}

function texts<Name extends string>(...names: Name[]) {
  return Object.fromEntries(names.map(name => [name, 'text'])) as Record<Name, 'text'>;
}

/** Adds those that are new, and rewrites the others. */
export async function saveAssets(db: Db, assets: Row<'assets'>[]): Promise<void> {
  const columns = {
    ...texts('id', 'orgId', 'siteId', 'teamId', 'name', 'category', 'location', 'tag'),
    ...texts('serialNumber', 'make', 'model', 'notes'),
    ...texts('foldedName', 'foldedCategory', 'foldedTag', 'searchText'),
    createdAt: 'bigint',
  } as const;
  for (const rows of chunk(assets, ROWS_IN_A_STATEMENT)) {
    await insertBulk(db, { table: 'assets', columns, rows, replacing: ['id'] });
    // A statement may be queued without any wait, and other requests need their turn.
    await setImmediate();
  }
}

export async function saveSensors(db: Db, sensors: SavedSensor[]): Promise<void> {
  const columns = {
    ...texts('id', 'orgId', 'assetId', 'name', 'metric', 'unit', 'externalDeviceId'),
    ...texts('foldedName', 'foldedMetric', 'foldedDeviceId'),
    offlineAfterMinutes: 'integer',
    reportsOnChange: 'smallint',
    readByHand: 'smallint',
    validMin: 'float8',
    validMax: 'float8',
    createdAt: 'bigint',
  } as const;
  for (const rows of chunk(sensors, ROWS_IN_A_STATEMENT)) {
    await insertBulk(db, { table: 'sensors', columns, rows, replacing: ['id'] });
  }
}
