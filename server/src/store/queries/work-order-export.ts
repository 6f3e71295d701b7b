import type { InferResult } from 'kysely';
import type { Db } from '../db';
import { matching } from './work-order-list';
import type { OrderMatches } from './work-order-matches';

function exportedOrders(db: Db, matches: OrderMatches) {
  return db
    .selectFrom(
      matching(db, { ...matches, shortcut: 'orgId_number' })
        .selectAll()
        .as('orders'),
    )
    .leftJoin('sites', 'sites.id', 'orders.siteId')
    .leftJoin('assets', 'assets.id', 'orders.assetId')
    .leftJoin('teams', 'teams.id', 'orders.teamId')
    .leftJoin('members', 'members.id', 'orders.assigneeId')
    .select(['number', 'title', 'orders.status', 'priority', 'source'])
    .select(['orders.createdAt', 'dueAt', 'startedAt', 'completedAt', 'timeWorked'])
    .select(['orders.description', 'resolutionNote', 'cancelReason'])
    .select(['sites.name as siteName', 'timeZone', 'assets.name as assetName'])
    .select(['teams.name as teamName', 'displayName as assigneeName'])
    .orderBy('number', 'desc');
}

export type ExportedOrder = InferResult<ReturnType<typeof exportedOrders>>[number];

/** Newest first. A batch is the matches among `size` numbers, so no filter makes a query long. */
export async function* readOrders(
  db: Db,
  matches: OrderMatches,
  size: number,
): AsyncGenerator<ExportedOrder[]> {
  const { newest } = await db
    .selectFrom('workOrders')
    .select(eb => eb.fn.coalesce(eb.fn.max('number'), eb.lit(0)).as('newest'))
    .where('orgId', '=', matches.orgId)
    .executeTakeFirstOrThrow();
  const orders = exportedOrders(db, matches);

  function readDownFrom(top: number) {
    const batch = orders
      .where('number', '<=', top)
      .where('number', '>', top - size)
      .execute();
    // It may fail before it is awaited, or after the caller has gone.
    batch.catch(() => undefined);
    return batch;
  }

  // The database reads the next batch while the caller writes this one.
  let next = readDownFrom(newest);
  for (let top = newest; top > 0; top -= size) {
    const batch = next;
    next = readDownFrom(top - size);
    yield await batch;
  }
}
