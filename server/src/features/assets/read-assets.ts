import {
  ASSET_DIRECTORY_BYTES,
  type Asset,
  type AssetDetail,
  type AssetDirectory,
  type AssetQuery,
  type Category,
} from '@domain/api/assets';
import type { Page } from '@domain/api/paging';
import { takeWhile } from 'es-toolkit';
import { notFound } from '../../platform/refusal';
import type { MemberView, View } from '../../platform/scope';
import {
  countAssets,
  findAsset,
  selectAssetEntries,
  selectAssetPage,
  selectAssetPageBySite,
  selectCategoryPage,
} from '../../store/queries/assets';
import { selectSensorsOfAssets } from '../../store/queries/sensors';
import { selectWorkloads } from '../../store/queries/workloads';
import { describeSensors } from '../sensors/read-sensors';

const SHORTEST_ENTRY_BYTES = 95;

export function listAssets({ db, orgId }: View, query: AssetQuery): Promise<Page<Asset>> {
  return selectAssetPage(db, orgId, query);
}

export function listCategories({ db, orgId }: View, query: AssetQuery): Promise<Page<Category>> {
  return selectCategoryPage(db, orgId, query);
}

export async function readAssetDirectory({
  db,
  orgId,
  caller,
}: MemberView): Promise<AssetDirectory> {
  const [entries, { total }] = await Promise.all([
    selectAssetEntries(db, caller, Math.ceil(ASSET_DIRECTORY_BYTES / SHORTEST_ENTRY_BYTES)),
    countAssets(db, orgId),
  ]);
  let bytes = 0;
  const items = takeWhile(entries, entry => {
    bytes += Buffer.byteLength(`${JSON.stringify(entry)},`);
    return bytes <= ASSET_DIRECTORY_BYTES;
  });
  return { items, total };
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
