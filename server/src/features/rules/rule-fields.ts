import {
  DEFAULT_ESCALATION_MINUTES,
  newRuleSchema,
  type NewRule,
  type RuleCondition,
} from '@domain/api/rules';
import { foldCase } from '@domain/fold-case';
import { isEqual, pick } from 'es-toolkit';
import type { Row } from '../../store/db';
import { toFlag } from '../../store/flag';

/** All that an Admin sets on a rule. */
export type RuleFields = Required<Omit<NewRule, 'id'>>;

const fieldNames = newRuleSchema.omit({ id: true }).keyof().options;
const noScope = { sensorId: null, assetId: null, metric: null };

export const ruleDefaults = {
  ...noScope,
  fixedMemberId: null,
  checklistId: null,
  escalateAfterMinutes: DEFAULT_ESCALATION_MINUTES,
  enabled: true,
};

export function fieldsOf(rule: Row<'workflowRules'>): RuleFields {
  return { ...pick(rule, fieldNames), enabled: rule.enabled === 1 };
}

export function columnsOf(
  rule: RuleFields,
): Pick<Row<'workflowRules'>, keyof RuleFields | 'foldedMetric'> {
  return {
    ...rule,
    foldedMetric: rule.metric && foldCase(rule.metric),
    fixedMemberId: rule.assignMode === 'fixed' ? rule.fixedMemberId : null,
    enabled: toFlag(rule.enabled),
  };
}

/** Naming one kind of scope drops the other. */
export function patched(rule: RuleFields, patch: Partial<RuleFields>): RuleFields {
  const isOtherKind = rule.sensorId ? patch.assetId : patch.sensorId;
  return { ...rule, ...(isOtherKind && noScope), ...patch };
}

export function isSameCondition(a: RuleCondition, b: RuleCondition): boolean {
  const [first, second] = [a, b].map(rule => ({
    ...pick(rule, ['sensorId', 'assetId', 'comparator', 'threshold', 'sustainMinutes']),
    metric: foldCase(rule.metric ?? ''),
  }));
  return isEqual(first, second);
}
