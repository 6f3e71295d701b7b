import type { TokenPair } from '@domain/api/accounts';
import { DAY, MINUTE } from '@domain/durations';
import { randomUUID } from 'node:crypto';
import { unauthenticated } from '../../platform/refusal';
import type { Account } from '../../platform/scope';
import { hashSecret, newSecret } from '../../platform/secrets';
import type { Services } from '../../platform/services';
import type { Db, Row } from '../../store/db';
import { findSessionPair, findTokenHolder, type SessionPair } from '../../store/queries/sessions';
import { deleteRow, insertRow, updateRow } from '../../store/rows';

const ACCESS_LIFETIME = 15 * MINUTE;
export const REFRESH_LIFETIME = 30 * DAY;
export const SESSIONS_LOCK = 'sessions';

async function issuePair(
  db: Db,
  origin: Pick<Row<'tokenPairs'>, 'sessionId' | 'parentId' | 'issuedAt'>,
): Promise<TokenPair> {
  const tokens = { accessToken: newSecret('wla'), refreshToken: newSecret('wlr') };
  await insertRow(db, 'tokenPairs', {
    ...origin,
    id: randomUUID(),
    accessHash: hashSecret(tokens.accessToken),
    refreshHash: hashSecret(tokens.refreshToken),
  });
  return tokens;
}

/**
 * A phone can lose the reply that carries a new pair, so the pair before it stays good until the
 * new one is first used.
 */
function awaitsFirstUse(pair: SessionPair): boolean {
  return pair.parentId === pair.confirmedPairId;
}

function confirm(db: Db, pair: SessionPair): Promise<void> {
  return updateRow(db, 'sessions', pair.sessionId, { confirmedPairId: pair.pairId });
}

export async function openSession(db: Db, accountId: string, now: number): Promise<TokenPair> {
  const sessionId = randomUUID();
  await insertRow(db, 'sessions', { id: sessionId, accountId, confirmedPairId: null });
  return issuePair(db, { sessionId, parentId: null, issuedAt: now });
}

export async function authenticate(
  { store, clock }: Services,
  accessToken: string,
): Promise<Account & { sessionId: string; memberships: Row<'members'>[] }> {
  const accessHash = hashSecret(accessToken);
  const pair = await findTokenHolder(store.read, accessHash);
  if (!pair || pair.issuedAt + ACCESS_LIFETIME <= clock.now()) throw unauthenticated();
  if (awaitsFirstUse(pair)) {
    await store.write(SESSIONS_LOCK, async db => {
      const current = await findSessionPair(db, 'accessHash', accessHash);
      if (current && awaitsFirstUse(current)) await confirm(db, current);
    });
  }
  const { accountId: id, accountEmail: email, sessionId, memberships } = pair;
  return { id, email, sessionId, memberships };
}

export async function refreshSession(
  { store, clock }: Services,
  refreshToken: string,
): Promise<TokenPair> {
  const tokens = await store.write(SESSIONS_LOCK, async db => {
    const now = clock.now();
    const pair = await findSessionPair(db, 'refreshHash', hashSecret(refreshToken));
    if (!pair || pair.issuedAt + REFRESH_LIFETIME <= now) return undefined;
    if (awaitsFirstUse(pair)) {
      await confirm(db, pair);
    } else if (pair.pairId !== pair.confirmedPairId) {
      // The phone has moved on from this token, so someone else holds a copy.
      await deleteRow(db, 'sessions', pair.sessionId);
      return undefined;
    }
    return issuePair(db, { sessionId: pair.sessionId, parentId: pair.pairId, issuedAt: now });
  });
  if (!tokens) throw unauthenticated('This sign-in has ended. Sign in again.');
  return tokens;
}

export function endSession({ store }: Services, refreshToken: string): Promise<void> {
  return store.write(SESSIONS_LOCK, async db => {
    const pair = await findSessionPair(db, 'refreshHash', hashSecret(refreshToken));
    if (pair) await deleteRow(db, 'sessions', pair.sessionId);
  });
}
