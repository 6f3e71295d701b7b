import type { Reading } from '@domain/rules/condition';
import { cooldownEndsAt, dueAtFor } from '@domain/rules/timing';
import { fillTitle } from '@domain/rules/title';
import { keyBy } from 'es-toolkit';
import type { Change } from '../../platform/scope';
import type { Row } from '../../store/db';
import { getPlacedSensor } from '../../store/queries/sensor-places';
import {
  linkAlerts,
  renewLinkedAlerts,
  selectLiveOrdersOfRules,
  selectRulesById,
  selectWaitingAlerts,
  type RuleOrder,
} from '../../store/queries/threshold-alerts';
import { updateRow } from '../../store/rows';
import { chooseAssignee } from '../work-orders/choose-assignee';
import { openWorkOrder } from '../work-orders/open-work-order';
import type { Incident } from './incident';
import { alertWording, orderDescription } from './threshold-wording';

type Rule = Row<'workflowRules'>;

export interface Outcome {
  rule: Rule;
  incident: Incident;
  /** Absent while the rule's cooldown holds it back. */
  order: RuleOrder | undefined;
  isNewOrder: boolean;
}

function pairOf({ ruleId, sensorId }: Incident | RuleOrder): string {
  return [ruleId, sensorId].join();
}

async function fire(change: Change, rule: Rule, incident: Incident): Promise<RuleOrder> {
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
    checklistId: rule.checklistId,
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

  const liveOrders = keyBy(await selectLiveOrdersOfRules(db, ruleIds), pairOf);
  const outcomes = new Map<string, Outcome>();
  const links = [];
  for (const incident of [...waiting, ...stillFiring]) {
    const { id, ruleId } = incident;
    const rule = rules[ruleId];
    if (!rule?.enabled) continue;

    const live = liveOrders[pairOf(incident)];
    const isNewOrder = !live && cooldownEndsAt(rule) <= now;
    const order = isNewOrder ? await fire(change, rule, incident) : live;
    outcomes.set(id, { rule, incident, order, isNewOrder });
    if (!order) continue;
    liveOrders[pairOf(incident)] = order;
    links.push({ id, workOrderId: order.id });
  }

  const followedUp = stillFiring.map(({ id }) => id).filter(id => outcomes.get(id)?.isNewOrder);
  await renewLinkedAlerts(db, followedUp);
  await linkAlerts(db, links);
  if (links.length > 0) change.announce({ type: 'changed', resource: 'alerts' });
  return outcomes;
}
