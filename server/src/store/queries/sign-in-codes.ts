import type { Db, Row } from '../db';

export function findSignInCode(db: Db, email: string): Promise<Row<'signInCodes'> | undefined> {
  return db.selectFrom('signInCodes').selectAll().where('email', '=', email).executeTakeFirst();
}

export async function saveSignInCode(db: Db, code: Row<'signInCodes'>): Promise<void> {
  await db
    .insertInto('signInCodes')
    .values(code)
    .onConflict(conflict => conflict.column('email').doUpdateSet(code))
    .execute();
}

export async function deleteSignInCode(db: Db, email: string): Promise<void> {
  await db.deleteFrom('signInCodes').where('email', '=', email).execute();
}

export async function deleteExpiredSignInCodes(db: Db, now: number): Promise<void> {
  await db.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
}
