import type { AuditAction, AuditSubject } from '@domain/api/audit';
import type { FieldChange } from '@domain/field-changes';
import { foldCase } from '@domain/fold-case';
import type { MemberChange } from '../../platform/scope';
import { insertRow } from '../../store/rows';

interface AuditedChange {
  subject: AuditSubject;
  subjectId: string;
  subjectName: string;
  action: AuditAction;
  changes?: FieldChange[];
}

export async function recordAudit(
  { db, orgId, caller, now }: MemberChange,
  { changes = [], ...entry }: AuditedChange,
): Promise<void> {
  if (entry.action === 'changed' && changes.length === 0) return;
  await insertRow(db, 'auditEntries', {
    ...entry,
    foldedSubjectName: foldCase(entry.subjectName),
    orgId,
    actorId: caller.id,
    changes: JSON.stringify(changes),
    at: now,
  });
}
