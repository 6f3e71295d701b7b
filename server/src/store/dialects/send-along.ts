import type { CompiledQuery } from 'kysely';
import type { Db } from '../db';

export type Statement = CompiledQuery & { needsNoAnswer?: boolean };

/**
 * Runs a write whose result nobody reads. A transaction goes on without waiting for it, which
 * saves a round trip; should it fail, the next statement that is waited for fails.
 */
export async function sendAlong(db: Db, write: CompiledQuery): Promise<void> {
  const statement: Statement = { ...write, needsNoAnswer: db.isTransaction };
  await db.executeQuery(statement);
}
