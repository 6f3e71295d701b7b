import type { WorkOrder } from '@domain/api/work-orders';
import { liveStatuses } from '@domain/vocabulary';
import { type AliasedExpression, type ExpressionBuilder, type Insertable, sql } from 'kysely';
import type { Db, Row, Tables } from '../db';
import { isAnyOf } from '../dialects/is-any-of';
import { insertRows } from '../rows';

/** Spelt out, because a partial index can't serve a query that passes these as parameters. */
export const isLiveOrder = sql<boolean>`"workOrders".status in (${sql.join(
  liveStatuses.map(status => sql.lit(status)),
)})`;

type Name = 'assetName' | 'siteName' | 'teamName' | 'assigneeName' | 'timeZone';
type NameColumn = { [Alias in Name]: AliasedExpression<WorkOrder[Alias], Alias> }[Name];

export type NamedOrder = Row<'workOrders'> & Pick<WorkOrder, Name>;

export type NewOrder = Omit<Insertable<Tables['workOrders']>, 'orgId' | 'number'>;

// Subqueries, unlike joins, can also be returned by an update.
export function orderNames(eb: ExpressionBuilder<Tables, 'workOrders'>): readonly NameColumn[] {
  const asset = eb.selectFrom('assets').whereRef('assets.id', '=', 'workOrders.assetId');
  const site = eb.selectFrom('sites').whereRef('sites.id', '=', 'workOrders.siteId');
  const team = eb.selectFrom('teams').whereRef('teams.id', '=', 'workOrders.teamId');
  const assignee = eb.selectFrom('members').whereRef('members.id', '=', 'workOrders.assigneeId');
  const organization = eb
    .selectFrom('organizations')
    .whereRef('organizations.id', '=', 'workOrders.orgId');
  return [
    asset.select('assets.name').$asScalar().as('assetName'),
    site.select('sites.name').$asScalar().as('siteName'),
    team.select('teams.name').$asScalar().as('teamName'),
    assignee.select('members.displayName').$asScalar().as('assigneeName'),
    eb.fn
      .coalesce(site.select('sites.timeZone'), organization.select('organizations.timeZone'))
      .$castTo<string>()
      .as('timeZone'),
  ] as const;
}

function namedOrders(db: Db) {
  return db.selectFrom('workOrders').selectAll().select(orderNames);
}

export function getNamedOrder(db: Db, id: string): Promise<NamedOrder> {
  return namedOrders(db).where('id', '=', id).executeTakeFirstOrThrow();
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
      eb
        .selectFrom('members')
        .select('displayName')
        .whereRef('members.id', '=', 'workOrders.createdBy')
        .as('createdByName'),
      eb
        .selectFrom('teamMembers')
        .select('teamMembers.teamId')
        .whereRef('teamMembers.teamId', '=', 'workOrders.teamId')
        .where('memberId', '=', member.id)
        .as('sharedTeamId'),
    ])
    .where('id', '=', id)
    .where('orgId', '=', member.orgId)
    .executeTakeFirst();
}

/** Gives the orders their organisation's next numbers, and returns them in that order. */
export async function insertOrders(
  db: Db,
  orgId: string,
  orders: NewOrder[],
): Promise<NamedOrder[]> {
  const { next } = await db
    .selectFrom('workOrders')
    .select(sql<number>`coalesce(max(number), 0) + 1`.as('next'))
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow();
  const rows = orders.map((order, place) => ({ ...order, orgId, number: next + place }));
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
