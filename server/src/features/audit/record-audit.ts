import type { AuditAction, AuditSubject } from '@domain/api/audit';
import type { FieldChange } from '@domain/field-changes';
import { foldCase } from '@domain/fold-case';
import type { MemberChange } from '../../platform/scope';
import { insertRows } from '../../store/rows';

export interface AuditedChange {
  subject: AuditSubject;
  subjectId: string;
  subjectName: string;
  action: AuditAction;
  changes?: FieldChange[];
}

export function recordAudits(
  { db, orgId, caller, now }: MemberChange,
  entries: AuditedChange[],
): Promise<void> {
  const rows = entries
    .filter(({ action, changes = [] }) => action !== 'changed' || changes.length > 0)
    .map(({ changes = [], ...entry }) => ({
      ...entry,
      foldedSubjectName: foldCase(entry.subjectName),
      orgId,
      actorId: caller.id,
      changes: JSON.stringify(changes),
      at: now,
    }));
  return insertRows(db, 'auditEntries', rows);
}

export function recordAudit(change: MemberChange, entry: AuditedChange): Promise<void> {
  return recordAudits(change, [entry]);
}
