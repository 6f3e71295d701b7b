import type { AuditAction } from '@domain/api/audit';
import type { Schedule } from '@domain/api/schedules';
import { changedFields, type FieldChange } from '@domain/field-changes';
import { pick } from 'es-toolkit';
import type { MemberChange } from '../../platform/scope';
import { recordAudit } from '../audit/record-audit';

/** With names in place of ids, which would tell a reader of the log nothing. */
function auditedFields(schedule: Schedule): Record<string, FieldChange['to']> {
  const work = pick(schedule, ['title', 'description', 'priority', 'assignMode', 'enabled']);
  const timing = pick(schedule, ['basis', 'every', 'unit', 'leadDays', 'counted']);
  return {
    ...work,
    ...timing,
    firstDueAt: schedule.firstDueAt && new Date(schedule.firstDueAt).toISOString(),
    sensor: schedule.sensorName,
    asset: schedule.assetName,
    site: schedule.siteName,
    team: schedule.teamName,
    fixedMember: schedule.fixedMemberName,
    checklist: schedule.checklistName,
  };
}

export async function noteScheduleChange(
  change: MemberChange,
  action: AuditAction,
  after: Schedule,
  before = after,
): Promise<void> {
  await recordAudit(change, {
    subject: 'schedule',
    subjectId: after.id,
    subjectName: after.title,
    action,
    changes: changedFields(auditedFields(before), auditedFields(after)),
  });
}
