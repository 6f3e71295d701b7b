import type { Asset, AssetDetail, AssetQuery, Category } from '@domain/api/assets';
import type { Page } from '@domain/api/paging';
import { notFound } from '../../platform/refusal';
import type { View } from '../../platform/scope';
import {
  findAsset,
  selectAssetPage,
  selectAssetPageBySite,
  selectCategoryPage,
} from '../../store/queries/assets';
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

/** Every match, site by site. A batch is fetched only once the one before it has been taken. */
export async function* readAssetBatches(
  { db, orgId }: View,
  filter: AssetQuery,
  limit: number,
): AsyncGenerator<Asset[]> {
  let cursor: string | undefined;
  do {
    const page = await selectAssetPageBySite(db, orgId, { ...filter, cursor, limit });
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
