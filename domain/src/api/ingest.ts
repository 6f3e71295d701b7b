import { z } from 'zod';
import { growingEnum, id, instant, text } from './fields';

export const MAX_INGEST_BYTES = 5 * 2 ** 20;
export const MAX_INGEST_READINGS = 10_000;

const sentReadingSchema = z.object({
  externalDeviceId: z.string(),
  value: z.union([z.number(), z.string(), z.boolean()]),
  recordedAt: z
    .union([z.string(), z.number()])
    .optional()
    .describe('ISO 8601 with an offset, or Unix seconds or milliseconds'),
});

export const sentReadingsSchema = z.union([
  sentReadingSchema,
  z.array(sentReadingSchema).max(MAX_INGEST_READINGS),
]);

const rejectionCodes = [
  'unknown_device',
  'future_timestamp',
  'invalid_timestamp',
  'invalid_value',
] as const;
export type RejectionCode = (typeof rejectionCodes)[number];

export const ingestResultSchema = z.object({
  accepted: z.int(),
  duplicates: z.int(),
  rejected: z.array(z.object({ index: z.int(), code: growingEnum(rejectionCodes) })),
});

export const newIngestKeySchema = z.object({ id: id.optional(), name: text(1, 80) });
export type NewIngestKey = z.output<typeof newIngestKeySchema>;

export const ingestKeySchema = z.object({
  id,
  name: z.string(),
  /** Enough to tell which key a gateway holds. */
  lastFour: z.string(),
  createdAt: instant,
  /** Right to within a minute. */
  lastUsedAt: instant.nullable(),
});
export type IngestKey = z.output<typeof ingestKeySchema>;

/** The only reply that holds the key itself. */
export const issuedIngestKeySchema = ingestKeySchema.extend({ key: z.string() });
export type IssuedIngestKey = z.output<typeof issuedIngestKeySchema>;
