import { reportQuery, reportSchema } from '@domain/api/reports';
import type { Routes } from '../../platform/routing';
import { compileReport } from './compile-report';

export const reportRoutes: Routes = api => {
  api.get('/reports', {
    config: { access: 'readReports' },
    schema: {
      summary: 'The figures of a period, each with the query that lists its orders',
      querystring: reportQuery,
      response: { 200: reportSchema },
    },
    handler: ({ view, query }) => view(compileReport, query),
  });
};
