import type { ReportQuery } from '@domain/api/reports';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Db } from '../db';
import { isAnyOf } from '../dialects/is-any-of';
import { keptSchedule, wasOnTime } from './work-order-history';
import { matching } from './work-order-list';
import type { OrderMatches } from './work-order-matches';

export type OpenedTotals = Record<'opened' | 'reactive' | 'started' | 'timeToStart', number>;
export type CompletedTotals = Record<
  'completed' | 'onTime' | 'late' | 'repaired' | 'timeToRepair',
  number
>;

const count = sql<number>`count(*)`;
const isReactive = sql`source <> 'schedule'`;

const countWhere = (condition: Expression<unknown>) =>
  sql<number>`count(*) filter (where ${condition})`;

const timeFromOpening = (to: string, condition: Expression<unknown>) =>
  sql<number>`coalesce(sum(${sql.ref(to)} - "createdAt") filter (where ${condition}), 0)`;

export function totalOpened(db: Db, matches: OrderMatches): Promise<OpenedTotals> {
  const wasStarted = sql`${isReactive} and "startedAt" is not null`;
  return matching(db, matches)
    .select([
      count.as('opened'),
      countWhere(isReactive).as('reactive'),
      countWhere(wasStarted).as('started'),
      timeFromOpening('startedAt', wasStarted).as('timeToStart'),
    ])
    .executeTakeFirstOrThrow();
}

export function totalCompleted(db: Db, matches: OrderMatches): Promise<CompletedTotals> {
  return matching(db, matches)
    .select([
      count.as('completed'),
      countWhere(wasOnTime).as('onTime'),
      countWhere(sql`not (${wasOnTime})`).as('late'),
      countWhere(isReactive).as('repaired'),
      timeFromOpening('completedAt', isReactive).as('timeToRepair'),
    ])
    .executeTakeFirstOrThrow();
}

/** An occurrence has its order's site and team or, if it was missed, its schedule's. */
export async function totalOccurrences(
  db: Db,
  orgId: string,
  { siteId, teamId }: ReportQuery,
  { since, before }: { since: number; before: number },
): Promise<Record<'opened' | 'kept' | 'missed', number>> {
  const due = db
    .selectFrom('scheduleOccurrences as occurrence')
    .where('occurrence.orgId', '=', orgId)
    .where('occurrence.dueAt', '>=', since)
    .where('occurrence.dueAt', '<', before);
  const isChosen = (column: string, ids?: string[]): Expression<SqlBool> =>
    ids ? isAnyOf(db, column, ids) : sql`true`;

  const withOrders = await due
    .innerJoin('workOrders', 'workOrders.id', 'occurrence.workOrderId')
    .where(isChosen('siteId', siteId))
    .where(isChosen('teamId', teamId))
    .select([count.as('opened'), countWhere(keptSchedule).as('kept')])
    .executeTakeFirstOrThrow();
  const { missed } = await due
    .innerJoin('schedules', 'schedules.id', 'occurrence.scheduleId')
    .leftJoin('sensors', 'sensors.id', 'schedules.sensorId')
    .leftJoin('assets', join =>
      join.on('assets.id', '=', eb => eb.fn.coalesce('schedules.assetId', 'sensors.assetId')),
    )
    .where('occurrence.workOrderId', 'is', null)
    .where(eb => eb.or([isChosen('schedules.siteId', siteId), isChosen('assets.siteId', siteId)]))
    .where(isChosen('schedules.teamId', teamId))
    .select(count.as('missed'))
    .executeTakeFirstOrThrow();
  return { ...withOrders, missed };
}
