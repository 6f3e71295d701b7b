import type { AssetGlance, AssetsBySite, AssetsBySiteQuery } from '@domain/api/assets';
import type { Page } from '@domain/api/paging';
import { groupBy } from 'es-toolkit';
import type { View } from '../../platform/scope';
import {
  countAssetsBySite,
  countSensorsOfAssets,
  selectAssetPageBySite,
} from '../../store/queries/assets';
import { selectSensorsOfAssets } from '../../store/queries/sensors';
import { selectSparklines } from '../../store/queries/sparklines';
import { selectWorkloads } from '../../store/queries/workloads';
import { describeSensors } from '../sensors/read-sensors';

export async function listAssetsBySite(
  view: View,
  query: AssetsBySiteQuery,
): Promise<AssetsBySite> {
  const [page, summary] = await Promise.all([
    readPage(view, query),
    query.cursor ? undefined : summarise(view, query),
  ]);
  return { ...page, summary };
}

async function readPage(view: View, query: AssetsBySiteQuery): Promise<Page<AssetGlance>> {
  const { db, orgId } = view;
  const { items, nextCursor } = await selectAssetPageBySite(db, orgId, query);
  const assetIds = items.map(asset => asset.id);
  const rows = await selectSensorsOfAssets(db, assetIds);
  const [sensors, sparklines, openOrders] = await Promise.all([
    describeSensors(view, rows),
    selectSparklines(
      db,
      rows.map(row => ({ ...row, sensorKey: row.key, until: row.lastReadingAt ?? view.now })),
    ),
    selectWorkloads(db, 'assetId', assetIds),
  ]);
  const sensorsByAsset = groupBy(
    sensors.map((sensor, index) => ({ ...sensor, sparkline: sparklines[index] ?? [] })),
    sensor => sensor.assetId,
  );
  return {
    nextCursor,
    items: items.map(asset => ({
      ...asset,
      openOrderCount: openOrders.get(asset.id) ?? 0,
      sensors: sensorsByAsset[asset.id] ?? [],
    })),
  };
}

async function summarise(
  { db, orgId }: View,
  query: AssetsBySiteQuery,
): Promise<AssetsBySite['summary']> {
  const [sites, counts] = await Promise.all([
    countAssetsBySite(db, orgId, query),
    countSensorsOfAssets(db, orgId, query),
  ]);
  const { q, siteId, teamId, category, archived = false } = query;
  const showsEmptySites = ![q, siteId, teamId, category].some(Boolean);
  return {
    ...counts,
    sites: sites.filter(
      site => site.assetCount > 0 || (showsEmptySites && archived === (site.archivedAt !== null)),
    ),
  };
}
