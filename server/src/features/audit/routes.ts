import { auditPageSchema, auditQuery } from '@domain/api/audit';
import type { Routes } from '../../platform/routing';
import { listAudit } from './list-audit';

export const auditRoutes: Routes = api => {
  api.get('/audit-entries', {
    config: { access: 'readAuditLog' },
    schema: {
      summary: 'Changes to the organisation, members, rules, sensors and keys, newest first',
      querystring: auditQuery,
      response: { 200: auditPageSchema },
    },
    handler: ({ view, query }) => view(listAudit, query),
  });
};
