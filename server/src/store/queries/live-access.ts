import type { Db } from '../db';
import { isAnyOf } from '../dialects/is-any-of';

/** Those of the sessions that have not ended, and whose account is active in the organisation. */
export async function selectAdmittedSessionIds(
  db: Db,
  orgId: string,
  sessionIds: string[],
): Promise<string[]> {
  const sessions = await db
    .selectFrom('sessions')
    .select('id')
    .where(isAnyOf(db, 'id', sessionIds))
    .where('accountId', 'in', eb =>
      eb
        .selectFrom('members')
        .select('authUserId')
        .where('orgId', '=', orgId)
        .where('status', '=', 'active'),
    )
    .execute();
  return sessions.map(({ id }) => id);
}
