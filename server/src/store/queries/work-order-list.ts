import type { Page } from '@domain/api/paging';
import type { WorkOrderQuery } from '@domain/api/work-orders';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { asColumns, countOf, selectCounts } from '../counts';
import type { Db, Row, Tables } from '../db';
import { firstOfRanges, isInRanges, type Ranges } from '../dialects/first-of-ranges';
import { throughIndex } from '../dialects/through-index';
import { limitToPage, selectPage } from '../paging';
import { allLive, type OrderMatches } from './work-order-matches';
import { orderNames, type NamedOrder } from './work-orders';

interface Position {
  number: number;
  dueOrNever: number;
}

const byNumber = { integer: 'number' as const, of: (order: Position) => order.number };
const byDue = { integer: 'dueOrNever' as const, of: (order: Position) => order.dueOrNever };
const sortings = {
  newest: { keys: [byNumber], direction: 'desc' as const },
  due: { keys: [byDue, byNumber] },
};

function rangesOf({ ranges, statuses }: OrderMatches): Ranges {
  return { ...ranges, status: statuses };
}

export function matching(
  db: Db,
  matches: OrderMatches,
  sort: keyof typeof sortings = 'due',
  isInRange = isInRanges(db, rangesOf(matches)),
): SelectQueryBuilder<Tables & { workOrders: Row<'workOrders'> }, 'workOrders', object> {
  const index = matches.shortcut ?? `${matches.scope}_${sort}`;
  return db
    .selectFrom(throughIndex(db, 'workOrders', `workOrders_${index}`))
    .where(eb => eb.and([isInRange, ...matches.conditions]));
}

/** For a `select` with a limit. The result may exceed it. */
function firstMatches<Item>(
  db: Db,
  matches: OrderMatches,
  select: (isInRange?: RawBuilder<boolean>) => Expression<Item>,
) {
  return matches.shortcut ? sql<Item>`${select()}` : firstOfRanges(db, rangesOf(matches), select);
}

/** Finds the page in an index alone, and reads only its own orders from the table. */
export function selectOrderPage(
  db: Db,
  matches: OrderMatches,
  { sort = 'newest', cursor, limit }: WorkOrderQuery,
): Promise<Page<NamedOrder>> {
  const sorting = sortings[sort];
  const candidates = firstMatches(db, matches, isInRange => {
    const positions = matching(db, matches, sort, isInRange).select(['number', 'dueOrNever']);
    return sql<Position>`${limitToPage(positions, sorting, { cursor, limit })}`;
  });
  const positions = db.selectFrom(candidates.as('candidates')).select(['number', 'dueOrNever']);
  const page = limitToPage(positions, sorting, { limit });
  const orders = db
    .selectFrom('workOrders')
    .selectAll()
    .select(orderNames)
    .where('orgId', '=', matches.orgId)
    .where('number', 'in', db.selectFrom(page.as('page')).select('number'));
  return selectPage(orders, sorting, { limit });
}

export function orderCount(db: Db, matches: OrderMatches, atMost?: number): RawBuilder<number> {
  if (matches.statuses.length === 0) return sql.lit(0);
  if (atMost === undefined) return countOf(matching(db, matches).select('number'));
  const first = firstMatches(db, matches, isInRange =>
    matching(db, matches, 'newest', isInRange).select('number').limit(atMost),
  );
  return countOf(first, atMost);
}

/** Counts the live matches and the overdue ones in one pass, and `others` in the same statement. */
export async function countLiveOrders<Name extends string>(
  db: Db,
  matches: OrderMatches,
  now: number,
  others: Record<Name, RawBuilder<number>>,
): Promise<Record<Name | 'open' | 'overdue', number>> {
  const columns = asColumns({
    open: sql`count(*)`,
    overdue: sql`count(*) filter (where "dueOrNever" < ${now})`,
    ...others,
  });
  const live = allLive(matches);
  const counts = await matching(db, live)
    // A constant spares reading a period's index when no status could match.
    .where(sql.lit(live.statuses.length > 0))
    .select(columns)
    .executeTakeFirstOrThrow();
  return counts as Record<Name | 'open' | 'overdue', number>;
}

export async function countOrders(db: Db, matches: OrderMatches, atMost?: number): Promise<number> {
  return (await selectCounts(db, { count: orderCount(db, matches, atMost) })).count;
}
