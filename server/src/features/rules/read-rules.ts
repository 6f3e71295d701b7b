import type { Rule, RulePage, RuleQuery } from '@domain/api/rules';
import { notFound } from '../../platform/refusal';
import type { View } from '../../platform/scope';
import { countRules, findRule, selectRulePage, type NamedRule } from '../../store/queries/rules';
import { countUncoveredSensors } from '../../store/queries/sensors';

const describeRule = (rule: NamedRule): Rule => ({ ...rule, enabled: rule.enabled === 1 });

export async function readRule({ db, orgId }: View, id: string): Promise<Rule> {
  const rule = await findRule(db, orgId, id);
  if (!rule) throw notFound();
  return describeRule(rule);
}

export async function listRules(view: View, query: RuleQuery): Promise<RulePage> {
  const [page, summary] = await Promise.all([
    selectRulePage(view.db, view.orgId, query),
    query.cursor ? undefined : summarise(view, query),
  ]);
  return { ...page, items: page.items.map(describeRule), summary };
}

async function summarise({ db, orgId }: View, query: RuleQuery): Promise<RulePage['summary']> {
  const [counts, uncoveredSensors] = await Promise.all([
    countRules(db, orgId, query),
    countUncoveredSensors(db, orgId),
  ]);
  return { ...counts, uncoveredSensors };
}
