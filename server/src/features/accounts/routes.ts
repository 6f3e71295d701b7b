import {
  meSchema,
  refreshTokenSchema,
  startSignInSchema,
  tokenPairSchema,
  verifySignInSchema,
} from '@domain/api/accounts';
import { z } from 'zod';
import { answerNothing, type Routes } from '../../platform/routing';
import { describeAccount } from './describe-account';
import { endSession, refreshSession } from './sessions';
import { startSignIn } from './start-sign-in';
import { verifySignIn } from './verify-sign-in';

export const accountRoutes: Routes = (api, services) => {
  api.post('/auth/email/start', {
    config: { access: 'public' },
    schema: {
      summary: 'Mail a sign-in code',
      body: startSignInSchema,
      response: { 202: z.object({}) },
    },
    handler: async ({ body, ip }, reply) => {
      await startSignIn(services, body.email, ip);
      return reply.code(202).send({});
    },
  });

  api.post('/auth/email/verify', {
    config: { access: 'public' },
    schema: {
      summary: 'Exchange a code for tokens',
      body: verifySignInSchema,
      response: { 200: tokenPairSchema },
    },
    handler: ({ body, ip }) => verifySignIn(services, body, ip),
  });

  api.post('/auth/refresh', {
    config: { access: 'public' },
    schema: {
      summary: 'Exchange a refresh token for a new pair',
      body: refreshTokenSchema,
      response: { 200: tokenPairSchema },
    },
    handler: ({ body }) => refreshSession(services, body.refreshToken),
  });

  api.post('/auth/sign-out', {
    config: { access: 'public' },
    schema: {
      summary: 'End a sign-in',
      body: refreshTokenSchema,
      response: { 204: z.undefined() },
    },
    handler: ({ body }, reply) => answerNothing(reply, endSession(services, body.refreshToken)),
  });

  api.get('/me', {
    config: { access: 'account' },
    schema: { summary: 'My memberships and invitations', response: { 200: meSchema } },
    handler: ({ account }) => describeAccount(services, account),
  });
};
