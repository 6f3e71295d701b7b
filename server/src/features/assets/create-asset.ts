import { unknownAssetDetails, type AssetDetail, type NewAsset } from '@domain/api/assets';
import { createOnce, type Created } from '../../platform/create-once';
import type { Change } from '../../platform/scope';
import { insertRow } from '../../store/rows';
import { checkAsset, foldedAssetColumns } from './asset-fields';
import { readAsset } from './read-assets';

export function createAsset(change: Change, fields: NewAsset): Promise<Created<AssetDetail>> {
  return createOnce(change, 'assets', fields.id, {
    async create(id) {
      const asset = {
        ...unknownAssetDetails,
        ...fields,
        id,
        orgId: change.orgId,
        createdAt: change.now,
      };
      await checkAsset(change, asset);
      await insertRow(change.db, 'assets', { ...asset, ...foldedAssetColumns(asset) });
      change.announce({ type: 'changed', resource: 'assets' });
    },
    read: id => readAsset(change, id),
  });
}
