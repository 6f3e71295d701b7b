import type { Page } from '@domain/api/paging';
import type { Rule, RuleQuery } from '@domain/api/rules';
import type { Limit } from '@domain/rules/condition';
import { inUse } from '../archived';
import type { Db } from '../db';
import { isAnyOf } from '../dialects/is-any-of';
import { planOnce } from '../dialects/plan-once';
import type { Flag } from '../flag';
import { lookUp } from '../look-up';
import { selectPage } from '../paging';
import { containsText } from '../search';
import { coversSensor, ruleScopes } from './rule-states';

export type NamedRule = Omit<Rule, 'enabled'> & { enabled: Flag };

function rulesOf(db: Db, orgId: string) {
  return db
    .selectFrom('workflowRules')
    .leftJoin('sensors as sensor', 'sensor.id', 'workflowRules.sensorId')
    .innerJoin('assets', join =>
      join.on('assets.id', '=', eb => eb.fn.coalesce('sensor.assetId', 'workflowRules.assetId')),
    )
    .where('workflowRules.orgId', '=', orgId);
}

/** A rule is out of use for as long as its sensor or asset is. */
function matching(db: Db, orgId: string, { q, archived, assetId }: RuleQuery) {
  let rules = rulesOf(db, orgId).where(eb => {
    const isInUse = eb.and([inUse('workflowRules'), inUse('sensor'), inUse('assets')]);
    return archived ? eb.not(isInUse) : isInUse;
  });
  if (assetId) rules = rules.where(isAnyOf(db, 'assets.id', assetId));
  if (q) {
    const columns = ['assets.searchText', 'sensor.foldedName', 'workflowRules.foldedMetric'];
    rules = rules.where(eb => eb.or(columns.map(column => containsText(column, q))));
  }
  return rules;
}

function named(rules: ReturnType<typeof rulesOf>) {
  return rules
    .selectAll('workflowRules')
    .select(eb => [
      'sensor.name as sensorName',
      'assets.name as assetName',
      'assets.foldedName as foldedAssetName',
      'assets.category as assetCategory',
      'assets.siteId',
      lookUp('sites.name', 'assets.siteId').as('siteName'),
      lookUp('sites.timeZone', 'assets.siteId').as('timeZone'),
      lookUp('teams.name', 'workflowRules.teamId').as('teamName'),
      lookUp('members.displayName', 'workflowRules.fixedMemberId').as('fixedMemberName'),
      lookUp('checklists.name', 'workflowRules.checklistId').as('checklistName'),
      eb
        .selectFrom('sensors')
        .select('sensors.unit')
        .where(coversSensor)
        .where(inUse('sensors'))
        .limit(1)
        .as('unit'),
    ]);
}

export function findRule(db: Db, orgId: string, id: string): Promise<NamedRule | undefined> {
  return named(rulesOf(db, orgId))
    .where('workflowRules.id', '=', id)
    .modifyEnd(planOnce)
    .executeTakeFirst();
}

export function selectRulePage(db: Db, orgId: string, query: RuleQuery): Promise<Page<NamedRule>> {
  return selectPage(
    named(matching(db, orgId, query)),
    {
      keys: [
        { text: 'assets.foldedName', of: rule => rule.foldedAssetName },
        { integer: 'workflowRules.createdAt', of: rule => rule.createdAt },
        { text: 'workflowRules.id', of: rule => rule.id },
      ],
    },
    query,
  );
}

export function countRules(
  db: Db,
  orgId: string,
  query: RuleQuery,
): Promise<{ total: number; enabled: number }> {
  const count = db.fn.countAll<number>();
  return matching(db, orgId, query)
    .select([count.as('total'), count.filterWhere('workflowRules.enabled', '=', 1).as('enabled')])
    .executeTakeFirstOrThrow();
}

/** Those of the sensors that a rule, switched on or off, holds to this very limit. */
export async function selectSensorsWithLimit(
  db: Db,
  sensors: { id: string }[],
  { comparator, threshold }: Limit,
): Promise<Set<string>> {
  const ids = sensors.map(sensor => sensor.id);
  const rules = db
    .selectFrom('workflowRules')
    .select('workflowRules.id')
    .where(inUse('workflowRules'))
    .where(eb => eb.and({ comparator, threshold }));
  const rows = await db
    .selectFrom('sensors')
    .select('id')
    .where(isAnyOf(db, 'id', ids))
    .where(eb => eb.or(ruleScopes.map(scope => eb.exists(rules.where(scope)))))
    .execute();
  return new Set(rows.map(sensor => sensor.id));
}

export async function hasMetricRule(
  db: Db,
  assetId: string,
  foldedMetric: string,
): Promise<boolean> {
  const rule = await db
    .selectFrom('workflowRules')
    .select('id')
    .where('assetId', '=', assetId)
    .where('foldedMetric', '=', foldedMetric)
    .where(inUse('workflowRules'))
    .executeTakeFirst();
  return rule !== undefined;
}
