import type { Asset, AssetQuery } from '@domain/api/assets';
import { assetHeadings } from '@domain/tables/headings';
import { invert, mapValues } from 'es-toolkit';
import type { View } from '../../platform/scope';
import { selectAssetPageBySite } from '../../store/queries/assets';
import { ROWS_IN_A_BATCH, type Table } from './csv';

const columns = mapValues(invert(assetHeadings), field => (asset: Asset) => asset[field]);

async function* readAssets({ db, orgId }: View, filter: AssetQuery): AsyncGenerator<Asset[]> {
  let cursor: string | undefined;
  do {
    const query = { ...filter, cursor, limit: ROWS_IN_A_BATCH };
    const page = await selectAssetPageBySite(db, orgId, query);
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export function exportAssets(view: View, filter: AssetQuery): Promise<Table<Asset>> {
  return Promise.resolve({ columns, batches: readAssets(view, filter) });
}
