import type { CompiledQuery } from 'kysely';
import type { Db } from '../db';

export type Statement = CompiledQuery & { needsNoAnswer?: boolean };

/**
 * Runs a write whose result nobody reads. On SQLite it travels with the transaction's next
 * statement, which saves a round trip between threads; should it fail, that statement fails.
 */
export async function sendAlong(db: Db, write: CompiledQuery): Promise<void> {
  const statement: Statement = { ...write, needsNoAnswer: db.isTransaction };
  await db.executeQuery(statement);
}
