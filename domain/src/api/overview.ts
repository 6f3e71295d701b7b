import { z } from 'zod';
import { alertSchema } from './alerts';
import { growingEnum, id } from './fields';
import { workOrderSchema } from './work-orders';

/** From an empty organisation to a working one. The steps that wait on a gateway or a colleague come last. */
export const setupSteps = ['team', 'site', 'asset', 'sensor', 'rule', 'reading', 'member'] as const;
export type SetupStep = (typeof setupSteps)[number];

export const overviewSchema = z.object({
  counts: z.object({
    open: z.int(),
    overdue: z.int(),
    assignedToMe: z.int(),
    activeAlerts: z.int(),
    unread: z.int(),
  }),
  /** The caller's latest status changes from a phone, which may not know that they arrived. */
  countedEventIds: z.array(id),
  alerts: z.array(alertSchema),
  /** The caller's live orders, soonest due first. */
  nextDue: z.array(workOrderSchema),
  /** Finished ones count too. */
  hasOrders: z.boolean(),
  /** The first step not yet taken. Null once all are, and for anyone but an Admin. */
  nextSetupStep: growingEnum(setupSteps).nullable(),
});
export type Overview = z.output<typeof overviewSchema>;
