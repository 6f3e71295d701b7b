import { z } from 'zod';
import { comparators } from '../vocabulary';
import { dayRangeQuery } from './day-range';
import { commaList, id } from './fields';

export const reportQuery = dayRangeQuery.extend({
  siteId: commaList(id).optional(),
  teamId: commaList(id).optional(),
});
export type ReportQuery = z.output<typeof reportQuery>;

/** How many orders are behind a figure, and the query string that lists or exports just those. */
const ordersSchema = z.object({ count: z.int(), query: z.string() });
export type CountedOrders = z.output<typeof ordersSchema>;

/** Null when there is nothing to work it out from. Rates run from 0 to 1. */
const measure = z.number().nullable();
const meanTime = ordersSchema.extend({ minutes: measure });

const flowSchema = z.object({
  from: z.iso.date(),
  to: z.iso.date(),
  opened: ordersSchema,
  completed: ordersSchema,
});
export type Flow = z.output<typeof flowSchema>;

/** docs/reports.md defines each figure. */
export const reportSchema = flowSchema.extend({
  timeZone: z.string(),
  /** The period by day, week, month or year. */
  parts: z.array(flowSchema),
  backlog: z.array(ordersSchema.extend({ fromDays: z.int(), underDays: z.int().nullable() })),
  punctuality: z.object({ rate: measure, onTime: ordersSchema, late: ordersSchema }),
  compliance: z.object({
    rate: measure,
    kept: ordersSchema,
    notKept: ordersSchema,
    missed: z.int(),
  }),
  planning: z.object({ rate: measure, planned: ordersSchema, reactive: ordersSchema }),
  timeToStart: meanTime,
  timeToRepair: meanTime,
  timeBetweenFailures: meanTime,
  members: z.array(
    z.object({
      id,
      name: z.string(),
      unfinished: ordersSchema,
      completed: ordersSchema,
      minutesWorked: z.number(),
    }),
  ),
  assets: z.array(
    ordersSchema.extend({ id, name: z.string(), siteName: z.string(), minutesBetween: measure }),
  ),
  rules: z.array(
    ordersSchema.extend({
      id,
      /** Its sensor's name or, for a rule on a whole asset, its metric. */
      subject: z.string(),
      assetName: z.string(),
      comparator: z.enum(comparators),
      threshold: z.number(),
      unit: z.string(),
    }),
  ),
});
export type Report = z.output<typeof reportSchema>;
