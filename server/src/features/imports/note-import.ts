import type { AuditSubject } from '@domain/api/audit';
import { changedFields } from '@domain/field-changes';
import { pickBy } from 'es-toolkit';
import type { MemberChange } from '../../platform/scope';
import { recordAudit } from '../audit/record-audit';

export function noteImport(
  change: MemberChange,
  subject: AuditSubject,
  { id, name }: { id: string; name: string },
  facts: Record<string, string | number>,
): Promise<void> {
  return recordAudit(change, {
    subject,
    subjectId: id,
    subjectName: name,
    action: 'imported',
    changes: changedFields({}, pickBy(facts, Boolean)),
  });
}
