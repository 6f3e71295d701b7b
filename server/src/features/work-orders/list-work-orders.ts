import { DEFAULT_PAGE_SIZE, type Page } from '@domain/api/paging';
import type { WholeOrderPage, WorkOrderQuery } from '@domain/api/work-orders';
import { isLive, isOverdue } from '@domain/work-orders/moves';
import type { View } from '../../platform/scope';
import {
  countLiveOrders,
  countOrders,
  orderCount,
  selectOrderPage,
} from '../../store/queries/work-order-list';
import {
  matchOrders,
  onlyOverdue,
  searchNewest,
  type OrderMatches,
} from '../../store/queries/work-order-matches';
import type { NamedOrder } from '../../store/queries/work-orders';
import { withReadingId } from './describe-work-order';

/** Finished orders pile up for years, and counting them all would slow every list. */
const MOST_FINISHED_COUNTED = 1000;
/** No index counts the matches of a search: each has to be read. */
const MOST_FOUND_COUNTED = 100;
/** The last fills the page and the count with a word that one title in a hundred holds. */
const NEWEST_SEARCHED_FIRST = [1500, 15_000];

type Counts = Pick<WholeOrderPage, 'total' | 'isTotalCapped' | 'overdue'>;
type CountedPage = Page<NamedOrder> & Counts;

const manyFound: Counts = { total: MOST_FOUND_COUNTED, isTotalCapped: true };

async function countMatches({ db, now }: View, matches: OrderMatches): Promise<Counts> {
  const cap = MOST_FINISHED_COUNTED;
  const finalStatuses = matches.statuses.filter(status => !isLive(status));
  const { open, overdue, finished } = await countLiveOrders(db, matches, now, {
    finished: orderCount(db, { ...matches, statuses: finalStatuses }, cap + 1),
  });
  return { total: open + Math.min(finished, cap), isTotalCapped: finished > cap, overdue };
}

async function countFound(
  { db, now }: View,
  matches: OrderMatches,
  { items, nextCursor }: Page<NamedOrder>,
): Promise<Counts> {
  if (!nextCursor) {
    const overdue = items.filter(order => isOverdue(order, now)).length;
    return { total: items.length, isTotalCapped: false, overdue };
  }
  const total = await countOrders(db, matches, MOST_FOUND_COUNTED + 1);
  if (total > MOST_FOUND_COUNTED) return manyFound;
  return { total, isTotalCapped: false, overdue: await countOrders(db, onlyOverdue(matches, now)) };
}

/** A common word fills the first page and its count long before the old titles are reached. */
async function findAmongNewest(
  { db, orgId, now }: View,
  { q, ...query }: WorkOrderQuery,
): Promise<CountedPage | undefined> {
  if (!q || query.cursor || query.sort === 'due') return undefined;
  const matches = await matchOrders(db, orgId, query, now);
  // No other index holds the titles.
  if (matches.scope !== 'organization' || matches.shortcut) return undefined;
  const enough = Math.max(MOST_FOUND_COUNTED, query.limit ?? DEFAULT_PAGE_SIZE) + 1;
  for (const size of NEWEST_SEARCHED_FIRST) {
    const found = searchNewest(matches, q, size);
    const count = await countOrders(db, found, enough);
    if (count === enough) return { ...(await selectOrderPage(db, found, query)), ...manyFound };
    const isTooRare = count / size < enough / Math.max(...NEWEST_SEARCHED_FIRST);
    if (isTooRare) break;
  }
  return undefined;
}

async function findAmongAll(view: View, query: WorkOrderQuery): Promise<CountedPage> {
  const { db, orgId, now } = view;
  const matches = await matchOrders(db, orgId, query, now);
  const [page, counts] = await Promise.all([
    selectOrderPage(db, matches, query),
    query.cursor || query.q ? undefined : countMatches(view, matches),
  ]);
  if (query.cursor) return page;
  return { ...page, ...(counts ?? (await countFound(view, matches, page))) };
}

export async function listWorkOrders(view: View, query: WorkOrderQuery): Promise<WholeOrderPage> {
  const page = (await findAmongNewest(view, query)) ?? (await findAmongAll(view, query));
  return { ...page, items: page.items.map(withReadingId) };
}
