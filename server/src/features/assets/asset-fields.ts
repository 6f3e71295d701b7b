import { foldCase } from '@domain/fold-case';
import { requireInUse, requireWorkingTeam } from '../../platform/archiving';
import { invalid } from '../../platform/refusal';
import type { View } from '../../platform/scope';
import type { Row } from '../../store/db';
import { findAssetByTag } from '../../store/queries/assets';

type FoldedColumns = Pick<
  Row<'assets'>,
  'foldedName' | 'foldedCategory' | 'foldedTag' | 'searchText'
>;
type AssetFields = Omit<Row<'assets'>, keyof FoldedColumns | 'orgId' | 'archivedAt' | 'createdAt'>;

export function foldedAssetColumns(asset: AssetFields): FoldedColumns {
  const { name, category, location, tag, serialNumber } = asset;
  return {
    foldedName: foldCase(name),
    foldedCategory: foldCase(category),
    foldedTag: foldCase(tag),
    searchText: foldCase([name, tag, serialNumber, category, location].join('\n')),
  };
}

export async function checkAsset(
  view: View,
  { id, siteId, teamId, tag }: AssetFields,
): Promise<void> {
  await requireInUse(view, 'sites', siteId, 'siteId');
  if (teamId) await requireWorkingTeam(view, teamId);
  const holder = tag ? await findAssetByTag(view.db, siteId, tag) : undefined;
  if (holder && holder.id !== id) {
    throw invalid({ tag: `${holder.name} at the same site already has the tag ${holder.tag}` });
  }
}
