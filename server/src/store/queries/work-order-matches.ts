import type { WorkOrderFilter } from '@domain/api/work-orders';
import { orderSources, orderStatuses, priorities, type OrderStatus } from '@domain/vocabulary';
import { isLive } from '@domain/work-orders/moves';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db';
import type { Ranges } from '../dialects/first-of-ranges';
import { isAnyOf } from '../dialects/is-any-of';
import { historyConditions } from './work-order-history';
import { findRareMatches, titleHolds } from './work-order-search';
import { isLiveOrder, lastOrderNumber } from './work-orders';

/** The filters that have list indexes of their own, most selective first. */
const scopes = [
  { name: 'asset', field: 'assetId', column: 'assetId' },
  { name: 'assignee', field: 'assigneeId', column: 'assigneeOrNone' },
  { name: 'site', field: 'siteId', column: 'siteId' },
  { name: 'team', field: 'teamId', column: 'teamId' },
] as const;

const everyValue: Ranges = { priority: priorities, source: orderSources };

/** Of a site and a team. Each pair is looked up, so for more it is quicker to read the sites. */
const MOST_PAIRS = 25;

/**
 * A filter in the form that the list indexes serve. Every status, priority and source is spelt
 * out, even when all are wanted, so that a rare combination costs no more than a common one.
 */
export interface OrderMatches {
  orgId: string;
  /** The list indexes to look in. */
  scope: (typeof scopes)[number]['name'] | 'teamAtSite' | 'organization';
  /** An index that narrows the matches more than those do, but leaves them to be sorted. */
  shortcut?: 'orgId_number' | 'opened' | 'completed';
  statuses: readonly OrderStatus[];
  ranges: Ranges;
  conditions: RawBuilder<boolean>[];
}

function narrowed(matches: OrderMatches, condition: RawBuilder<boolean>): OrderMatches {
  return { ...matches, conditions: [...matches.conditions, condition] };
}

function numberIn(q: string): number {
  return Number(/^#?(\d{1,9})$/.exec(q)?.[1] ?? 0);
}

function narrowByReadingTitles(matches: OrderMatches, q: string): OrderMatches {
  return narrowed(matches, sql`(${titleHolds(q)} or number = ${numberIn(q)})`);
}

async function narrowBySearch(db: Db, matches: OrderMatches, q: string): Promise<OrderMatches> {
  const found = await findRareMatches(db, matches.orgId, q);
  if (!found) return narrowByReadingTitles(matches, q);
  const isFound = isAnyOf(db, 'number', [numberIn(q), ...found]);
  return narrowed({ ...matches, shortcut: 'orgId_number' }, isFound);
}

/** Searches only the organisation's `count` newest orders. */
export function searchNewest(matches: OrderMatches, q: string, count: number): OrderMatches {
  const isNew = sql<boolean>`number > ${lastOrderNumber(matches.orgId)} - ${sql.lit(count)}`;
  return narrowByReadingTitles(narrowed(matches, isNew), q);
}

/** For reading every live match, which spelling out each priority and source would only slow. */
export function allLive(matches: OrderMatches): OrderMatches {
  const narrowing = Object.entries(matches.ranges).filter(
    ([column, values]) => values !== everyValue[column],
  );
  return {
    ...matches,
    statuses: matches.statuses.filter(isLive),
    ranges: Object.fromEntries(narrowing),
  };
}

export function onlyOverdue(matches: OrderMatches, now: number): OrderMatches {
  const statuses = matches.statuses.filter(isLive);
  return narrowed({ ...matches, statuses }, sql`"dueOrNever" < ${now}`);
}

/** Only finished orders are many, and one asset's never are. */
function periodIndexFor(filter: WorkOrderFilter): OrderMatches['shortcut'] {
  if (filter.assetId || filter.status?.every(isLive)) return undefined;
  if (filter.completedSince !== undefined) return 'completed';
  return filter.createdSince === undefined ? undefined : 'opened';
}

export async function matchOrders(
  db: Db,
  orgId: string,
  filter: WorkOrderFilter,
  now: number,
): Promise<OrderMatches> {
  const shortcut = periodIndexFor(filter);
  const unfiltered = shortcut ? {} : everyValue;
  const {
    status = orderStatuses,
    priority = unfiltered.priority,
    source = unfiltered.source,
  } = filter;
  const given = scopes.flatMap(({ name, field, column }) => {
    const ids = filter[field];
    return ids ? { name, column, ids } : [];
  });
  const [first, second] = given;
  const isTeamAtSite =
    first?.name === 'site' && second && first.ids.length * second.ids.length <= MOST_PAIRS;
  const indexed = given.slice(0, isTeamAtSite ? 2 : 1);
  let matches: OrderMatches = {
    orgId,
    scope: isTeamAtSite ? 'teamAtSite' : (first?.name ?? 'organization'),
    shortcut,
    statuses: status,
    ranges: {
      ...Object.fromEntries(indexed.map(({ column, ids }) => [column, ids])),
      orgId: [orgId],
      ...(priority && { priority }),
      ...(source && { source }),
    },
    conditions: [
      ...given.slice(indexed.length).map(({ column, ids }) => isAnyOf(db, column, ids)),
      ...historyConditions(filter),
    ],
  };
  if (filter.ruleId) matches = narrowed(matches, isAnyOf(db, 'ruleId', filter.ruleId));
  if (filter.overdue !== undefined) {
    matches = filter.overdue
      ? onlyOverdue(matches, now)
      : narrowed(matches, sql`not (${isLiveOrder} and "dueOrNever" < ${now})`);
  }
  return filter.q ? narrowBySearch(db, matches, filter.q) : matches;
}
