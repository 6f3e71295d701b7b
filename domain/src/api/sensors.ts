import { z } from 'zod';
import { comparators } from '../vocabulary';
import { archivableQuery, archiving } from './archiving';
import { commaList, growingEnum, id, instant, queryNumber, text } from './fields';
import { pageOf, pageQuery } from './paging';

export const DEFAULT_OFFLINE_MINUTES = 15;
export const LONGEST_OFFLINE_MINUTES = 30 * 24 * 60;
export const LONGEST_UNIT = 20;
export const MOST_READINGS_IN_A_PAGE = 10_000;

export const metric = text(1, 60);
export const unit = text(1, LONGEST_UNIT);
export const deviceId = text(0, 200);

export const sensorFields = z.object({
  assetId: id,
  name: text(1, 120),
  metric,
  unit,
  /** A gauge that people read. It has no device id, and is never offline. */
  readByHand: z.boolean().optional(),
  externalDeviceId: deviceId.optional(),
  offlineAfterMinutes: z.int().min(1).max(LONGEST_OFFLINE_MINUTES).optional(),
  reportsOnChange: z.boolean().optional(),
  validMin: z.number().nullish(),
  validMax: z.number().nullish(),
});

export const DEVICE_ID_MISSING = 'Enter the ID that the device sends';

export const newSensorSchema = sensorFields
  .extend({ id: id.optional() })
  .refine(sensor => sensor.readByHand === true || Boolean(sensor.externalDeviceId), {
    path: ['externalDeviceId'],
    error: DEVICE_ID_MISSING,
  });
export type NewSensor = z.output<typeof newSensorSchema>;

export const sensorPatchSchema = sensorFields.partial().extend(archiving);
export type SensorPatch = z.output<typeof sensorPatchSchema>;

export const sensorQuery = archivableQuery.extend({
  assetId: commaList(id).optional(),
  siteId: commaList(id).optional(),
  /** Only the sensors that no rule watches. A rule that is switched off watches nothing. */
  uncovered: z.stringbool().optional(),
});
export type SensorQuery = z.output<typeof sensorQuery>;

const thresholdSchema = z.object({
  ruleId: id,
  comparator: growingEnum(comparators),
  threshold: z.number(),
  sustainMinutes: z.int(),
  breachingSince: instant.nullable(),
});

export const sensorSchema = z.object({
  id,
  assetId: id,
  assetName: z.string(),
  siteName: z.string(),
  timeZone: z.string(),
  name: z.string(),
  metric: z.string(),
  unit: z.string(),
  readByHand: z.boolean(),
  /** Empty for a gauge that is read by hand. */
  externalDeviceId: z.string(),
  offlineAfterMinutes: z.int(),
  reportsOnChange: z.boolean(),
  validMin: z.number().nullable(),
  validMax: z.number().nullable(),
  archivedAt: instant.nullable(),
  lastValue: z.number().nullable(),
  lastReadingAt: instant.nullable(),
  /** Null while the sensor is waiting for its first reading. */
  lastReceivedAt: instant.nullable(),
  online: z.boolean(),
  /** A value outside the valid range, when nothing valid has come since. */
  probeFault: z.object({ value: z.number(), at: instant }).nullable(),
  /** One for each rule that is switched on and covers the sensor. */
  thresholds: z.array(thresholdSchema),
});
export type Sensor = z.output<typeof sensorSchema>;

export const sensorDetailSchema = sensorSchema.extend({
  observedIntervalSeconds: z.number().nullable(),
  /** Set when the sensor reports too seldom for its offline limit. */
  suggestedOfflineMinutes: z.int().nullable(),
});
export type SensorDetail = z.output<typeof sensorDetailSchema>;

export const readingsQuery = pageQuery.extend({
  since: instant.optional(),
  until: instant.optional(),
  /** In place of `since`: how far to go back. */
  hours: queryNumber(
    z
      .int()
      .min(1)
      .max(366 * 24),
  ).optional(),
  limit: queryNumber(z.int().min(1).max(MOST_READINGS_IN_A_PAGE)).optional(),
  points: queryNumber(z.int().min(4).max(MOST_READINGS_IN_A_PAGE)).optional(),
});
export type ReadingsQuery = z.output<typeof readingsQuery>;

/** The time is required, because it is what makes a repeat harmless. */
export const manualReadingSchema = z.object({ value: z.number(), recordedAt: instant });

const readingSchema = z.object({ id: z.int(), value: z.number(), recordedAt: instant });

/** The fields beside the page come with `points`, and describe all the readings of the period. */
export const readingsPageSchema = pageOf(readingSchema).extend({
  /** The last reading before the period, which still stands if the sensor reports on change. */
  previous: readingSchema.nullish(),
  gaps: z.array(z.object({ from: instant, to: instant })).optional(),
  summary: z
    .object({ count: z.int(), lowest: z.number(), average: z.number(), highest: z.number() })
    .nullish(),
});
export type ReadingsPage = z.output<typeof readingsPageSchema>;
