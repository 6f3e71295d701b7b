import type { Holds, RuleTest, Verdict } from '@domain/api/rule-trials';
import type { RulePatch } from '@domain/api/rules';
import { MINUTE } from '@domain/durations';
import { breaches } from '@domain/rules/condition';
import { cooldownEndsAt } from '@domain/rules/timing';
import { sortBy } from 'es-toolkit';
import { requireOwned } from '../../platform/ownership';
import type { View } from '../../platform/scope';
import type { Row } from '../../store/db';
import { selectWatches } from '../../store/queries/rule-states';
import type { SensorWithState } from '../../store/queries/sensors';
import { selectLiveOrdersOfRules } from '../../store/queries/threshold-alerts';
import { fieldsOf, isSameCondition, patched } from './rule-fields';
import { requireScope } from './rule-scope';

/** What a saved rule has been through. */
interface History {
  ruleId: string;
  cooldownUntil: number;
  /** False when the test is of a changed condition, whose runs would start afresh. */
  keepsRuns: boolean;
  liveOrders: Pick<Row<'workOrders'>, 'id' | 'number' | 'sensorId'>[];
}

export async function testSavedRule(
  view: View,
  id: string,
  unsaved?: RulePatch | null,
): Promise<Verdict> {
  const row = await requireOwned(view, 'workflowRules', id);
  const rule = patched(fieldsOf(row), unsaved ?? {});
  return testRule(
    view,
    { ...rule, enabled: rule.enabled && row.archivedAt === null },
    {
      ruleId: id,
      cooldownUntil: cooldownEndsAt({ ...rule, lastFiredAt: row.lastFiredAt }),
      keepsRuns: isSameCondition(row, rule),
      liveOrders: await selectLiveOrdersOfRules(view.db, [id]),
    },
  );
}

export async function testRule(view: View, rule: RuleTest, history?: History): Promise<Verdict> {
  const verdicts = [];
  for (const sensor of await requireScope(view, rule)) {
    const { lastValue: value, lastReadingAt: recordedAt, unit } = sensor;
    if (value === null || recordedAt === null) continue;
    const triggers = breaches(rule, value);
    verdicts.push({
      triggers,
      reading: { sensorId: sensor.id, sensorName: sensor.name, value, unit, recordedAt },
      heldBackBy: triggers ? await findHolds(view, rule, sensor, history) : {},
    });
  }

  const [nearest] = sortBy(verdicts, [
    ({ triggers }) => (triggers ? 0 : 1),
    ({ heldBackBy }) => Object.keys(heldBackBy).length,
    ({ reading }) => -reading.recordedAt,
  ]);
  const result = nearest?.triggers ? 'would trigger' : 'would not';
  return { result, reading: null, heldBackBy: {}, ...nearest };
}

async function findHolds(
  view: View,
  { enabled, sustainMinutes = 0 }: RuleTest,
  sensor: SensorWithState,
  history?: History,
): Promise<Holds> {
  const elapsedMinutes = history?.keepsRuns ? await minutesOfRun(view, history.ruleId, sensor) : 0;
  // The newest, since an order may be reopened beside its successor.
  const liveOrder = history?.liveOrders.findLast(order => order.sensorId === sensor.id);
  return {
    ...(enabled === false && { switchedOff: true }),
    ...(elapsedMinutes < sustainMinutes && { sustain: { elapsedMinutes, sustainMinutes } }),
    ...(history && history.cooldownUntil > view.now && { cooldownUntil: history.cooldownUntil }),
    ...(liveOrder && { liveOrder }),
  };
}

async function minutesOfRun(
  { db, now }: View,
  ruleId: string,
  sensor: SensorWithState,
): Promise<number> {
  const watches = await selectWatches(db, [sensor.key]);
  const since = watches.find(watch => watch.ruleId === ruleId)?.run?.startedAt;
  const until = sensor.reportsOnChange ? now : sensor.lastReadingAt;
  return since && until ? Math.max(0, Math.floor((until - since) / MINUTE)) : 0;
}
