import { alertPageSchema, alertQuerySchema, alertSchema } from '@domain/api/alerts';
import { idParams } from '@domain/api/fields';
import type { Routes } from '../../platform/routing';
import { acknowledgeAlert } from './acknowledge-alert';
import { getAlert, listAlerts } from './list-alerts';

export const alertRoutes: Routes = api => {
  api.get('/alerts', {
    config: { access: 'member' },
    schema: {
      summary: 'List alerts, the latest to fire first',
      querystring: alertQuerySchema,
      response: { 200: alertPageSchema },
    },
    handler: ({ view, query }) => view(listAlerts, query),
  });

  api.get('/alerts/:id', {
    config: { access: 'member' },
    schema: { summary: 'Read an alert', params: idParams, response: { 200: alertSchema } },
    handler: ({ view, params }) => view(getAlert, params.id),
  });

  api.post('/alerts/:id/acknowledge', {
    config: { access: 'member' },
    schema: { summary: 'Acknowledge an alert', params: idParams, response: { 200: alertSchema } },
    handler: ({ change, params }) => change(acknowledgeAlert, params.id),
  });
};
