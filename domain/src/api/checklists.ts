import { z } from 'zod';
import { archiving } from './archiving';
import { growingEnum, id, instant, text } from './fields';

export const stepKinds = ['tick', 'pass_fail', 'number', 'text'] as const;
export type StepKind = (typeof stepKinds)[number];

export const MOST_STEPS = 100;
export const MAX_ANSWER_LENGTH = 1000;

export const newStepSchema = z
  .object({
    label: text(1, 200),
    kind: z.enum(stepKinds),
    /** True unless given. */
    required: z.boolean().optional(),
    /** These three are for a number, which passes at either end of its range. */
    min: z.number().nullish(),
    max: z.number().nullish(),
    unit: text(0, 20).optional(),
  })
  .refine(({ kind, min, max }) => kind !== 'number' || (min ?? -Infinity) <= (max ?? Infinity), {
    path: ['max'],
    error: 'Must not be below the lowest value',
  });
export type NewStep = z.output<typeof newStepSchema>;

export const newChecklistSchema = z.object({
  id: id.optional(),
  name: text(2, 80),
  steps: z.array(newStepSchema).min(1).max(MOST_STEPS),
});
export type NewChecklist = z.output<typeof newChecklistSchema>;

export const checklistPatchSchema = newChecklistSchema
  .omit({ id: true })
  .partial()
  .extend(archiving);
export type ChecklistPatch = z.output<typeof checklistPatchSchema>;

const stepSchema = z.object({
  label: z.string(),
  kind: growingEnum(stepKinds),
  required: z.boolean(),
  min: z.number().nullable(),
  max: z.number().nullable(),
  unit: z.string(),
});
export type Step = z.output<typeof stepSchema>;

export const checklistSchema = z.object({
  id,
  orgId: id,
  name: z.string(),
  steps: z.array(stepSchema),
  archivedAt: instant.nullable(),
  createdAt: instant,
});
export type Checklist = z.output<typeof checklistSchema>;

/** A tick is true, a pass true and a fail false. Null takes an answer back. */
const answerValue = z.union([z.boolean(), z.number(), text(1, MAX_ANSWER_LENGTH)]).nullable();
export type AnswerValue = z.output<typeof answerValue>;

export const newAnswerSchema = z.object({
  id: id.optional(),
  deviceAt: instant.optional(),
  stepId: id,
  value: answerValue,
  note: text(0, MAX_ANSWER_LENGTH).optional(),
});
export type NewAnswer = z.output<typeof newAnswerSchema>;

export const linkedOrderSchema = z.object({ id, number: z.int() });

/** A step of one order's own copy, with its latest answer. */
export const orderStepSchema = stepSchema.extend({
  id,
  answer: z
    .object({
      id,
      value: answerValue,
      note: z.string(),
      memberId: id,
      memberName: z.string(),
      at: instant,
      deviceAt: instant.nullable(),
    })
    .nullable(),
  followUp: linkedOrderSchema.nullable(),
});
export type OrderStep = z.output<typeof orderStepSchema>;
