import { z } from 'zod';
import { fieldChangeSchema } from '../field-changes';
import {
  comparators,
  orderEventTypes,
  orderSources,
  orderStatuses,
  priorities,
} from '../vocabulary';
import { linkedOrderSchema, orderStepSchema } from './checklists';
import { commaList, growingEnum, id, instant, text } from './fields';
import { pageOf, pageQuery } from './paging';
import { photoSchema } from './photos';

export const MAX_NOTE_LENGTH = 4000;

/** In the `assigneeId` filter, this stands for orders that have no assignee. */
export const UNASSIGNED = 'none';

const orderFields = z.object({
  title: text(3, 120),
  description: text(0, 4000).optional(),
  assetId: id.nullish(),
  /** For an order with no asset. Any other is at its asset's site. */
  siteId: id.nullish(),
  priority: z.enum(priorities),
  dueAt: instant.nullish(),
  teamId: id.nullish(),
  assigneeId: id.nullish(),
  checklistId: id.nullish(),
});

export const newWorkOrderSchema = orderFields.extend({ id: id.optional() });
export type NewWorkOrder = z.output<typeof newWorkOrderSchema>;

export const workOrderEditSchema = orderFields.partial().extend({ version: z.int32() });
export type WorkOrderEdit = z.output<typeof workOrderEditSchema>;

const eventFields = { id: id.optional(), deviceAt: instant.optional() };

export const newOrderEventSchema = z.discriminatedUnion('type', [
  z.object({
    ...eventFields,
    type: z.literal('status'),
    fromStatus: z.enum(orderStatuses),
    fromAssigneeId: id.nullish(),
    toStatus: z.enum(orderStatuses),
    text: text(0, MAX_NOTE_LENGTH).nullish(),
  }),
  z.object({ ...eventFields, type: z.literal('comment'), text: text(1, MAX_NOTE_LENGTH) }),
  /** Take is this with oneself as the assignee and a `fromAssigneeId` of null. */
  z.object({
    ...eventFields,
    type: z.literal('assigned'),
    fromAssigneeId: id.nullish(),
    teamId: id.nullable(),
    assigneeId: id.nullable(),
  }),
]);
export type NewOrderEvent = z.output<typeof newOrderEventSchema>;

export const workOrderFilterSchema = z
  .object({
    status: commaList(z.enum(orderStatuses)),
    priority: commaList(z.enum(priorities)),
    source: commaList(z.enum(orderSources)),
    teamId: commaList(id),
    assigneeId: commaList(z.union([id, z.literal(UNASSIGNED)])),
    siteId: commaList(id),
    assetId: commaList(id),
    ruleId: commaList(id),
    overdue: z.stringbool(),
    createdSince: instant,
    createdBefore: instant,
    completedSince: instant,
    completedBefore: instant,
    /** Of the time that its schedule set, whatever its due time has since become. */
    scheduledSince: instant,
    scheduledBefore: instant,
    keptSchedule: z.stringbool(),
    onTime: z.stringbool(),
    started: z.stringbool(),
    hasAsset: z.stringbool(),
    q: text(0, 120),
    sort: z.enum(['newest', 'due']),
  })
  .partial();
export type WorkOrderFilter = z.output<typeof workOrderFilterSchema>;

export const workOrderQuery = workOrderFilterSchema.extend(pageQuery.shape);
export type WorkOrderQuery = z.output<typeof workOrderQuery>;

const optionalText = z.string().nullable();

/** An order as a list shows it. */
export const workOrderSchema = z.object({
  id,
  orgId: id,
  number: z.int(),
  version: z.int(),
  title: z.string(),
  status: growingEnum(orderStatuses),
  priority: growingEnum(priorities),
  source: growingEnum(orderSources),
  assetId: id.nullable(),
  assetName: optionalText,
  siteId: id.nullable(),
  siteName: optionalText,
  /** The site's, or else the organisation's. */
  timeZone: z.string(),
  teamId: id.nullable(),
  teamName: optionalText,
  assigneeId: id.nullable(),
  assigneeName: optionalText,
  ruleId: id.nullable(),
  sensorId: id.nullable(),
  dueAt: instant.nullable(),
  createdBy: id.nullable(),
  createdAt: instant,
  completedAt: instant.nullable(),
});
export type WorkOrder = z.output<typeof workOrderSchema>;

