import { chunk, pick } from 'es-toolkit';
import { sql, type InferResult } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import { insertBulk, updateBulk } from '../bulk';
import type { Db, Row } from '../db';
import { byDialect } from '../dialects/by-dialect';
import { selectPage } from '../paging';
import { byName } from './assets';

export type SavedAsset = Omit<Row<'assets'>, 'archivedAt'>;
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

function placedAssets(db: Db, orgId: string) {
  return db
    .selectFrom('assets')
    .innerJoin('sites', 'sites.id', 'assets.siteId')
    .leftJoin('teams', 'teams.id', 'assets.teamId')
    .select(['assets.id', 'assets.siteId', 'assets.teamId', 'assets.name', 'category', 'location'])
    .select(['tag', 'serialNumber', 'make', 'model', 'notes'])
    .select(['assets.createdAt', 'assets.archivedAt'])
    .select(['sites.name as siteName', 'teams.name as teamName'])
    .where('assets.orgId', '=', orgId);
}

export type PlacedAsset = InferResult<ReturnType<typeof placedAssets>>[number];

/** Archived assets too. They come in pages, so that no thread has to copy them all at once. */
export async function selectPlacedAssets(db: Db, orgId: string): Promise<PlacedAsset[]> {
  const query = placedAssets(db, orgId).select('assets.foldedName');
  const assets: PlacedAsset[] = [];
  let cursor: string | undefined;
  do {
    const page = await selectPage(
      query,
      { keys: [...byName] },
      { cursor, limit: ROWS_IN_A_STATEMENT },
    );
    assets.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return assets;
}

function texts<Name extends string>(...names: Name[]) {
  return Object.fromEntries(names.map(name => [name, 'text'])) as Record<Name, 'text'>;
}

const assetColumns = {
  ...texts('id', 'orgId', 'siteId', 'teamId', 'name', 'category', 'location', 'tag'),
  ...texts('serialNumber', 'make', 'model', 'notes'),
  ...texts('foldedName', 'foldedCategory', 'foldedTag', 'searchText'),
  createdAt: 'bigint',
} as const;

async function inStatements<Item>(all: Item[], write: (rows: Item[]) => Promise<void>) {
  for (const rows of chunk(all, ROWS_IN_A_STATEMENT)) {
    await write(rows);
    // A statement may be queued without any wait, and other requests need their turn.
    await setImmediate();
  }
}

export async function insertAssets(db: Db, assets: SavedAsset[]): Promise<void> {
  await inStatements(assets, rows =>
    insertBulk(db, { table: 'assets', columns: assetColumns, rows }),
  );
  if (assets.length <= ROWS_IN_A_STATEMENT) return;
  // Until PostgreSQL knows how many there now are, it sorts them all for each page of them.
  await byDialect(db, {
    sqlite: undefined,
    postgres: sql`analyze (skip_locked) assets ("orgId", "siteId")`,
  })?.execute(db);
}

/** Leaves the other columns out, because SQLite rewrites the indexes of every one that is named. */
export function updateAssets(
  db: Db,
  assets: SavedAsset[],
  changed: (keyof SavedAsset)[],
): Promise<void> {
  const columns = pick(assetColumns, ['id', ...changed]);
  return inStatements(assets, rows => updateBulk(db, { table: 'assets', columns, rows }));
}

/** Adds those that are new, and rewrites the others. */
export function saveSensors(db: Db, sensors: SavedSensor[]): Promise<void> {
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
  return inStatements(sensors, rows =>
    insertBulk(db, { table: 'sensors', columns, rows, replacing: ['id'] }),
  );
}
