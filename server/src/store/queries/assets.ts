import type {
  Asset,
  AssetEntry,
  AssetQuery,
  AssetsBySiteQuery,
  Category,
} from '@domain/api/assets';
import type { Page } from '@domain/api/paging';
import { foldCase } from '@domain/fold-case';
import { inUse } from '../archived';
import { countOf, selectCounts } from '../counts';
import type { Db, Row } from '../db';
import { isAnyOf } from '../dialects/is-any-of';
import { isOfOrganization } from '../dialects/is-of-organization';
import { planOnce } from '../dialects/plan-once';
import { selectPage } from '../paging';
import { containsText } from '../search';
import { isPastThreshold } from './coverage';

function assetsOf(db: Db, orgId: string) {
  return db.selectFrom('assets').where(isOfOrganization(db, 'assets', orgId));
}

function matching(db: Db, orgId: string, { q, archived, siteId, teamId, category }: AssetQuery) {
  let assets = assetsOf(db, orgId).where(inUse('assets', !archived));
  if (q) assets = assets.where(containsText('assets.searchText', q));
  if (siteId) assets = assets.where(isAnyOf(db, 'assets.siteId', siteId));
  if (teamId) assets = assets.where(isAnyOf(db, 'assets.teamId', teamId));
  if (category) assets = assets.where('assets.foldedCategory', '=', foldCase(category));
  return assets;
}

function described(assets: ReturnType<typeof assetsOf>) {
  return assets
    .innerJoin('sites', 'sites.id', 'assets.siteId')
    .leftJoin('teams', 'teams.id', 'assets.teamId')
    .selectAll('assets')
    .select(['sites.name as siteName', 'sites.timeZone', 'teams.name as teamName']);
}

export function findAsset(db: Db, orgId: string, id: string): Promise<Asset | undefined> {
  return described(assetsOf(db, orgId))
    .where('assets.id', '=', id)
    .modifyEnd(planOnce)
    .executeTakeFirst();
}

export const byName = [
  { text: 'assets.foldedName', of: (asset: { foldedName: string }) => asset.foldedName },
  { text: 'assets.id', of: (asset: { id: string }) => asset.id },
] as const;

export function selectAssetPage(db: Db, orgId: string, query: AssetQuery): Promise<Page<Asset>> {
  return selectPage(described(matching(db, orgId, query)), { keys: [...byName] }, query);
}

/** Those of the member's teams first, then by name. */
export function selectAssetEntries(
  db: Db,
  { id, orgId }: Row<'members'>,
  limit: number,
): Promise<AssetEntry[]> {
  const ownTeams = db.selectFrom('teamMembers').select('teamId').where('memberId', '=', id);
  return matching(db, orgId, {})
    .innerJoin('sites', 'sites.id', 'assets.siteId')
    .select(['assets.id', 'assets.name', 'sites.name as siteName', 'location', 'tag'])
    .orderBy(eb => eb.case().when('assets.teamId', 'in', ownTeams).then(0).else(1).end())
    .orderBy('assets.foldedName')
    .orderBy('assets.id')
    .limit(limit)
    .execute();
}

export function countAssets(db: Db, orgId: string): Promise<{ total: number }> {
  return selectCounts(db, { total: countOf(matching(db, orgId, {}).select('id')) });
}

export function selectAssetPageBySite(
  db: Db,
  orgId: string,
  query: AssetsBySiteQuery,
): Promise<Page<Asset>> {
  return selectPage(
    described(matching(db, orgId, query))
      .select('sites.foldedName as foldedSiteName')
      // Naming the organisation again lets the database walk its sites in order and stop early.
      .where('sites.orgId', '=', orgId)
      .where(eb => eb.not(isAnyOf(db, 'sites.id', query.exceptSiteId ?? []))),
    {
      keys: [
        { text: 'sites.foldedName', of: asset => asset.foldedSiteName },
        { text: 'sites.id', of: asset => asset.siteId },
        ...byName,
      ],
    },
    query,
  );
}

/** Every site in the order of `selectAssetPageBySite`, with how many of its assets match. */
export function countAssetsBySite(
  db: Db,
  orgId: string,
  query: AssetQuery,
): Promise<{ id: string; name: string; archivedAt: number | null; assetCount: number }[]> {
  const counts = matching(db, orgId, query)
    .select(eb => ['assets.siteId', eb.fn.countAll<number>().as('count')])
    .groupBy('assets.siteId');
  return db
    .selectFrom('sites')
    .leftJoin(counts.as('counts'), 'counts.siteId', 'sites.id')
    .select(['id', 'name', 'archivedAt'])
    .select(eb => eb.fn.coalesce('counts.count', eb.lit(0)).as('assetCount'))
    .where('orgId', '=', orgId)
    .orderBy('foldedName')
    .orderBy('id')
    .execute();
}

export function countSensorsOfAssets(
  db: Db,
  orgId: string,
  query: AssetQuery,
): Promise<{ sensors: number; pastThreshold: number; offline: number }> {
  const count = db.fn.countAll<number>();
  return matching(db, orgId, query)
    .innerJoin('sensors', 'sensors.assetId', 'assets.id')
    .leftJoin('sensorStates', 'sensorStates.sensorKey', 'sensors.key')
    .where('sensors.orgId', '=', orgId)
    .where(inUse('sensors'))
    .select([
      count.as('sensors'),
      count.filterWhere('online', '=', 1).filterWhere(isPastThreshold()).as('pastThreshold'),
      count
        .filterWhere('online', '=', 0)
        .filterWhere('lastReceivedAt', 'is not', null)
        .as('offline'),
    ])
    .executeTakeFirstOrThrow();
}

export function selectCategoryPage(
  db: Db,
  orgId: string,
  query: AssetQuery,
): Promise<Page<Category>> {
  return selectPage(
    matching(db, orgId, { archived: query.archived })
      .select(eb => [
        'foldedCategory',
        eb.fn.min('category').as('name'),
        eb.fn.countAll<number>().as('assetCount'),
      ])
      .where('foldedCategory', '!=', '')
      .where(containsText('foldedCategory', query.q ?? ''))
      .groupBy('foldedCategory'),
    { keys: [{ text: 'foldedCategory', of: category => category.foldedCategory }] },
    query,
  );
}

export function selectAssetsOfSite(db: Db, siteId: string): Promise<Row<'assets'>[]> {
  return db.selectFrom('assets').selectAll().where('siteId', '=', siteId).execute();
}

export function findAssetByTag(
  db: Db,
  siteId: string,
  tag: string,
): Promise<Row<'assets'> | undefined> {
  return db
    .selectFrom('assets')
    .selectAll()
    .where('siteId', '=', siteId)
    .where('foldedTag', '=', foldCase(tag))
    .where(inUse('assets'))
    .executeTakeFirst();
}
