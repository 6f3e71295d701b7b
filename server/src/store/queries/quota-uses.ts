import type { Db } from '../db';

export function countQuotaUses(
  db: Db,
  key: string,
  now: number,
): Promise<{ count: number; firstExpiresAt: number | null }> {
  return db
    .selectFrom('quotaUses')
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.min('expiresAt').as('firstExpiresAt'),
    ])
    .where('key', '=', key)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
}

export async function deleteQuotaUses(db: Db, key: string): Promise<void> {
  await db.deleteFrom('quotaUses').where('key', '=', key).execute();
}

export async function deleteExpiredQuotaUses(db: Db, now: number): Promise<void> {
  await db.deleteFrom('quotaUses').where('expiresAt', '<=', now).execute();
}
