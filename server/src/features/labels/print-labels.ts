import type { Asset } from '@domain/api/assets';
import { type LabelQuery, labelsPerSheet, labelStocks, MAX_LABELS } from '@domain/api/labels';
import { sumBy } from 'es-toolkit';
import { setImmediate } from 'node:timers/promises';
import { requireReferenced } from '../../platform/ownership';
import { type Pdf, startPdf } from '../../platform/pdf';
import { invalid, unacceptable } from '../../platform/refusal';
import type { View } from '../../platform/scope';
import { countAssetsBySite } from '../../store/queries/assets';
import { directLink } from '../app-links/app-link';
import { readAsset, readAssetBatches } from '../assets/read-assets';
import { drawLabel } from './draw-label';

const POINTS_PER_MM = 72 / 25.4;

async function* assetsToLabel(
  view: View,
  { assetId, ...filter }: LabelQuery,
): AsyncGenerator<Asset> {
  const { db, orgId } = view;
  if (assetId) {
    await requireReferenced(view, 'assets', assetId, 'assetId');
    yield await readAsset(view, assetId);
    return;
  }

  const count = sumBy(await countAssetsBySite(db, orgId, filter), site => site.assetCount);
  if (count === 0) throw unacceptable('siteId', 'no_assets', 'There are no assets to label.');
  if (count > MAX_LABELS) {
    const message = `One file holds at most ${MAX_LABELS} labels. Print one site or search at a time.`;
    throw unacceptable('siteId', 'too_many_labels', message);
  }
  for await (const assets of readAssetBatches(view, filter, 200)) yield* assets;
}

export async function printLabels(view: View, query: LabelQuery): Promise<Pdf> {
  const { stock = 'a4_21', startAt = 1 } = query;
  const perSheet = labelsPerSheet(stock);
  if (startAt > perSheet) throw invalid({ startAt: `This sheet has ${perSheet} labels` });

  const { paper, columns, rows, ...millimetres } = labelStocks[stock];
  const width = millimetres.width * POINTS_PER_MM;
  const height = millimetres.height * POINTS_PER_MM;
  const pitch = width + millimetres.gap * POINTS_PER_MM;
  const pdf = await startPdf('Asset labels', { size: paper, margin: 0 });
  const left = (pdf.page.width - width - pitch * (columns - 1)) / 2;
  const top = (pdf.page.height - height * rows) / 2;

  let position = startAt - 1;
  for await (const asset of assetsToLabel(view, query)) {
    if (position === perSheet) {
      pdf.addPage();
      position = 0;
    }
    const x = left + (position % columns) * pitch;
    const y = top + Math.floor(position / columns) * height;
    drawLabel(pdf, asset, directLink(view, `assets/${asset.id}`), { x, y, width, height });
    position += 1;
    await setImmediate();
  }
  return pdf;
}