/** The counts come with the first page only. */
export const workOrderPageSchema = pageOf(workOrderSchema).extend({
  total: z.int().optional(),
  /** Finished orders and search results are counted only up to a limit: show "1,000+". */
  isTotalCapped: z.boolean().optional(),
  overdue: z.int().optional(),
});
export type WorkOrderPage = z.output<typeof workOrderPageSchema>;

/** Every field of the order itself. The app's lists keep only the shorter form above. */
const wholeOrderSchema = workOrderSchema.extend({
  description: z.string(),
  resolutionNote: optionalText,
  cancelReason: optionalText,
  /** The triggering reading, among those of `sensorId`. */
  readingId: z.int().nullable(),
});

export const wholeOrderPageSchema = workOrderPageSchema.extend(pageOf(wholeOrderSchema).shape);
export type WholeOrderPage = z.output<typeof wholeOrderPageSchema>;

const orderEventSchema = z.object({
  id,
  workOrderId: id,
  type: growingEnum(orderEventTypes),
  /** Null when the server acted by itself. */
  actorId: id.nullable(),
  actorName: optionalText,
  fromStatus: growingEnum(orderStatuses).nullable(),
  toStatus: growingEnum(orderStatuses).nullable(),
  teamId: id.nullable(),
  teamName: optionalText,
  assigneeId: id.nullable(),
  assigneeName: optionalText,
  text: optionalText,
  /** Of an edit: `title`, `description`, `priority`, `dueAt` (ISO 8601), `asset`, `site` (names). */
  changes: z.array(fieldChangeSchema),
  at: instant,
  deviceAt: instant.nullable(),
});
export type OrderEvent = z.output<typeof orderEventSchema>;

/** A copy made when the rule fired, which later edits to the sensor or the rule can't alter. */
const triggerSchema = z.object({
  sensorName: z.string(),
  value: z.number(),
  unit: z.string(),
  recordedAt: instant,
  comparator: z.enum(comparators),
  threshold: z.number(),
});
export type Trigger = z.output<typeof triggerSchema>;

export const workOrderDetailSchema = wholeOrderSchema.extend({
  createdByName: optionalText,
  /** Whether the caller belongs to the order's team. */
  isInTeam: z.boolean(),
  trigger: triggerSchema.nullable(),
  /** The triggering sensor as it is now. */
  sensor: z
    .object({
      metric: z.string(),
      lastValue: z.number().nullable(),
      lastReadingAt: instant.nullable(),
      isBreaching: z.boolean(),
      offlineAfterMinutes: z.int(),
      reportsOnChange: z.boolean(),
    })
    .nullable(),
  /** The latest alert that is linked to the order. */
  alert: z
    .object({
      id,
      startedAt: instant,
      endedAt: instant.nullable(),
      late: z.boolean(),
      acknowledgedAt: instant.nullable(),
      acknowledgedByName: optionalText,
    })
    .nullable(),
  checklistId: id.nullable(),
  /** As it was when the order took its copy. */
  checklistName: optionalText,
  steps: z.array(orderStepSchema),
  /** The order whose failed step opened this one. */
  followUpOf: linkedOrderSchema.nullable(),
  photos: z.array(photoSchema),
  startedAt: instant.nullable(),
  /** Up to the last pause or ending. */
  minutesWorked: z.int(),
  /** Oldest first. */
  events: z.array(orderEventSchema),
});
export type WorkOrderDetail = z.output<typeof workOrderDetailSchema>;
