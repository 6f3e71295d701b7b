import type { TokenPair } from '@domain/api/accounts';
import { MINUTE } from '@domain/durations';
import { issueHostCode } from '../../server/src/features/accounts/issue-host-code';
import { ApiClient } from './api-client';
import type { LocalServer } from './local-server';

/** Signs in with a code from the host, which is quicker than waiting for a mail. */
export async function signIn(server: LocalServer, email: string): Promise<TokenPair> {
  const code = await issueHostCode(server.services, email);
  return server.anonymous.create<TokenPair>('/auth/email/verify', { email, code });
}

/** A client that stays signed in however far the clock is moved. */
export function clientOf(server: LocalServer, email: string, orgId?: string): ApiClient {
  let session: { since: number; tokens: Promise<TokenPair> } | undefined;
  return new ApiClient(server.url, async () => {
    const now = server.clock.now();
    if (!session || now - session.since > 10 * MINUTE) {
      session = { since: now, tokens: signIn(server, email) };
    }
    return {
      authorization: `Bearer ${(await session.tokens).accessToken}`,
      ...(orgId && { 'x-organization-id': orgId }),
    };
  });
}
