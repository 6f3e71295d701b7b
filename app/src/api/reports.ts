import { type ReportQuery, reportSchema } from '@domain/api/reports';
import { defineQuery } from './defineQuery';

export const useReport = defineQuery({
  name: 'report',
  request: (query: ReportQuery) => ({ path: '/reports', query }),
  reply: reportSchema,
  // Too costly to follow every order's change, so its screen fetches it on coming into view.
  shows: ['organization', 'sites'],
});
