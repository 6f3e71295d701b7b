import { DEFAULT_ESCALATION_MINUTES, type NewRule, type Rule } from '@domain/api/rules';
import { foldCase } from '@domain/fold-case';
import { createOnce, type Created } from '../../platform/create-once';
import { requireOwned, requireReferenced } from '../../platform/ownership';
import type { Change } from '../../platform/scope';
import { toFlag } from '../../store/flag';
import { insertRow } from '../../store/rows';

export function createRule(change: Change, rule: NewRule): Promise<Created<Rule>> {
  return createOnce(change, 'workflowRules', rule.id, {
    async create(id) {
      const { sensorId, assetId, fixedMemberId } = rule;
      if (sensorId) await requireReferenced(change, 'sensors', sensorId, 'sensorId');
      if (assetId) await requireReferenced(change, 'assets', assetId, 'assetId');
      if (fixedMemberId) await requireReferenced(change, 'members', fixedMemberId, 'fixedMemberId');
      await requireReferenced(change, 'teams', rule.teamId, 'teamId');
      await insertRow(change.db, 'workflowRules', {
        escalateAfterMinutes: DEFAULT_ESCALATION_MINUTES,
        ...rule,
        id,
        orgId: change.orgId,
        foldedMetric: rule.metric ? foldCase(rule.metric) : null,
        enabled: toFlag(rule.enabled ?? true),
        rrCursor: -1,
        createdAt: change.now,
      });
      change.announce({ type: 'changed', resource: 'rules', id });
    },
    async read(id) {
      const row = await requireOwned(change, 'workflowRules', id);
      return { ...row, enabled: row.enabled === 1 };
    },
  });
}
