import type { Db, Row } from '../db';

/** Returns the id of the address's account, which is `account.id` if it had none. */
export async function ensureAccount(db: Db, account: Row<'accounts'>): Promise<string> {
  const { id } = await db
    .insertInto('accounts')
    .values(account)
    .onConflict(conflict => conflict.column('email').doUpdateSet({ email: account.email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function selectMemberships(db: Db, accountId: string): Promise<Row<'members'>[]> {
  return db
    .selectFrom('members')
    .selectAll()
    .where('authUserId', '=', accountId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}
