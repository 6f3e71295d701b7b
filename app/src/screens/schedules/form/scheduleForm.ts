import { newScheduleSchema, timingProblems } from '@domain/api/schedules';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

/** The due time stays the ISO text that its field holds and the API takes. */
export const scheduleFormSchema = newScheduleSchema
  .extend({ firstDueAt: z.string().nullish() })
  .superRefine(
    (values, context) => {
      for (const [field, message] of Object.entries(timingProblems(values))) {
        context.addIssue({ code: 'custom', path: [field], message });
      }
    },
    { when: () => true },
  );

export type ScheduleForm = UseFormReturn<z.output<typeof scheduleFormSchema>>;

export const BLANK = {
  title: '',
  description: '',
  siteId: null,
  checklistId: null,
  basis: 'calendar',
  every: 1,
  unit: 'month',
  firstDueAt: null,
  leadDays: 0,
  sensorId: null,
  counted: 0,
  priority: 'medium',
  teamId: '',
  assignMode: 'least_open',
  fixedMemberId: null,
  enabled: true,
} as const;
