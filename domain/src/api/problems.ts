import type { z } from 'zod';
import { id, instant } from './fields';
import { newWorkOrderSchema } from './work-orders';

export const problemSchema = newWorkOrderSchema
  .pick({ title: true, description: true, priority: true })
  .partial({ priority: true });
export type Problem = z.output<typeof problemSchema>;

/** `id` becomes the order's, so photos can be addressed to it before it exists. */
export const problemReportSchema = problemSchema.extend({
  id: id.optional(),
  deviceAt: instant.optional(),
});
export type ProblemReport = z.output<typeof problemReportSchema>;
