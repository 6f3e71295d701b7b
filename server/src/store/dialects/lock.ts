import { sql } from 'kysely';
import type { Db } from '../db';
import { byDialect } from './by-dialect';
import { sendAlong } from './send-along';

/** Makes transactions that name the same lock take turns, across server processes. */
export async function lock(transaction: Db, name: string): Promise<void> {
  const locking = byDialect(transaction, {
    // A SQLite transaction already has the whole database to itself.
    sqlite: undefined,
    postgres: sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`,
  });
  if (locking) await sendAlong(transaction, locking.compile(transaction));
}
