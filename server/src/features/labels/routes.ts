import { labelQuery } from '@domain/api/labels';
import { sendPdf } from '../../platform/pdf';
import type { Routes } from '../../platform/routing';
import { printLabels } from './print-labels';

export const labelRoutes: Routes = api => {
  api.get('/labels.pdf', {
    config: { access: 'printLabels' },
    schema: { summary: 'Sheets of QR labels for assets', querystring: labelQuery },
    handler: async ({ view, query }, reply) =>
      sendPdf(reply, await view(printLabels, query), 'labels.pdf'),
  });
};
