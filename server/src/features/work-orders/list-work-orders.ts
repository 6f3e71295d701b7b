import type { WorkOrderPage, WorkOrderQuery } from '@domain/api/work-orders';
import { isLive } from '@domain/work-orders/moves';
import { partition } from 'es-toolkit';
import type { View } from '../../platform/scope';
import { countOrders, selectOrderPage } from '../../store/queries/work-order-list';
import {
  matchOrders,
  onlyOverdue,
  type OrderMatches,
} from '../../store/queries/work-order-matches';

/** Finished orders pile up for years, and counting them all would slow every list. */
const MOST_FINISHED_COUNTED = 1000;
const MOST_FINISHED_COUNTED_IN_SEARCH = 100;

async function countMatches(
  { db, now }: View,
  matches: OrderMatches,
  cap: number,
): Promise<Pick<WorkOrderPage, 'total' | 'isTotalCapped' | 'overdue'>> {
  const [liveStatuses, finalStatuses] = partition(matches.statuses, isLive);
  const [live, overdue, finished] = await Promise.all([
    countOrders(db, { ...matches, statuses: liveStatuses }),
    countOrders(db, onlyOverdue(matches, now)),
    countOrders(db, { ...matches, statuses: finalStatuses }, cap + 1),
  ]);
  return { total: live + Math.min(finished, cap), isTotalCapped: finished > cap, overdue };
}

export async function listWorkOrders(view: View, query: WorkOrderQuery): Promise<WorkOrderPage> {
  const matches = await matchOrders(view.db, view.orgId, query, view.now);
  const cap = query.q ? MOST_FINISHED_COUNTED_IN_SEARCH : MOST_FINISHED_COUNTED;
  const [page, counts] = await Promise.all([
    selectOrderPage(view.db, matches, query),
    query.cursor ? undefined : countMatches(view, matches, cap),
  ]);
  return { ...page, ...counts };
}
