import { z } from 'zod';
import { orderStatuses } from '../vocabulary';
import { archivableQuery, archiving } from './archiving';
import { commaList, growingEnum, id, instant, queryNumber } from './fields';
import { newOrderPolicy, orderPolicy } from './order-policy';
import { pageOf } from './paging';
import { newWorkOrderSchema } from './work-orders';

export const scheduleBases = ['calendar', 'completion', 'counter'] as const;
export type ScheduleBasis = (typeof scheduleBases)[number];

export const scheduleUnits = ['day', 'week', 'month', 'year'] as const;
export type ScheduleUnit = (typeof scheduleUnits)[number];

const occurrenceOutcomes = ['opened', 'missed'] as const;
export type OccurrenceOutcome = (typeof occurrenceOutcomes)[number];

export const AGENDA_WEEKS = 8;
const inACentury: Record<ScheduleUnit, number> = { day: 36500, week: 5200, month: 1200, year: 100 };

/** A counter needs `sensorId`. The other bases need `unit` and `firstDueAt`. */
export const scheduleTimingSchema = z.object({
  basis: z.enum(scheduleBases),
  every: z.int().min(1).max(1e9),
  unit: z.enum(scheduleUnits).nullish(),
  firstDueAt: instant.refine(at => at < Date.UTC(2200, 0), 'Choose a date before 2200').nullish(),
  sensorId: id.nullish(),
  assetId: id.nullish(),
  /** For work on no particular asset. */
  siteId: id.nullish(),
});
export type ScheduleTiming = z.output<typeof scheduleTimingSchema>;

/** What is wrong, by field, with a timing whose fields are each valid by themselves. */
export function timingProblems({
  basis,
  every,
  unit,
  firstDueAt,
  sensorId,
}: Omit<ScheduleTiming, 'firstDueAt'> & { firstDueAt?: unknown }): Record<string, string> {
  if (basis === 'counter') return sensorId ? {} : { sensorId: 'Choose the sensor that counts' };
  return {
    ...(!unit && { unit: 'Choose days, weeks, months or years' }),
    ...(unit && every > inACentury[unit] && { every: 'Repeat at least once in 100 years' }),
    ...(!firstDueAt && { firstDueAt: 'Say when the work is first due' }),
  };
}

export const newScheduleSchema = scheduleTimingSchema.extend({
  ...newWorkOrderSchema.pick({ id: true, title: true, description: true }).shape,
  ...newOrderPolicy,
  leadDays: z.int().min(0).max(365).optional(),
  /** How far a counter has run since the work was last due. */
  counted: z.number().min(0).max(1e9).optional(),
  enabled: z.boolean().optional(),
});
export type NewSchedule = z.output<typeof newScheduleSchema>;

export const schedulePatchSchema = newScheduleSchema.omit({ id: true }).partial().extend(archiving);
export type SchedulePatch = z.output<typeof schedulePatchSchema>;

export const scheduleQuery = archivableQuery.extend({
  assetId: commaList(id).optional(),
  siteId: commaList(id).optional(),
  teamId: commaList(id).optional(),
});
export type ScheduleQuery = z.output<typeof scheduleQuery>;

export const dueTimesSchema = z.object({
  timeZone: z.string(),
  /** The next 12 due times. A counter has none, nor has a schedule that is out of use. */
  upcoming: z.array(instant),
});
export type DueTimes = z.output<typeof dueTimesSchema>;

export const scheduleSchema = dueTimesSchema.extend({
  id,
  title: z.string(),
  description: z.string(),
  basis: growingEnum(scheduleBases),
  every: z.int(),
  unit: growingEnum(scheduleUnits).nullable(),
  firstDueAt: instant.nullable(),
  leadDays: z.int(),
  sensorId: id.nullable(),
  sensorName: z.string().nullable(),
  sensorUnit: z.string().nullable(),
  counted: z.number(),
  assetId: id.nullable(),
  assetName: z.string().nullable(),
  assetCategory: z.string().nullable(),
  siteId: id.nullable(),
  siteName: z.string().nullable(),
  ...orderPolicy,
  enabled: z.boolean(),
  /** The due time of its last order, while that is overdue. */
  overdueSince: instant.nullable(),
  archivedAt: instant.nullable(),
  /** When its asset, site or sensor was archived, which keeps it from opening orders. */
  placeArchivedAt: instant.nullable(),
});
export type Schedule = z.output<typeof scheduleSchema>;

export const schedulePageSchema = pageOf(scheduleSchema).extend({
  /** On the first page only. */
  summary: z.object({ total: z.int(), enabled: z.int() }).optional(),
});
export type SchedulePage = z.output<typeof schedulePageSchema>;

const dueWork = z.object({
  dueAt: instant,
  workOrderId: id.nullable(),
  orderNumber: z.int().nullable(),
  orderStatus: growingEnum(orderStatuses).nullable(),
});

export const occurrenceSchema = dueWork.extend({ id, outcome: growingEnum(occurrenceOutcomes) });
export type Occurrence = z.output<typeof occurrenceSchema>;

export const agendaQuery = scheduleQuery.omit({ archived: true }).extend({
  weeks: queryNumber(z.int().min(1).max(53)).optional(),
  cursor: z
    .string()
    .regex(/^\d{1,15}_[\da-f-]{36}$/, 'Not a cursor of this list')
    .optional(),
});
export type AgendaQuery = z.output<typeof agendaQuery>;

/** A schedule's live order, or a time at which it will be due. */
export const agendaEntrySchema = dueWork.extend({
  scheduleId: id,
  ...scheduleSchema.pick({
    title: true,
    assetName: true,
    assetCategory: true,
    siteName: true,
    teamName: true,
    timeZone: true,
  }).shape,
});
export type AgendaEntry = z.output<typeof agendaEntrySchema>;
