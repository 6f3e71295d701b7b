import { z } from 'zod';
import { assetQuery } from './assets';
import { id, queryNumber } from './fields';

export const MAX_LABELS = 5000;

/** Sizes are in millimetres. On each stock the rows touch, and the grid is centred on the sheet. */
export const labelStocks = {
  a4_21: { paper: 'A4', columns: 3, rows: 7, width: 63.5, height: 38.1, gap: 2.54 },
  a4_8: { paper: 'A4', columns: 2, rows: 4, width: 99.1, height: 67.7, gap: 2.5 },
  letter_30: { paper: 'LETTER', columns: 3, rows: 10, width: 66.675, height: 25.4, gap: 3.175 },
  letter_10: { paper: 'LETTER', columns: 2, rows: 5, width: 101.6, height: 50.8, gap: 4.7625 },
};
export type LabelStock = keyof typeof labelStocks;

export const labelStockNames = Object.keys(labelStocks) as [LabelStock, ...LabelStock[]];

export function labelsPerSheet(stock: LabelStock): number {
  return labelStocks[stock].columns * labelStocks[stock].rows;
}

export const labelQuery = assetQuery
  .pick({ q: true, siteId: true, teamId: true, category: true })
  .extend({
    /** One asset, in place of the filters. */
    assetId: id.optional(),
    stock: z.enum(labelStockNames).optional(),
    /** The first free label of a sheet that is partly used, counted along its rows from 1. */
    startAt: queryNumber(z.int().min(1)).optional(),
  });
export type LabelQuery = z.output<typeof labelQuery>;
