import type { Db } from '../db';
import { isAnyOf } from '../dialects/is-any-of';
import { isLiveOrder } from './work-orders';

/** The number of live orders that each of these teams, members or assets has, if any. */
export async function selectWorkloads(
  db: Db,
  holder: 'teamId' | 'assigneeId' | 'assetId',
  ids: string[],
): Promise<Map<string | null, number>> {
  const rows = await db
    .selectFrom('workOrders')
    .select(order => [order.ref(holder).as('id'), order.fn.countAll<number>().as('count')])
    .where(isAnyOf(db, holder, ids))
    .where(isLiveOrder)
    .groupBy(holder)
    .execute();
  return new Map(rows.map(({ id, count }) => [id, count]));
}
