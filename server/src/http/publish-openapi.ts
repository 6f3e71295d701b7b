import { errorSchema } from '@domain/api/errors';
import swagger from '@fastify/swagger';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import type { Api } from '../platform/routing';
import { version } from '../platform/version';

// The input side of our schemas is the wire format, in replies as well as in requests.
function describeWire(part: unknown): unknown {
  if (!(part instanceof z.ZodType)) return part;
  if (part instanceof z.ZodUndefined) return { type: 'null' };
  return z.toJSONSchema(part, { io: 'input', unrepresentable: 'any' });
}

/** Serves the OpenAPI document of every route that is added after this call. */
export async function publishOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Wrenchline', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema, url, route }) => ({
      url,
      schema: {
        ...(mapValues(schema, describeWire) as object),
        response: mapValues({ ...(schema.response as object), default: errorSchema }, describeWire),
        security: route.config?.access === 'public' ? [] : [{ bearer: [] }],
      },
    }),
  });

  api.get('/openapi.json', {
    config: { access: 'public' },
    schema: { summary: 'This document' },
    handler: () => api.swagger(),
  });
}
