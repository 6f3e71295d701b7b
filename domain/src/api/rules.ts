import { z } from 'zod';
import { titlePlaceholders, unknownPlaceholders } from '../rules/title';
import { comparators } from '../vocabulary';
import { archivableQuery, archiving } from './archiving';
import { commaList, growingEnum, id, instant, text } from './fields';
import { newOrderPolicy, orderPolicy } from './order-policy';
import { pageOf } from './paging';
import { metric } from './sensors';

export const DEFAULT_ESCALATION_MINUTES = 15;
const MINUTES_IN_A_DAY = 1440;
const LONGEST_COOLDOWN_MINUTES = 365 * MINUTES_IN_A_DAY;

const ruleScope = z.object({
  sensorId: id.nullish(),
  assetId: id.nullish(),
  metric: metric.nullish(),
});
/** One sensor, or every sensor of a metric on an asset. */
export type RuleScope = z.output<typeof ruleScope>;

export const ruleConditionSchema = ruleScope.extend({
  comparator: z.enum(comparators),
  threshold: z.number(),
  sustainMinutes: z.int().min(0).max(MINUTES_IN_A_DAY),
});
export type RuleCondition = z.output<typeof ruleConditionSchema>;

export const newRuleSchema = ruleConditionSchema.extend({
  id: id.optional(),
  titleTemplate: text(1, 200).refine(
    template => unknownPlaceholders(template).length === 0,
    `Only ${titlePlaceholders.join(' and ')} can be filled in`,
  ),
  ...newOrderPolicy,
  cooldownMinutes: z.int().min(0).max(LONGEST_COOLDOWN_MINUTES),
  /** Null switches escalation off. */
  escalateAfterMinutes: z.int().min(1).max(MINUTES_IN_A_DAY).nullish(),
  enabled: z.boolean().optional(),
});
export type NewRule = z.output<typeof newRuleSchema>;

export const rulePatchSchema = newRuleSchema.omit({ id: true }).partial().extend(archiving);
export type RulePatch = z.output<typeof rulePatchSchema>;

export const ruleQuery = archivableQuery.extend({ assetId: commaList(id).optional() });
export type RuleQuery = z.output<typeof ruleQuery>;

export const ruleSchema = z.object({
  id,
  orgId: id,
  sensorId: id.nullable(),
  sensorName: z.string().nullable(),
  assetId: id.nullable(),
  metric: z.string().nullable(),
  /** The asset of either kind of scope. */
  assetName: z.string(),
  assetCategory: z.string(),
  siteId: id,
  siteName: z.string(),
  timeZone: z.string(),
  /** Null while the rule covers no sensor. */
  unit: z.string().nullable(),
  comparator: growingEnum(comparators),
  threshold: z.number(),
  sustainMinutes: z.int(),
  titleTemplate: z.string(),
  ...orderPolicy,
  cooldownMinutes: z.int(),
  escalateAfterMinutes: z.int().nullable(),
  enabled: z.boolean(),
  lastFiredAt: instant.nullable(),
  rrCursor: z.int(),
  archivedAt: instant.nullable(),
});
export type Rule = z.output<typeof ruleSchema>;

export const rulePageSchema = pageOf(ruleSchema).extend({
  /** On the first page only. */
  summary: z.object({ total: z.int(), enabled: z.int(), uncoveredSensors: z.int() }).optional(),
});
export type RulePage = z.output<typeof rulePageSchema>;
