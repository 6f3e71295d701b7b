import { dayRangeQuery } from '@domain/api/day-range';
import { idParams } from '@domain/api/fields';
import { sendPdf } from '../../platform/pdf';
import type { Routes } from '../../platform/routing';
import { compileLog } from './compile-log';
import { printLog } from './print/print-log';

export const sensorLogRoutes: Routes = api => {
  api.get('/sensors/:id/log.pdf', {
    config: { access: 'member' },
    schema: {
      summary: "A sensor's log: chart, excursions, gaps, and each day's lowest and highest",
      params: idParams,
      querystring: dayRangeQuery,
    },
    handler: async ({ view, params, query }, reply) =>
      sendPdf(reply, await printLog(await view(compileLog, params.id, query)), 'sensor-log.pdf'),
  });
};
