import { ingestResultSchema, sentReadingsSchema, type RejectionCode } from '@domain/api/ingest';
import { invalid } from '../../platform/refusal';
import type { Routes } from '../../platform/routing';
import type { Services } from '../../platform/services';
import type { IngestResult, Sender } from './delivery';
import { ingest } from './ingest';
import { serveDevices } from './serve-devices';

const explanations: Record<RejectionCode, Record<string, string>> = {
  unknown_device: {
    externalDeviceId:
      'No sensor has this device ID. Add it in the app, under Heard, not registered',
  },
  future_timestamp: { recordedAt: 'More than 5 minutes in the future' },
  invalid_timestamp: {
    recordedAt: 'Use ISO 8601 with an offset, or Unix seconds or milliseconds, from 2000 on',
  },
  invalid_value: { value: "Use a number or a boolean, within the sensor's valid range" },
};

async function ingestOne(services: Services, sender: Sender, sent: unknown): Promise<IngestResult> {
  const result = await ingest(services, sender, [sent]);
  const [rejection] = result.rejected;
  if (rejection) throw invalid(explanations[rejection.code], rejection.code);
  return result;
}

export const ingestRoutes: Routes = (api, services) => {
  serveDevices(api, services);

  api.post('/ingest', {
    config: { access: 'own-credential' },
    schema: {
      summary: 'Send one reading or many, with an ingest key',
      body: sentReadingsSchema,
      response: { 200: ingestResultSchema },
    },
    // Readings are checked one by one, so that a bad one never fails its batch.
    validatorCompiler: () => () => true,
    handler: ({ sender, body }) =>
      Array.isArray(body) ? ingest(services, sender, body) : ingestOne(services, sender, body),
  });
};
