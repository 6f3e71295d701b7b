import type { Db, Row } from '../db';
import { isAnyOf } from '../dialects/is-any-of';
import type { Flag } from '../flag';

/** Oldest first. */
export function selectDueMail(
  db: Db,
  isAlert: Flag,
  now: number,
  limit: number,
): Promise<Row<'outbox'>[]> {
  return db
    .selectFrom('outbox')
    .selectAll()
    .where('isAlert', '=', isAlert)
    .where('dueAt', '<=', now)
    .orderBy('sequence')
    .limit(limit)
    .execute();
}

export async function postponeMail(
  db: Db,
  sequences: number[],
  columns: { dueAt: number; failures?: number },
): Promise<void> {
  await db
    .updateTable('outbox')
    .set(columns)
    .where(isAnyOf(db, 'sequence', sequences))
    .execute();
}

export async function postponeDueMail(db: Db, now: number, dueAt: number): Promise<void> {
  await db.updateTable('outbox').set({ dueAt }).where('dueAt', '<=', now).execute();
}

export async function postponeMailTo(db: Db, to: string, dueAt: number): Promise<void> {
  await db
    .updateTable('outbox')
    .set({ dueAt })
    .where('to', '=', to)
    .where('dueAt', '<', dueAt)
    .execute();
}

export async function deleteMail(db: Db, sequence: number): Promise<void> {
  await db.deleteFrom('outbox').where('sequence', '=', sequence).execute();
}

export async function deleteMailFor(db: Db, memberId: string): Promise<void> {
  await db.deleteFrom('outbox').where('memberId', '=', memberId).execute();
}

/** Returns how many were deleted. */
export async function deleteMailQueuedBefore(db: Db, instant: number): Promise<number> {
  const result = await db.deleteFrom('outbox').where('queuedAt', '<', instant).executeTakeFirst();
  return Number(result.numDeletedRows);
}
