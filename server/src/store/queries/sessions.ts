import type { InferResult } from 'kysely';
import type { Db, Row } from '../db';
import { planOnce } from '../dialects/plan-once';

function sessionPairs(db: Db) {
  return db
    .selectFrom('tokenPairs')
    .innerJoin('sessions', 'sessions.id', 'tokenPairs.sessionId')
    .select(['tokenPairs.id as pairId', 'sessionId', 'parentId', 'issuedAt', 'confirmedPairId']);
}

export type SessionPair = InferResult<ReturnType<typeof sessionPairs>>[number];

export function findSessionPair(
  db: Db,
  column: 'accessHash' | 'refreshHash',
  hash: string,
): Promise<SessionPair | undefined> {
  return sessionPairs(db).where(column, '=', hash).executeTakeFirst();
}

interface TokenHolder extends SessionPair {
  accountId: string;
  accountEmail: string;
  memberships: Row<'members'>[];
}

/** Every request asks this, so it is one statement. */
export async function findTokenHolder(
  db: Db,
  accessHash: string,
): Promise<TokenHolder | undefined> {
  const rows = await sessionPairs(db)
    .innerJoin('accounts', 'accounts.id', 'accountId')
    .leftJoin('members', 'authUserId', 'accountId')
    .select(['accountId', 'accounts.email as accountEmail'])
    .selectAll('members')
    .where('accessHash', '=', accessHash)
    .modifyEnd(planOnce)
    .execute();
  const memberships = rows.filter(row => row.id !== null) as Row<'members'>[];
  return rows[0] && { ...rows[0], memberships };
}

/** Also ends the sessions that are left without a pair. */
export async function deletePairsIssuedBefore(db: Db, instant: number): Promise<void> {
  await db.deleteFrom('tokenPairs').where('issuedAt', '<', instant).execute();
  await db
    .deleteFrom('sessions')
    .where(eb =>
      eb.not(
        eb.exists(
          eb.selectFrom('tokenPairs').select('sessionId').whereRef('sessionId', '=', 'sessions.id'),
        ),
      ),
    )
    .execute();
}
