import type { NewRule, Rule } from '@domain/api/rules';
import { createOnce, type Created } from '../../platform/create-once';
import type { Change, MemberChange } from '../../platform/scope';
import { insertRow } from '../../store/rows';
import { checkPolicy, NOBODY_YET } from '../work-orders/choose-assignee';
import { checkChecklist } from '../work-orders/order-checklist';
import { noteRuleChange } from './note-change';
import { readRule } from './read-rules';
import { columnsOf, ruleDefaults, type RuleFields } from './rule-fields';
import { requireScope } from './rule-scope';

export async function insertRule(
  { db, orgId, now }: Change,
  id: string,
  rule: RuleFields,
): Promise<void> {
  await insertRow(db, 'workflowRules', {
    ...columnsOf(rule),
    id,
    orgId,
    rrCursor: NOBODY_YET,
    createdAt: now,
  });
}

export function createRule(change: MemberChange, fields: NewRule): Promise<Created<Rule>> {
  return createOnce(change, 'workflowRules', fields.id, {
    async create(id) {
      const rule = { ...ruleDefaults, ...fields };
      await requireScope(change, rule);
      await checkPolicy(change, rule);
      await checkChecklist(change, rule);
      await insertRule(change, id, rule);
      await noteRuleChange(change, await readRule(change, id), 'created');
    },
    read: id => readRule(change, id),
  });
}
