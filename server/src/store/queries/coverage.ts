import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import { inUse } from '../archived';
import type { Tables } from '../db';
import { coversSensor, ruleScopes } from './rule-states';

const eb = expressionBuilder<Tables, 'workflowRules' | 'sensors' | 'sensorStates'>();

function watchingRules(scope = coversSensor) {
  return eb
    .selectFrom('workflowRules')
    .select('workflowRules.id')
    .where(scope)
    .where(inUse('workflowRules'))
    .where('workflowRules.enabled', '=', 1);
}

/** For a query on `sensors`. Scope by scope, PostgreSQL can test all of them in one pass. */
export function isUncovered(): Expression<SqlBool> {
  return eb.and(ruleScopes.map(scope => eb.not(eb.exists(watchingRules(scope)))));
}

const operators = [
  ['gt', '>'],
  ['gte', '>='],
  ['lt', '<'],
  ['lte', '<='],
] as const;

/** For a query on `sensors` and `sensorStates`. */
export function isPastThreshold(): Expression<SqlBool> {
  const breaches = operators.map(([comparator, operator]) =>
    eb('comparator', '=', comparator).and('lastValue', operator, eb.ref('threshold')),
  );
  return eb.exists(watchingRules().where(eb.or(breaches)));
}
