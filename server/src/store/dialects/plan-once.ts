import { sql } from 'kysely';

const MARK = '/* plan once */';

/**
 * Ends a frequent statement that finds its rows by a key, so that PostgreSQL may keep its plan.
 * Not for lists and counts: the plan that suits one organisation can read all of another's history.
 */
export const planOnce = sql.raw(MARK);

export function isPlannedOnce(statement: string): boolean {
  return statement.endsWith(MARK);
}
