import type { NewSite, Site } from '@domain/api/sites';
import { foldCase } from '@domain/fold-case';
import { type Created, createOnce } from '../../platform/create-once';
import type { Change } from '../../platform/scope';
import { getOrganization } from '../../store/queries/organizations';
import { insertRow } from '../../store/rows';
import { readSite } from './read-sites';

export function createSite(change: Change, site: NewSite): Promise<Created<Site>> {
  const { db, orgId, now } = change;
  return createOnce(change, 'sites', site.id, {
    async create(id) {
      await insertRow(db, 'sites', {
        id,
        orgId,
        name: site.name,
        foldedName: foldCase(site.name),
        timeZone: site.timeZone ?? (await getOrganization(db, orgId)).timeZone,
        createdAt: now,
      });
      change.announce({ type: 'changed', resource: 'sites' });
    },
    read: id => readSite(change, id),
  });
}
