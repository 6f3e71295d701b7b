import type { ArchivableQuery } from '@domain/api/archiving';
import type { Page } from '@domain/api/paging';
import type { Site } from '@domain/api/sites';
import { notFound } from '../../platform/refusal';
import type { View } from '../../platform/scope';
import { findSite, selectSitePage } from '../../store/queries/sites';

export function listSites({ db, orgId }: View, query: ArchivableQuery): Promise<Page<Site>> {
  return selectSitePage(db, orgId, query);
}

export async function readSite({ db, orgId }: View, id: string): Promise<Site> {
  const site = await findSite(db, orgId, id);
  if (!site) throw notFound();
  return site;
}
