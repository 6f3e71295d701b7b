export const auditSubjects = ['organization', 'member', 'rule', 'sensor', 'ingest_key'] as const;
export type AuditSubject = (typeof auditSubjects)[number];

export const auditActions = [
  'created',
  'changed',
  'archived',
  'restored',
  'revoked',
  'invited',
  'joined',
  'deactivated',
  'reactivated',
] as const;
export type AuditAction = (typeof auditActions)[number];
