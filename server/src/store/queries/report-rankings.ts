import type { Report } from '@domain/api/reports';
import { sql, type NotNull } from 'kysely';
import type { Db } from '../db';
import { isAnyOf } from '../dialects/is-any-of';
import { coversSensor } from './rule-states';
import { matching } from './work-order-list';
import type { OrderMatches } from './work-order-matches';

export interface Tally {
  id: string;
  count: number;
}

const count = sql<number>`count(*)`.as('count');

/** `span` runs from the opening of an asset's first order to that of its last. */
export function countByAsset(db: Db, matches: OrderMatches): Promise<(Tally & { span: number })[]> {
  return matching(db, matches)
    .select(['assetId as id', count, sql<number>`max("createdAt") - min("createdAt")`.as('span')])
    .where('assetId', 'is not', null)
    .groupBy('assetId')
    .$narrowType<{ id: NotNull }>()
    .execute();
}

export function countByRule(db: Db, matches: OrderMatches): Promise<Tally[]> {
  return matching(db, matches)
    .select(['ruleId as id', count])
    .where('ruleId', 'is not', null)
    .groupBy('ruleId')
    .$narrowType<{ id: NotNull }>()
    .execute();
}

export function countByAssignee(
  db: Db,
  matches: OrderMatches,
): Promise<(Tally & { timeWorked: number })[]> {
  return matching(db, matches)
    .select(eb => ['assigneeOrNone as id', count, eb.fn.sum<number>('timeWorked').as('timeWorked')])
    .groupBy('assigneeOrNone')
    .execute();
}

export function nameMembers(db: Db, ids: string[]): Promise<{ id: string; name: string }[]> {
  return db
    .selectFrom('members')
    .select(['id', 'displayName as name'])
    .where(isAnyOf(db, 'id', ids))
    .execute();
}

export function nameAssets(
  db: Db,
  ids: string[],
): Promise<{ id: string; name: string; siteName: string }[]> {
  return db
    .selectFrom('assets')
    .innerJoin('sites', 'sites.id', 'assets.siteId')
    .select(['assets.id', 'assets.name', 'sites.name as siteName'])
    .where(isAnyOf(db, 'assets.id', ids))
    .execute();
}

export function nameRules(
  db: Db,
  ids: string[],
): Promise<Omit<Report['rules'][number], 'count' | 'query'>[]> {
  return db
    .selectFrom('workflowRules')
    .leftJoin('sensors', 'sensors.id', 'workflowRules.sensorId')
    .innerJoin('assets', join =>
      join.on('assets.id', '=', eb => eb.fn.coalesce('workflowRules.assetId', 'sensors.assetId')),
    )
    .select(['workflowRules.id', 'comparator', 'threshold', 'assets.name as assetName'])
    .select([
      sql<string>`coalesce(sensors.name, "workflowRules".metric)`.as('subject'),
      sql<string>`(select coalesce(min(unit), '') from sensors where ${coversSensor})`.as('unit'),
    ])
    .where(isAnyOf(db, 'workflowRules.id', ids))
    .execute();
}
