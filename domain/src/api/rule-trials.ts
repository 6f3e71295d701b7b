import { z } from 'zod';
import { id, instant } from './fields';
import { ruleConditionSchema } from './rules';

export const ruleTestSchema = ruleConditionSchema
  .partial({ sustainMinutes: true })
  .extend({ enabled: z.boolean().optional() });
export type RuleTest = z.output<typeof ruleTestSchema>;

/** What stands between a breaching reading and an order. */
const holdsSchema = z.object({
  switchedOff: z.literal(true).optional(),
  sustain: z.object({ elapsedMinutes: z.int(), sustainMinutes: z.int() }).optional(),
  cooldownUntil: instant.optional(),
  liveOrder: z.object({ id, number: z.int() }).optional(),
});
export type Holds = z.output<typeof holdsSchema>;

export const verdictSchema = z.object({
  result: z.enum(['would trigger', 'would not']),
  /** Of several sensors, that of the one nearest to opening an order. */
  reading: z
    .object({
      sensorId: id,
      sensorName: z.string(),
      value: z.number(),
      unit: z.string(),
      recordedAt: instant,
    })
    .nullable(),
  heldBackBy: holdsSchema,
});
export type Verdict = z.output<typeof verdictSchema>;

export const BACKTEST_DAYS = 30;
export const MOST_BACKTEST_ALERTS = 10_000;

export const backtestRequestSchema = ruleConditionSchema.extend({
  since: instant.optional(),
  until: instant.optional(),
  /** How many alerts to list, counting back from the newest. */
  limit: z.int().min(1).max(MOST_BACKTEST_ALERTS).optional(),
});
export type BacktestRequest = z.output<typeof backtestRequestSchema>;

export const backtestSchema = z.object({
  total: z.int(),
  alerts: z.array(
    z.object({
      sensorId: id,
      startedAt: instant,
      firedAt: instant,
      endedAt: instant.nullable(),
      peak: z.number(),
    }),
  ),
});
export type Backtest = z.output<typeof backtestSchema>;
