import type { Asset, AssetQuery } from '@domain/api/assets';
import { assetHeadings } from '@domain/tables/headings';
import { invert, mapValues } from 'es-toolkit';
import type { View } from '../../platform/scope';
import { readAssetBatches } from '../assets/read-assets';
import { ROWS_IN_A_BATCH, type Table } from './csv';

const columns = mapValues(invert(assetHeadings), field => (asset: Asset) => asset[field]);

export function exportAssets(view: View, filter: AssetQuery): Promise<Table<Asset>> {
  return Promise.resolve({ columns, batches: readAssetBatches(view, filter, ROWS_IN_A_BATCH) });
}
