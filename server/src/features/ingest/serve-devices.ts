import { MAX_INGEST_BYTES } from '@domain/api/ingest';
import { limitAsync } from 'es-toolkit';
import { errorCodes, type FastifyRequest } from 'fastify';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { Refusal } from '../../platform/refusal';
import type { Api } from '../../platform/routing';
import type { Services } from '../../platform/services';
import type { Sender } from './delivery';
import { identifySender, refuseKey } from './identify-sender';
import { refuseWhenBusy } from './ingest';

declare module 'fastify' {
  interface FastifyRequest {
    /** Whose ingest key the request carries, on routes that serve devices. */
    sender: Sender;
  }
}

// A few kilobytes can unpack to the full limit, so a crowd of them has to take turns.
const unzip = limitAsync(promisify(gunzip), 4);
const utf8 = new TextDecoder();

function presentedKey({ headers, query }: FastifyRequest): unknown {
  const [, scheme, credentials = ''] = /^(\w+) +(\S+)$/.exec(headers.authorization ?? '') ?? [];
  switch (scheme?.toLowerCase()) {
    case 'bearer':
      return credentials;
    case 'basic':
      return Buffer.from(credentials, 'base64').toString().split(':').at(-1);
    default:
      return (query as { key?: unknown }).key;
  }
}

async function decompress(encoding: string, body: Buffer): Promise<Buffer> {
  if (encoding === 'identity') return body;
  if (encoding !== 'gzip') {
    throw new Refusal(415, 'unsupported_encoding', 'Send the body plain or with gzip.');
  }
  return unzip(body, { maxOutputLength: MAX_INGEST_BYTES }).catch((error: unknown) => {
    if (error instanceof RangeError) throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
    throw new Refusal(400, 'bad_request', 'The body is not valid gzip.');
  });
}

async function parseBody({ headers }: FastifyRequest, body: Buffer): Promise<unknown> {
  const encoding = headers['content-encoding']?.toLowerCase();
  const text = utf8.decode(encoding ? await decompress(encoding, body) : body);
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal(400, 'bad_request', 'The body is not valid JSON.');
  }
}

/** Makes the routes of this scope need an ingest key, and take JSON, gzipped or not. */
export function serveDevices(api: Api, services: Services): void {
  api.decorateRequest('sender');
  api.addHook('onRequest', async request => {
    const key = presentedKey(request);
    if (typeof key !== 'string') throw refuseKey();
    request.sender = await identifySender(services, key);
    // Parsing bodies only to refuse them would take the time that the queue needs to drain.
    refuseWhenBusy(services, request.sender.orgId);
  });
  api.addHook('onRoute', route => {
    route.bodyLimit = MAX_INGEST_BYTES;
  });
  // A tally has nothing for its schema to convert or hide.
  api.setSerializerCompiler(() => tally => JSON.stringify(tally));

  // Devices label JSON as plain text, as a form or not at all.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, parseBody);
}
