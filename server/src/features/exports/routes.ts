import { assetQuery } from '@domain/api/assets';
import { dayRangeQuery } from '@domain/api/day-range';
import { idParams } from '@domain/api/fields';
import { workOrderFilterSchema } from '@domain/api/work-orders';
import type { Routes } from '../../platform/routing';
import { sendCsv } from './csv';
import { exportAssets } from './export-assets';
import { exportOrders } from './export-orders';
import { exportReadings } from './export-readings';

export const exportRoutes: Routes = api => {
  api.get('/exports/work-orders.csv', {
    config: { access: 'member' },
    schema: {
      summary: 'Work orders as CSV, newest first',
      querystring: workOrderFilterSchema.omit({ sort: true }),
    },
    handler: async ({ view, query }, reply) =>
      sendCsv(reply, await view(exportOrders, query), 'work-orders.csv'),
  });

  api.get('/exports/assets.csv', {
    config: { access: 'member' },
    schema: {
      summary: 'Assets as CSV, in the columns that an import reads',
      querystring: assetQuery.omit({ cursor: true, limit: true }),
    },
    handler: async ({ view, query }, reply) =>
      sendCsv(reply, await view(exportAssets, query), 'assets.csv'),
  });

  api.get('/sensors/:id/readings.csv', {
    config: { access: 'member' },
    schema: { summary: "A sensor's readings as CSV", params: idParams, querystring: dayRangeQuery },
    handler: async ({ view, params, query }, reply) =>
      sendCsv(reply, await view(exportReadings, params.id, query), 'readings.csv'),
  });
};
