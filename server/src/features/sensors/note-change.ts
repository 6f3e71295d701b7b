import type { AuditAction } from '@domain/api/audit';
import type { FieldChange } from '@domain/field-changes';
import type { MemberChange } from '../../platform/scope';
import { recordAudit } from '../audit/record-audit';

export async function noteSensorChange(
  change: MemberChange,
  { id, name }: { id: string; name: string },
  action: AuditAction,
  changes?: FieldChange[],
): Promise<void> {
  await recordAudit(change, {
    subject: 'sensor',
    subjectId: id,
    subjectName: name,
    action,
    changes,
  });
  change.announce({ type: 'changed', resource: 'sensors' });
}
