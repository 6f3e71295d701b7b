import { z } from 'zod';
import { id, instant, text } from './fields';

export const DEFAULT_OFFLINE_MINUTES = 15;
const LONGEST_OFFLINE_MINUTES = 30 * 24 * 60;

export const metric = text(1, 60);

export const newSensorSchema = z.object({
  id: id.optional(),
  assetId: id,
  name: text(1, 120),
  metric,
  unit: text(1, 20),
  externalDeviceId: text(1, 200),
  offlineAfterMinutes: z.int().min(1).max(LONGEST_OFFLINE_MINUTES).optional(),
  reportsOnChange: z.boolean().optional(),
  validMin: z.number().nullish(),
  validMax: z.number().nullish(),
});
export type NewSensor = z.output<typeof newSensorSchema>;

export const sensorSchema = z.object({
  id,
  assetId: id,
  name: z.string(),
  metric: z.string(),
  unit: z.string(),
  externalDeviceId: z.string(),
  offlineAfterMinutes: z.int(),
  reportsOnChange: z.boolean(),
  validMin: z.number().nullable(),
  validMax: z.number().nullable(),
  archivedAt: instant.nullable(),
  lastValue: z.number().nullable(),
  lastReadingAt: instant.nullable(),
  online: z.boolean(),
});
export type Sensor = z.output<typeof sensorSchema>;
