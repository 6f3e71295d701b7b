import type { TokenPair } from '@domain/api/accounts';
import { MINUTE } from '@domain/durations';
import type { Clock } from '../../server/src/platform/clock';
import { ApiClient } from './api-client';

/** A server, in this process or another, and its host's way of letting people in. */
export interface Host {
  url: string;
  clock: Clock;
  anonymous: ApiClient;
  issueCode: (email: string) => Promise<string>;
}

/** Signs in with a code from the host, which is quicker than waiting for a mail. */
export async function signIn(server: Host, email: string): Promise<TokenPair> {
  const code = await server.issueCode(email);
  return server.anonymous.create<TokenPair>('/auth/email/verify', { email, code });
}

/** A client that stays signed in however far the clock is moved. */
export function clientOf(server: Host, email: string, orgId?: string): ApiClient {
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
