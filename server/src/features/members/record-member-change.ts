import type { AuditAction } from '@domain/api/audit';
import type { FieldChange } from '@domain/field-changes';
import type { MemberChange } from '../../platform/scope';
import type { Row } from '../../store/db';
import { recordAudit } from '../audit/record-audit';

/** Writes the audit log and tells open apps, whose team cards show members too. */
export async function recordMemberChange(
  change: MemberChange,
  { id, displayName }: Pick<Row<'members'>, 'id' | 'displayName'>,
  action: AuditAction,
  changes?: FieldChange[],
): Promise<void> {
  await recordAudit(change, {
    subject: 'member',
    subjectId: id,
    subjectName: displayName,
    action,
    changes,
  });
  change.announce({ type: 'changed', resource: 'members' });
  change.announce({ type: 'changed', resource: 'teams' });
}
