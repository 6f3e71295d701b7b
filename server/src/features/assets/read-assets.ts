import type { Asset, AssetDetail, AssetQuery, Category } from '@domain/api/assets';
import type { Page } from '@domain/api/paging';
import { notFound } from '../../platform/refusal';
import type { View } from '../../platform/scope';
import { findAsset, selectAssetPage, selectCategoryPage } from '../../store/queries/assets';
import { selectSensorsOfAssets } from '../../store/queries/sensors';
import { selectWorkloads } from '../../store/queries/workloads';
import { describeSensors } from '../sensors/read-sensors';

export function listAssets({ db, orgId }: View, query: AssetQuery): Promise<Page<Asset>> {
  return selectAssetPage(db, orgId, query);
}

export function listCategories({ db, orgId }: View, query: AssetQuery): Promise<Page<Category>> {
  return selectCategoryPage(db, orgId, query);
}

export async function readAsset(view: View, id: string): Promise<AssetDetail> {
  const asset = await findAsset(view.db, view.orgId, id);
  if (!asset) throw notFound();
  const [sensors, openOrders] = await Promise.all([
    selectSensorsOfAssets(view.db, [id]),
    selectWorkloads(view.db, 'assetId', [id]),
  ]);
  return {
    ...asset,
    openOrderCount: openOrders.get(id) ?? 0,
    sensors: await describeSensors(view, sensors),
  };
}
