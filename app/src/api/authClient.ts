import { tokenPairSchema } from '@domain/api/accounts';
import { healthSchema } from '@domain/api/health';
import { noop } from 'es-toolkit';
import { inTurn } from '../services/inTurn';
import type { StoredTokens, TokenStorage } from '../services/tokenStorage';
import { ApiError, expectApiError, isRefusal, throwStorageError } from './ApiError';
import { noReply, type Send } from './http';
import type { ApiRequest, AuthService, Identity } from './types';

export const SESSION_ENDED = 'session_ended';

export const sessionEnded = () => new ApiError('refused', { status: 401, code: SESSION_ENDED });
const post = (path: string, body: object): ApiRequest => ({ method: 'POST', path, body });

export function createAuthClient(send: Send, storage: TokenStorage): AuthService {
  const withStorage = inTurn();
  const refreshes = new Map<StoredTokens, Promise<void>>();
  /** `undefined` until storage has been read. */
  let held: StoredTokens | null | undefined;

  const readTokens = () =>
    withStorage(async () => {
      if (held === undefined) {
        held = await storage.read().catch(throwStorageError);
      }
      return held;
    });

  // A pair is used only once it is stored: its first use retires the one that a restart would find.
  async function keep(tokens: StoredTokens) {
    await storage.write(tokens).catch(throwStorageError);
    held = tokens;
  }

  async function tokensOf({ serverUrl, email }: Identity): Promise<StoredTokens> {
    const tokens = await readTokens();
    if (tokens?.serverUrl !== serverUrl || tokens.email !== email) {
      throw sessionEnded();
    }
    return tokens;
  }

  async function refresh(stale: StoredTokens) {
    const request = post('/auth/refresh', { refreshToken: stale.refreshToken });
    const pair = await send(stale.serverUrl, request, tokenPairSchema).catch(error => {
      throw isRefusal(error, 401) ? sessionEnded() : error;
    });
    await withStorage(async () => {
      if (held === stale) {
        await keep({ ...stale, ...pair });
      }
    });
  }

  function refreshOnce(stale: StoredTokens): Promise<void> | undefined {
    if (held === stale && !refreshes.has(stale)) {
      refreshes.set(
        stale,
        refresh(stale).finally(() => refreshes.delete(stale)),
      );
    }
    return refreshes.get(stale);
  }

  return {
    async checkServer(serverUrl, timeoutMs) {
      await send(serverUrl, { path: '/health', timeoutMs }, healthSchema).catch(error => {
        const { kind, body } = expectApiError(error);
        // A server that reports trouble of its own is still ours, and may well answer other calls.
        if (!healthSchema.shape.product.safeParse(body.product).success) {
          throw kind === 'refused' ? new ApiError('not_wrenchline') : error;
        }
      });
    },

    async sendCode({ serverUrl, email }) {
      await send(serverUrl, post('/auth/email/start', { email }), noReply);
    },

    async verifyCode({ serverUrl, email }, code) {
      const pair = await send(
        serverUrl,
        post('/auth/email/verify', { email, code }),
        tokenPairSchema,
      );
      await withStorage(() => keep({ serverUrl, email, ...pair }));
    },

    async withAccessToken(identity, call) {
      const tokens = await tokensOf(identity);
      try {
        return await call(tokens.accessToken);
      } catch (error) {
        if (!isRefusal(error, 401)) {
          throw error;
        }
        await refreshOnce(tokens);
        return call((await tokensOf(identity)).accessToken);
      }
    },

    signOut: () =>
      withStorage(async () => {
        const tokens = held;
        held = null;
        if (tokens) {
          // Not awaited, so that signing out needs no connection.
          const request = post('/auth/sign-out', { refreshToken: tokens.refreshToken });
          send(tokens.serverUrl, request, noReply).catch(noop);
        }
        await storage.clear().catch(throwStorageError);
      }),
  };
}
