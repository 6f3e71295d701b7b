import type { Rule, RulePatch } from '@domain/api/rules';
import { archivedColumn, archiveMove } from '../../platform/archiving';
import { requireOwned } from '../../platform/ownership';
import type { MemberChange } from '../../platform/scope';
import { updateRow } from '../../store/rows';
import { restartRule } from '../alerts/restart-runs';
import { checkPolicy, policyFields } from '../work-orders/choose-assignee';
import { checkChecklist } from '../work-orders/order-checklist';
import { noteRuleChange, ruleChanges } from './note-change';
import { readRule } from './read-rules';
import { columnsOf, fieldsOf, isSameCondition, patched } from './rule-fields';
import { requireScope } from './rule-scope';

export async function editRule(
  change: MemberChange,
  id: string,
  { archived, ...patch }: RulePatch,
): Promise<Rule> {
  const row = await requireOwned(change, 'workflowRules', id);
  const rule = patched(fieldsOf(row), patch);
  const move = archiveMove(row, archived);
  const isNewCondition = !isSameCondition(row, rule);
  const isNewAssignment = policyFields.some(field => rule[field] !== row[field]);

  // Only what changes is checked, so a rule whose member has left can still be switched off.
  if (isNewCondition || move === 'restored') await requireScope(change, rule);
  if (isNewAssignment || move === 'restored') await checkPolicy(change, rule);
  await checkChecklist(change, rule, row);

  const before = await readRule(change, id);
  await updateRow(change.db, 'workflowRules', id, {
    ...columnsOf(rule),
    ...(move && archivedColumn(change, move)),
  });
  if (isNewCondition || !rule.enabled || move === 'archived') await restartRule(change, id);

  const after = await readRule(change, id);
  await noteRuleChange(change, after, move ?? 'changed', ruleChanges(before, after));
  return after;
}
