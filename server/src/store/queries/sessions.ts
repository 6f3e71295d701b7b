import type { Db, Row } from '../db';

export interface SessionPair extends Row<'tokenPairs'> {
  accountId: string;
  email: string;
  confirmedPairId: string | null;
}

export function findSessionPair(
  db: Db,
  column: 'accessHash' | 'refreshHash',
  hash: string,
): Promise<SessionPair | undefined> {
  return db
    .selectFrom('tokenPairs')
    .innerJoin('sessions', 'sessions.id', 'tokenPairs.sessionId')
    .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
    .selectAll('tokenPairs')
    .select(['accountId', 'email', 'confirmedPairId'])
    .where(column, '=', hash)
    .executeTakeFirst();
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
