import type { AuditAction } from '@domain/api/audit';
import type { Rule } from '@domain/api/rules';
import { changedFields, type FieldChange } from '@domain/field-changes';
import { pick } from 'es-toolkit';
import type { MemberChange } from '../../platform/scope';
import { recordAudit } from '../audit/record-audit';

type RuleName = Pick<Rule, 'id' | 'assetName' | 'sensorName' | 'metric'>;

export async function noteRuleChange(
  change: MemberChange,
  { id, assetName, sensorName, metric }: RuleName,
  action: AuditAction,
  changes?: FieldChange[],
): Promise<void> {
  const subjectName = [assetName, sensorName ?? metric].join(' · ');
  await recordAudit(change, { subject: 'rule', subjectId: id, subjectName, action, changes });
  change.announce({ type: 'changed', resource: 'rules' });
}

/** With names in place of ids, which would tell a reader of the log nothing. */
export function ruleChanges(before: Rule, after: Rule): FieldChange[] {
  const [from = {}, to = {}] = [before, after].map(rule => ({
    asset: rule.assetName,
    sensor: rule.sensorName,
    team: rule.teamName,
    fixedMember: rule.fixedMemberName,
    checklist: rule.checklistName,
    ...pick(rule, ['metric', 'comparator', 'threshold', 'sustainMinutes', 'titleTemplate']),
    ...pick(rule, ['priority', 'assignMode', 'cooldownMinutes', 'escalateAfterMinutes', 'enabled']),
  }));
  return changedFields(from, to);
}
