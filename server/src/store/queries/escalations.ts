import type { Db } from '../db';

export function selectDueEscalations(db: Db, now: number): Promise<{ orgId: string }[]> {
  return db.selectFrom('workOrders').select('orgId').where('escalateAt', '<=', now).execute();
}

/** Calls off the due escalations of orders that were acknowledged or are no longer urgent. */
export async function dropAnsweredEscalations(db: Db, orgId: string, now: number): Promise<void> {
  await db
    .updateTable('workOrders')
    .set({ escalateAt: null, escalateTo: null })
    .where('orgId', '=', orgId)
    .where('escalateAt', '<=', now)
    .where(eb =>
      eb('priority', '!=', 'urgent').or(
        eb.exists(
          eb
            .selectFrom('alerts')
            .select('workOrderId')
            .whereRef('workOrderId', '=', 'workOrders.id')
            .where('acknowledgedAt', 'is not', null),
        ),
      ),
    )
    .execute();
}
