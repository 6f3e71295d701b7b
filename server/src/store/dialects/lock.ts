import { sql } from 'kysely';
import type { Db } from '../db';
import { byDialect } from './by-dialect';

/** Makes transactions that name the same lock take turns, across server processes. */
export async function lock(transaction: Db, name: string): Promise<void> {
  await byDialect(transaction, {
    // A SQLite transaction already has the whole database to itself.
    sqlite: undefined,
    postgres: sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`,
  })?.execute(transaction);
}
