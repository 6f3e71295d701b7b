import { ingestResultSchema, MAX_INGEST_BYTES } from '@domain/api/ingest';
import { z } from 'zod';
import { Refusal } from '../../platform/refusal';
import type { Routes } from '../../platform/routing';
import { ingest } from '../ingest/ingest';
import { serveDevices } from '../ingest/serve-devices';
import { ingestInParts } from './ingest-in-parts';
import { readChirpStack, readThingsStack } from './lorawan';
import { readQuery } from './query';
import { readSenml } from './senml';
import { readTelegraf } from './telegraf';

// The schemas only document: an error would make these senders drop data, or repeat it for ever.
const lenient = {
  config: { access: 'own-credential' },
  validatorCompiler: () => () => true,
} as const;
const response = { 200: ingestResultSchema };
const anyObject = z.looseObject({});
const optionalText = z.string().optional();

export const senderRoutes: Routes = (api, services) => {
  serveDevices(api, services);

  api.post('/ingest/senml', {
    ...lenient,
    schema: { summary: 'Send a SenML pack', body: z.array(anyObject), response },
    async handler({ sender, body }) {
      const readings = readSenml(body, services.clock.now());
      const result = await ingest(services, sender, readings);
      for (const rejection of result.rejected) {
        rejection.index = readings[rejection.index]?.index ?? rejection.index;
      }
      return result;
    },
  });

  // The Things Stack lets each kind of event add a path of its own.
  for (const path of ['/ingest/ttn', '/ingest/ttn/*']) {
    api.post(path, {
      ...lenient,
      schema: {
        summary: 'Take a webhook of The Things Stack',
        hide: path.endsWith('*'),
        body: anyObject,
        response,
      },
      handler: ({ sender, body }) => ingest(services, sender, readThingsStack(body)),
    });
  }

  api.post('/ingest/chirpstack', {
    ...lenient,
    schema: {
      summary: "Take an event of ChirpStack's HTTP integration",
      querystring: z.object({ event: optionalText }),
      body: anyObject,
      response,
    },
    handler: ({ sender, body, query }) => ingest(services, sender, readChirpStack(body, query)),
  });

  api.post('/ingest/telegraf', {
    ...lenient,
    schema: {
      summary: "Take Telegraf's JSON output",
      querystring: z.object({ deviceTag: optionalText }),
      body: anyObject,
      response,
    },
    handler: ({ sender, body, query }) =>
      ingestInParts(services, sender, readTelegraf(body, query)),
    // Telegraf never splits a batch, but it does log the reply.
    errorHandler(error) {
      if (error.statusCode !== 413) throw error;
      const limit = `${MAX_INGEST_BYTES / 2 ** 20} MB`;
      throw new Refusal(
        413,
        'too_large',
        `The batch is over the limit of ${limit}. Lower metric_batch_size in Telegraf.`,
      );
    },
  });

  api.get('/ingest/query', {
    ...lenient,
    schema: {
      summary: 'Send each further parameter as a reading of the device `id`',
      querystring: z.object({ id: z.string(), recordedAt: optionalText }),
      response,
    },
    handler: ({ sender, query }) => ingest(services, sender, readQuery(query)),
  });
};
