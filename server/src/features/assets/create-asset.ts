import type { Asset, NewAsset } from '@domain/api/assets';
import { foldCase } from '@domain/fold-case';
import { createOnce, type Created } from '../../platform/create-once';
import { requireOwned, requireReferenced } from '../../platform/ownership';
import type { Change } from '../../platform/scope';
import { insertRow } from '../../store/rows';

const blanks = {
  category: '',
  location: '',
  tag: '',
  make: '',
  model: '',
  serialNumber: '',
  notes: '',
};

export function createAsset(change: Change, fields: NewAsset): Promise<Created<Asset>> {
  return createOnce(change, 'assets', fields.id, {
    async create(id) {
      const asset = { ...blanks, ...fields };
      await requireReferenced(change, 'sites', asset.siteId, 'siteId');
      if (asset.teamId) await requireReferenced(change, 'teams', asset.teamId, 'teamId');
      await insertRow(change.db, 'assets', {
        ...asset,
        id,
        orgId: change.orgId,
        foldedName: foldCase(asset.name),
        foldedTag: foldCase(asset.tag),
        searchText: foldCase([asset.name, asset.tag, asset.serialNumber].join('\n')),
        createdAt: change.now,
      });
      change.announce({ type: 'changed', resource: 'assets', id });
    },
    read: id => requireOwned(change, 'assets', id),
  });
}
