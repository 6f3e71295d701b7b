import type { Page } from '@domain/api/paging';
import type { WorkOrderQuery } from '@domain/api/work-orders';
import { keyBy } from 'es-toolkit';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Db, Row, Tables } from '../db';
import { firstOfRanges, isInRanges, type Ranges } from '../dialects/first-of-ranges';
import { throughIndex } from '../dialects/through-index';
import { limitToPage, selectPage } from '../paging';
import type { OrderMatches } from './work-order-matches';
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

/** Finds the page in an index alone, and reads only its own orders from the table. */
export async function selectOrderPage(
  db: Db,
  matches: OrderMatches,
  { sort = 'newest', cursor, limit }: WorkOrderQuery,
): Promise<Page<NamedOrder>> {
  const sorting = sortings[sort];
  const firstOf = (isInRange?: RawBuilder<boolean>) => {
    const positions = matching(db, matches, sort, isInRange).select(['number', 'dueOrNever']);
    return sql<Position>`${limitToPage(positions, sorting, { cursor, limit })}`;
  };
  const candidates = matches.shortcut ? firstOf() : firstOfRanges(db, rangesOf(matches), firstOf);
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
  if (matches.statuses.length === 0) return 0;
  const orders = matching(db, matches).select('number');
  const { count } = await db
    .selectFrom((atMost === undefined ? orders : orders.limit(atMost)).as('counted'))
    .select(eb => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
