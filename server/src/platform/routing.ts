import type { Permission } from '@domain/permissions';
import type { FastifyBaseLogger, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { Created } from './create-once';
import type { Account, Actor } from './scope';
import type { Services } from './services';

/**
 * Who may call a route: anyone, anyone signed in, any active member, or members with a
 * permission. An `own-credential` route checks something other than a sign-in, such as a key.
 */
export type Access = 'public' | 'own-credential' | 'account' | 'member' | Permission;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }

  interface FastifyRequest extends Actor {
    account: Account;
  }
}

export type Api = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** A feature's routes. Hooks and body parsers that it adds apply to those routes alone. */
export type Routes = (api: Api, services: Services) => void | Promise<void>;

export function bearerToken({ headers }: Pick<FastifyRequest, 'headers'>): string | undefined {
  return headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

export function createdResponses<Schema>(schema: Schema): { 200: Schema; 201: Schema } {
  return { 200: schema, 201: schema };
}

export async function answerCreated<Resource>(
  reply: Pick<FastifyReply, 'statusCode'>,
  creating: Promise<Created<Resource>>,
): Promise<Resource> {
  const { resource, isReplay } = await creating;
  reply.statusCode = isReplay ? 200 : 201;
  return resource;
}

export async function answerNothing(
  reply: Pick<FastifyReply, 'statusCode'>,
  work: Promise<void>,
): Promise<void> {
  await work;
  reply.statusCode = 204;
}

/** `name` must not hold a user's text. */
export function answerFile(
  reply: FastifyReply,
  { name, type }: { name: string; type: string },
  content: NodeJS.ReadableStream,
): FastifyReply {
  return reply
    .type(type)
    .header('content-disposition', `attachment; filename="${name}"`)
    .send(content);
}

/** Hands a feature's routes their bodies as bytes, whatever the content type. */
export function acceptFiles(api: Api): void {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, file, done) => done(null, file));
}
