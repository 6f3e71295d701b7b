import type { Reading } from '@domain/rules/condition';
import { cooldownEndsAt, dueAtFor } from '@domain/rules/timing';
import { fillTitle } from '@domain/rules/title';
import { keyBy } from 'es-toolkit';
import type { Change } from '../../platform/scope';
import type { Row } from '../../store/db';
import { getPlacedSensor } from '../../store/queries/sensor-places';
import {
  linkAlerts,
  selectRulesById,
  selectWaitingAlerts,
} from '../../store/queries/threshold-alerts';
import { findLiveRuleOrder } from '../../store/queries/work-orders';
import { updateRow } from '../../store/rows';
import { chooseAssignee } from '../work-orders/choose-assignee';
import { openWorkOrder } from '../work-orders/open-work-order';
import type { Incident } from './incident';
import { alertWording, orderDescription } from './threshold-wording';

type Rule = Row<'workflowRules'>;
type Order = Row<'workOrders'>;

export interface Outcome {
  rule: Rule;
  incident: Incident;
  /** Absent while the rule's cooldown holds it back. */
  order: Order | undefined;
  isNewOrder: boolean;
}

async function fire(change: Change, rule: Rule, incident: Incident): Promise<Order> {
  const { db, now } = change;
  const { comparator, threshold, priority, teamId, escalateAfterMinutes } = rule;
  const sensor = await getPlacedSensor(db, incident.sensorId);
  const { assigneeId, rrCursor } = await chooseAssignee(change, rule);

  const fired = { lastFiredAt: now, rrCursor };
  Object.assign(rule, fired);
  await updateRow(db, 'workflowRules', rule.id, fired);
  change.announce({ type: 'changed', resource: 'rules', id: rule.id });

  return openWorkOrder(change, {
    title: fillTitle(rule.titleTemplate, sensor.name, incident.trigger.value),
    description: orderDescription({ rule, sensor, incident }),
    priority,
    dueAt: dueAtFor(priority, now),
    escalateAfterMinutes,
    teamId,
    assigneeId,
    source: 'sensor',
    ruleId: rule.id,
    sensorId: sensor.id,
    assetId: sensor.assetId,
    siteId: sensor.siteId,
    trigger: {
      ...incident.trigger,
      sensorName: sensor.name,
      unit: sensor.unit,
      comparator,
      threshold,
    },
    alert: alertWording({ rule, sensor, incident }),
  });
}

/**
 * Gives each waiting alert of these rules an order, as far as cooldowns allow: the live one of its
 * rule and sensor, or else a new one. `stillFiring` alerts have had an order before, so they queue
 * behind the rest, and only for this once. Returns the outcomes by alert id.
 */
export async function openDueOrders(
  change: Change,
  ruleIds: string[],
  stillFiring: Incident[] = [],
): Promise<Map<string, Outcome>> {
  const { db, now } = change;
  const rules = keyBy(await selectRulesById(db, ruleIds), rule => rule.id);
  const waiting = (await selectWaitingAlerts(db, ruleIds)).map(alert => ({
    ...alert,
    trigger: JSON.parse(alert.waitingTrigger) as Reading,
  }));

  const liveOrders = new Map<string, Order | undefined>();
  const outcomes = new Map<string, Outcome>();
  const links = [];
  for (const incident of [...waiting, ...stillFiring]) {
    const { id, ruleId, sensorId } = incident;
    const rule = rules[ruleId];
    if (!rule?.enabled) continue;

    const pair = ruleId + sensorId;
    const live = liveOrders.has(pair)
      ? liveOrders.get(pair)
      : await findLiveRuleOrder(db, ruleId, sensorId);
    const isNewOrder = !live && cooldownEndsAt(rule) <= now;
    const order = isNewOrder ? await fire(change, rule, incident) : live;
    liveOrders.set(pair, order);
    outcomes.set(id, { rule, incident, order, isNewOrder });
    if (order) links.push({ id, workOrderId: order.id });
  }

  await linkAlerts(db, links);
  if (links.length > 0) change.announce({ type: 'changed', resource: 'alerts' });
  return outcomes;
}
