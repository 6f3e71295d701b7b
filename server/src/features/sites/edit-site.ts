import type { Site, SitePatch } from '@domain/api/sites';
import { foldCase } from '@domain/fold-case';
import { archivedColumn, archiveMove } from '../../platform/archiving';
import { requireOwned } from '../../platform/ownership';
import type { MemberChange } from '../../platform/scope';
import { selectAssetsOfSite } from '../../store/queries/assets';
import { updateRow } from '../../store/rows';
import { archiveOrRestoreAsset } from '../assets/edit-asset';
import { readSite } from './read-sites';

export async function editSite(change: MemberChange, id: string, patch: SitePatch): Promise<Site> {
  const { db } = change;
  const site = await requireOwned(change, 'sites', id);
  const { name, timeZone } = { ...site, ...patch };
  await updateRow(db, 'sites', id, { name, foldedName: foldCase(name), timeZone });

  const move = archiveMove(site, patch.archived);
  if (move) {
    await updateRow(db, 'sites', id, archivedColumn(change, move));
    for (const asset of await selectAssetsOfSite(db, id)) {
      // An asset that was archived before its site stays so when the site is restored.
      if (asset.archivedAt === site.archivedAt) await archiveOrRestoreAsset(change, asset, move);
    }
  }
  change.announce({ type: 'changed', resource: 'sites' });
  change.announce({ type: 'changed', resource: 'assets' });
  return readSite(change, id);
}
