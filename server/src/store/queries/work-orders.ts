import type { WorkOrder } from '@domain/api/work-orders';
import { liveStatuses } from '@domain/vocabulary';
import { type Insertable, type RawBuilder, sql } from 'kysely';
import type { Db, Row, Tables } from '../db';
import { isAnyOf } from '../dialects/is-any-of';
import { planOnce } from '../dialects/plan-once';
import { lookUp } from '../look-up';
import { insertRows } from '../rows';

/** Spelt out, because a partial index can't serve a query that passes these as parameters. */
export const isLiveOrder = sql<boolean>`"workOrders".status in (${sql.join(
  liveStatuses.map(status => sql.lit(status)),
)})`;

type Name = 'assetName' | 'siteName' | 'teamName' | 'assigneeName' | 'timeZone';

export type NamedOrder = Row<'workOrders'> & Pick<WorkOrder, Name>;

export type NewOrder = Omit<Insertable<Tables['workOrders']>, 'orgId' | 'number'>;

// Subqueries, unlike joins, can also be returned by an update.
export const orderNames = [
  lookUp('assets.name', 'workOrders.assetId').as('assetName'),
  lookUp('sites.name', 'workOrders.siteId').as('siteName'),
  lookUp('teams.name', 'workOrders.teamId').as('teamName'),
  lookUp('members.displayName', 'workOrders.assigneeId').as('assigneeName'),
  sql<string>`coalesce(${lookUp('sites.timeZone', 'workOrders.siteId')},
    ${lookUp('organizations.timeZone', 'workOrders.orgId')})`.as('timeZone'),
] as const;

/** 0 before the first order. */
export function lastOrderNumber(orgId: string): RawBuilder<number> {
  return sql`(select coalesce(max(number), 0) from "workOrders" where "orgId" = ${orgId})`;
}

function namedOrders(db: Db) {
  return db.selectFrom('workOrders').selectAll().select(orderNames);
}

export function getNamedOrder(db: Db, id: string): Promise<NamedOrder> {
  return namedOrders(db).where('id', '=', id).modifyEnd(planOnce).executeTakeFirstOrThrow();
}

/** Oldest first. */
export function selectNamedOrders(db: Db, ids: string[]): Promise<NamedOrder[]> {
  return namedOrders(db)
    .where(isAnyOf(db, 'id', ids))
    .orderBy('number')
    .execute();
}

/** The order as one member stands to it. */
export function findOrderFor(
  db: Db,
  member: Pick<Row<'members'>, 'id' | 'orgId'>,
  id: string,
): Promise<
  (NamedOrder & { createdByName: string | null; sharedTeamId: string | null }) | undefined
> {
  return namedOrders(db)
    .select(eb => [
      lookUp('members.displayName', 'workOrders.createdBy').as('createdByName'),
      eb
        .selectFrom('teamMembers')
        .select('teamMembers.teamId')
        .whereRef('teamMembers.teamId', '=', 'workOrders.teamId')
        .where('memberId', '=', member.id)
        .as('sharedTeamId'),
    ])
    .where('id', '=', id)
    .where('orgId', '=', member.orgId)
    .modifyEnd(planOnce)
    .executeTakeFirst();
}

/** Gives the orders their organisation's next numbers, and returns them in that order. */
export async function insertOrders(
  db: Db,
  orgId: string,
  orders: NewOrder[],
): Promise<NamedOrder[]> {
  const { last } = await db
    .selectNoFrom(lastOrderNumber(orgId).as('last'))
    .executeTakeFirstOrThrow();
  const rows = orders.map((order, place) => ({ ...order, orgId, number: last + 1 + place }));
  await insertRows(db, 'workOrders', rows);
  return selectNamedOrders(
    db,
    orders.map(({ id }) => id),
  );
}

export function unassignLiveOrders(
  db: Db,
  assigneeId: string,
  teamId: string | undefined,
): Promise<NamedOrder[]> {
  return db
    .updateTable('workOrders')
    .set(eb => ({ assigneeId: null, version: eb('version', '+', 1) }))
    .where(eb => eb.and({ assigneeId, teamId }))
    .where(isLiveOrder)
    .returningAll()
    .returning(orderNames)
    .execute();
}

export function selectOrdersToEscalate(db: Db, orgId: string, now: number): Promise<NamedOrder[]> {
  return namedOrders(db).where('orgId', '=', orgId).where('escalateAt', '<=', now).execute();
}

/** Live orders whose asset is now at another site, with that site. */
export function selectOrdersLeftBehind(
  db: Db,
  orgId: string,
): Promise<(NamedOrder & { newSiteId: string; newSiteName: string })[]> {
  const live = namedOrders(db).where('orgId', '=', orgId).where(isLiveOrder);
  return db
    .selectFrom(live.as('live'))
    .innerJoin('assets', 'assets.id', 'live.assetId')
    .innerJoin('sites', 'sites.id', 'assets.siteId')
    .selectAll('live')
    .select(['sites.id as newSiteId', 'sites.name as newSiteName'])
    .whereRef('live.siteId', '!=', 'assets.siteId')
    .execute();
}
