import type { Page } from '@domain/api/paging';
import type { WorkOrderQuery } from '@domain/api/work-orders';
import { keyBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db';
import { firstOfRanges, isInRanges, type Ranges } from '../dialects/first-of-ranges';
import { isAnyOf } from '../dialects/is-any-of';
import { limitToPage, selectPage } from '../paging';
import { isAlsoAnyOf, type OrderMatches } from './work-order-matches';
import { selectOrdersByNumber, type NamedOrder } from './work-orders';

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

function matchingWithin(db: Db, matches: OrderMatches, isInRange: RawBuilder<boolean>) {
  return db.selectFrom('workOrders').where(eb => eb.and([isInRange, ...matches.conditions]));
}

function allMatching(db: Db, matches: OrderMatches) {
  const ranges = rangesOf(matches);
  if (!matches.numbers) return matchingWithin(db, matches, isInRanges(db, ranges));
  return matchingWithin(db, matches, isAnyOf(db, 'number', matches.numbers))
    .where('orgId', '=', matches.orgId)
    .where(eb => eb.and(Object.entries(ranges).map(range => isAlsoAnyOf(...range))));
}

/** Finds the page in an index alone, and reads only its own orders from the table. */
export async function selectOrderPage(
  db: Db,
  matches: OrderMatches,
  { sort = 'newest', cursor, limit }: WorkOrderQuery,
): Promise<Page<NamedOrder>> {
  const sorting = sortings[sort];
  const firstOf = (orders: ReturnType<typeof allMatching>) =>
    limitToPage(orders.select(['number', 'dueOrNever']), sorting, { cursor, limit });
  const candidates = matches.numbers
    ? sql<Position>`${firstOf(allMatching(db, matches))}`
    : firstOfRanges(db, rangesOf(matches), range => firstOf(matchingWithin(db, matches, range)));
  const { items, nextCursor } = await selectPage(
    db.selectFrom(candidates.as('candidates')).select(['number', 'dueOrNever']),
    sorting,
    { limit },
  );

  const numbers = items.map(byNumber.of);
  const orders = keyBy(await selectOrdersByNumber(db, matches.orgId, numbers), byNumber.of);
  return { items: numbers.flatMap(number => orders[number] ?? []), nextCursor };
}

export async function countOrders(db: Db, matches: OrderMatches, atMost?: number): Promise<number> {
  const orders = allMatching(db, matches).select('number');
  const { count } = await db
    .selectFrom((atMost === undefined ? orders : orders.limit(atMost)).as('counted'))
    .select(eb => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
