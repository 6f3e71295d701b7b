import { z } from 'zod';
import { assignModes, comparators, priorities } from '../vocabulary';
import { growingEnum, id, instant, text } from './fields';
import { metric } from './sensors';

export const DEFAULT_ESCALATION_MINUTES = 15;
const MINUTES_IN_A_DAY = 1440;

export const newRuleSchema = z.object({
  id: id.optional(),
  sensorId: id.nullish(),
  assetId: id.nullish(),
  metric: metric.nullish(),
  comparator: z.enum(comparators),
  threshold: z.number(),
  sustainMinutes: z.int().min(0).max(MINUTES_IN_A_DAY),
  titleTemplate: text(1, 120),
  priority: z.enum(priorities),
  teamId: id,
  assignMode: z.enum(assignModes),
  fixedMemberId: id.nullish(),
  cooldownMinutes: z
    .int()
    .min(0)
    .max(30 * MINUTES_IN_A_DAY),
  escalateAfterMinutes: z.int().min(1).max(MINUTES_IN_A_DAY).nullish(),
  enabled: z.boolean().optional(),
});
export type NewRule = z.output<typeof newRuleSchema>;

export const ruleSchema = z.object({
  id,
  orgId: id,
  sensorId: id.nullable(),
  assetId: id.nullable(),
  metric: z.string().nullable(),
  comparator: growingEnum(comparators),
  threshold: z.number(),
  sustainMinutes: z.int(),
  titleTemplate: z.string(),
  priority: growingEnum(priorities),
  teamId: id,
  assignMode: growingEnum(assignModes),
  fixedMemberId: id.nullable(),
  cooldownMinutes: z.int(),
  escalateAfterMinutes: z.int().nullable(),
  enabled: z.boolean(),
  lastFiredAt: instant.nullable(),
  rrCursor: z.int(),
  archivedAt: instant.nullable(),
});
export type Rule = z.output<typeof ruleSchema>;
