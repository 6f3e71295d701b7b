import type { WorkOrderFilter } from '@domain/api/work-orders';
import { orderSources, orderStatuses, priorities, type OrderStatus } from '@domain/vocabulary';
import { isLive } from '@domain/work-orders/moves';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db';
import type { Ranges } from '../dialects/first-of-ranges';
import { isAnyOf } from '../dialects/is-any-of';
import { containsText } from '../search';
import { isLiveOrder } from './work-orders';

/** Words in more titles than this are quicker to find by walking the list itself. */
const MOST_RARE_MATCHES = 3000;

/**
 * A filter in the form that the list indexes serve. Every status, priority and source is spelt
 * out, even when all are wanted, so that a rare combination costs no more than a common one.
 */
export interface OrderMatches {
  orgId: string;
  statuses: readonly OrderStatus[];
  ranges: Ranges;
  conditions: RawBuilder<boolean>[];
  /** The only orders that can match, when a search has found few enough to name. */
  numbers?: number[];
}

// Hidden from the planner, which might otherwise start from a less selective index.
export function isAlsoAnyOf(column: string, values: readonly string[]): RawBuilder<boolean> {
  if (values.length === 0) return sql<boolean>`false`;
  return sql<boolean>`${sql.ref(column)} || '' in (${sql.join(values)})`;
}

async function narrowBySearch(db: Db, matches: OrderMatches, q: string): Promise<OrderMatches> {
  const inTitle = containsText('foldedTitle', q);
  const number = Number(/^#?(\d{1,9})$/.exec(q)?.[1] ?? 0);
  const found = await db
    .selectFrom('workOrders')
    .select('number')
    .where('orgId', '=', matches.orgId)
    .where(inTitle)
    .orderBy('foldedTitle')
    .limit(MOST_RARE_MATCHES + 1)
    .execute();
  if (found.length <= MOST_RARE_MATCHES) {
    return { ...matches, numbers: [number, ...found.map(order => order.number)] };
  }
  const isFound = sql<boolean>`(${inTitle} or number = ${number})`;
  return { ...matches, conditions: [...matches.conditions, isFound] };
}

export function onlyOverdue(matches: OrderMatches, now: number): OrderMatches {
  return {
    ...matches,
    statuses: matches.statuses.filter(isLive),
    conditions: [...matches.conditions, sql`"dueOrNever" < ${now}`],
  };
}

export async function matchOrders(
  db: Db,
  orgId: string,
  filter: WorkOrderFilter,
  now: number,
): Promise<OrderMatches> {
  const { status = orderStatuses, priority = priorities, source = orderSources } = filter;
  const { assetId, assigneeId: assigneeOrNone, siteId, teamId, overdue, q } = filter;
  const mostSelectiveFirst = Object.entries({ assetId, assigneeOrNone, siteId, teamId }).filter(
    (entry): entry is [string, string[]] => entry[1] !== undefined,
  );

  const conditions = mostSelectiveFirst.slice(1).map(([column, ids]) => isAlsoAnyOf(column, ids));
  if (overdue === false) conditions.push(sql`not (${isLiveOrder} and "dueOrNever" < ${now})`);

  const scope = Object.fromEntries(mostSelectiveFirst.slice(0, 1));
  const all = {
    orgId,
    statuses: status,
    ranges: { ...scope, orgId: [orgId], priority, source },
    conditions,
  };
  const matches = overdue ? onlyOverdue(all, now) : all;
  return q ? narrowBySearch(db, matches, q) : matches;
}
