import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import { inUse } from '../archived';
import type { Tables } from '../db';
import { coversSensor } from './rule-states';

const eb = expressionBuilder<Tables, 'workflowRules' | 'sensors' | 'sensorStates'>();

function watchingRules() {
  return eb
    .selectFrom('workflowRules')
    .select('workflowRules.id')
    .where(coversSensor)
    .where(inUse('workflowRules'))
    .where('workflowRules.enabled', '=', 1);
}

/** For a query on `sensors`. */
export function isUncovered(): Expression<SqlBool> {
  return eb.not(eb.exists(watchingRules()));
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
