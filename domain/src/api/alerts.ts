import { z } from 'zod';
import { alertKinds, comparators } from '../vocabulary';
import { commaList, growingEnum, id, instant } from './fields';
import { pageOf, pageQuery } from './paging';

/** Evenly spaced values of the last hours, oldest first, with null where the sensor was silent. */
export const sparklineSchema = z.array(z.number().nullable());
export type Sparkline = z.output<typeof sparklineSchema>;

export const alertSchema = z.object({
  id,
  kind: growingEnum(alertKinds),
  sensorId: id,
  sensorName: z.string(),
  metric: z.string(),
  unit: z.string(),
  assetId: id,
  assetName: z.string(),
  siteId: id,
  siteName: z.string(),
  timeZone: z.string(),
  ruleId: id.nullable(),
  /** As the rule stood when it raised the alert. */
  comparator: growingEnum(comparators).nullable(),
  threshold: z.number().nullable(),
  startedAt: instant,
  firedAt: instant,
  endedAt: instant.nullable(),
  peak: z.number().nullable(),
  late: z.boolean(),
  lastValue: z.number().nullable(),
  lastReadingAt: instant.nullable(),
  /** Up to now, or to the alert's end. */
  sparkline: sparklineSchema,
  workOrderId: id.nullable(),
  workOrderNumber: z.int().nullable(),
  acknowledgedBy: id.nullable(),
  acknowledgedByName: z.string().nullable(),
  acknowledgedAt: instant.nullable(),
});
export type Alert = z.output<typeof alertSchema>;

export const alertQuerySchema = pageQuery.extend({
  active: z.stringbool().optional(),
  sensorId: commaList(id).optional(),
  kind: commaList(z.enum(alertKinds)).optional(),
});
export type AlertQuery = z.output<typeof alertQuerySchema>;

/** `total` comes with the first page. */
export const alertPageSchema = pageOf(alertSchema).extend({
  total: z.int().optional(),
  /** Unless only active alerts are wanted, they are counted up to a limit: show "1,000+". */
  isTotalCapped: z.boolean().optional(),
});
export type AlertPage = z.output<typeof alertPageSchema>;
