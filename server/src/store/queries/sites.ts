import type { ArchivableQuery } from '@domain/api/archiving';
import type { Page } from '@domain/api/paging';
import type { Site } from '@domain/api/sites';
import { inUse } from '../archived';
import type { Db } from '../db';
import { selectPage } from '../paging';
import { containsText } from '../search';

function sitesOf(db: Db, orgId: string) {
  return db
    .selectFrom('sites')
    .selectAll()
    .select(eb =>
      eb
        .selectFrom('assets')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('assets.siteId', '=', 'sites.id')
        .where(inUse('assets'))
        .$asScalar()
        .$notNull()
        .as('assetCount'),
    )
    .where('orgId', '=', orgId);
}

export function findSite(db: Db, orgId: string, id: string): Promise<Site | undefined> {
  return sitesOf(db, orgId).where('id', '=', id).executeTakeFirst();
}

export function selectSitePage(db: Db, orgId: string, query: ArchivableQuery): Promise<Page<Site>> {
  const sites = sitesOf(db, orgId).where(inUse('sites', !query.archived));
  return selectPage(
    query.q ? sites.where(containsText('foldedName', query.q)) : sites,
    {
      keys: [
        { text: 'foldedName', of: site => site.foldedName },
        { text: 'id', of: site => site.id },
      ],
    },
    query,
  );
}
