import type { AssetDetail, AssetPatch } from '@domain/api/assets';
import { archivedColumn, archiveMove, type ArchiveMove } from '../../platform/archiving';
import { requireOwned } from '../../platform/ownership';
import type { MemberChange } from '../../platform/scope';
import type { Row } from '../../store/db';
import { selectSensorsOfAssets } from '../../store/queries/sensors';
import { updateRow } from '../../store/rows';
import { archiveOrRestoreSensors } from '../sensors/edit-sensor';
import { followMovedAssets } from '../work-orders/follow-moved-assets';
import { checkAsset, foldedAssetColumns } from './asset-fields';
import { readAsset } from './read-assets';

export async function editAsset(
  change: MemberChange,
  id: string,
  { archived, ...fields }: AssetPatch,
): Promise<AssetDetail> {
  const before = await requireOwned(change, 'assets', id);
  const asset = { ...before, ...fields };
  if (Object.keys(fields).length > 0) {
    await checkAsset(change, asset);
    await updateRow(change.db, 'assets', id, { ...fields, ...foldedAssetColumns(asset) });
    if (asset.siteId !== before.siteId) await followMovedAssets(change);
  }

  const move = archiveMove(asset, archived);
  if (move) await archiveOrRestoreAsset(change, asset, move);
  change.announce({ type: 'changed', resource: 'assets' });
  return readAsset(change, id);
}

export async function archiveOrRestoreAsset(
  change: MemberChange,
  asset: Row<'assets'>,
  move: ArchiveMove,
): Promise<void> {
  if (move === 'restored') await checkAsset(change, asset);
  const sensors = await selectSensorsOfAssets(change.db, [asset.id]);
  await updateRow(change.db, 'assets', asset.id, archivedColumn(change, move));
  await archiveOrRestoreSensors(change, sensors, move);
}
