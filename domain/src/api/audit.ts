import { z } from 'zod';
import { fieldChangeSchema } from '../field-changes';
import { commaList, growingEnum, id, instant, text } from './fields';
import { pageOf, pageQuery } from './paging';

export const auditSubjects = [
  'organization',
  'member',
  'rule',
  'schedule',
  'sensor',
  'ingest_key',
] as const;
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
  'imported',
  'read',
] as const;
export type AuditAction = (typeof auditActions)[number];

export const auditQuery = pageQuery.extend({
  /** Part of the name of what was changed, or of who changed it. */
  q: text(0, 254).optional(),
  subject: commaList(z.enum(auditSubjects)).optional(),
  action: commaList(z.enum(auditActions)).optional(),
});
export type AuditQuery = z.output<typeof auditQuery>;

const auditEntrySchema = z.object({
  id: z.int(),
  at: instant,
  actorId: id,
  actorName: z.string(),
  action: growingEnum(auditActions),
  subject: growingEnum(auditSubjects),
  subjectId: id,
  /** As it was at the time. */
  subjectName: z.string(),
  changes: z.array(fieldChangeSchema),
});
export type AuditEntry = z.output<typeof auditEntrySchema>;

export const auditPageSchema = pageOf(auditEntrySchema);
