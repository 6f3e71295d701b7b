import type { WholeOrderPage, WorkOrderQuery } from '@domain/api/work-orders';
import { isLive } from '@domain/work-orders/moves';
import { partition } from 'es-toolkit';
import type { View } from '../../platform/scope';
import { selectCounts } from '../../store/counts';
import { countOrders, orderCount, selectOrderPage } from '../../store/queries/work-order-list';
import {
  matchOrders,
  onlyOverdue,
  type OrderMatches,
} from '../../store/queries/work-order-matches';
import { withReadingId } from './describe-work-order';

/** Finished orders pile up for years, and counting them all would slow every list. */
const MOST_FINISHED_COUNTED = 1000;
/** No index counts the matches of a search: each has to be read. */
const MOST_FOUND_COUNTED = 100;

type Counts = Pick<WholeOrderPage, 'total' | 'isTotalCapped' | 'overdue'>;

async function countMatches({ db, now }: View, matches: OrderMatches): Promise<Counts> {
  const cap = MOST_FINISHED_COUNTED;
  const [liveStatuses, finalStatuses] = partition(matches.statuses, isLive);
  const { live, overdue, finished } = await selectCounts(db, {
    live: orderCount(db, { ...matches, statuses: liveStatuses }),
    overdue: orderCount(db, onlyOverdue(matches, now)),
    finished: orderCount(db, { ...matches, statuses: finalStatuses }, cap + 1),
  });
  return { total: live + Math.min(finished, cap), isTotalCapped: finished > cap, overdue };
}

async function countFound({ db, now }: View, matches: OrderMatches): Promise<Counts> {
  const total = await countOrders(db, matches, MOST_FOUND_COUNTED + 1);
  if (total > MOST_FOUND_COUNTED) return { total: MOST_FOUND_COUNTED, isTotalCapped: true };
  return { total, isTotalCapped: false, overdue: await countOrders(db, onlyOverdue(matches, now)) };
}

export async function listWorkOrders(view: View, query: WorkOrderQuery): Promise<WholeOrderPage> {
  const matches = await matchOrders(view.db, view.orgId, query, view.now);
  const count = query.q ? countFound : countMatches;
  const [page, counts] = await Promise.all([
    selectOrderPage(view.db, matches, query),
    query.cursor ? undefined : count(view, matches),
  ]);
  return { ...page, items: page.items.map(withReadingId), ...counts };
}
