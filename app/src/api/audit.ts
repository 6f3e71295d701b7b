import { auditPageSchema, type AuditQuery } from '@domain/api/audit';
import { defineList } from './defineList';

export const useAuditLog = defineList({
  name: 'auditLog',
  request: (query: AuditQuery) => ({ path: '/audit-entries', query }),
  reply: auditPageSchema,
  shows: ['organization', 'members', 'rules', 'sensors', 'ingestKeys'],
});
