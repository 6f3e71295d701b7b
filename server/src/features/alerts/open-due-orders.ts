import type { Reading } from '@domain/rules/condition';
import { cooldownEndsAt, dueAtFor } from '@domain/rules/timing';
import { fillTitle } from '@domain/rules/title';
import { randomUUID } from 'node:crypto';
import type { Change } from '../../platform/scope';
import { dropHolds } from '../../store/queries/held-alerts';
import {
  linkAlerts,
  renewAlertsOfClosedOrders,
  type RuleOrder,
  saveFirings,
  selectWaitingAlerts,
} from '../../store/queries/threshold-alerts';
import { dealOrders } from '../work-orders/choose-assignee';
import { type Opening, openWorkOrders } from '../work-orders/open-work-order';
import type { Incident } from './incident';
import { pairOf, readSurroundings } from './surroundings';
import { alertWording, type Facts, orderDescription } from './threshold-wording';

export interface Outcome extends Facts {
  /** Absent while the rule's cooldown holds it back. */
  order: RuleOrder | undefined;
  isNewOrder: boolean;
}

interface Evidence extends Facts {
  incident: Incident;
}

function planOrder(
  { now }: Change,
  facts: Evidence,
  assigneeId: string | null,
): Opening & RuleOrder {
  const { rule, sensor, incident } = facts;
  const { comparator, threshold, priority, teamId, escalateAfterMinutes } = rule;
  return {
    id: randomUUID(),
    title: fillTitle(rule.titleTemplate, sensor.name, incident.trigger.value),
    description: orderDescription(facts),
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
    alert: alertWording(facts),
  };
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
  const waiting = (await selectWaitingAlerts(db, ruleIds)).map(alert => ({
    ...alert,
    trigger: JSON.parse(alert.waitingTrigger) as Reading,
  }));

  const incidents = [...waiting, ...stillFiring];
  const { rules, sensors, liveOrders } = await readSurroundings(db, ruleIds, incidents);

  const chooseAssignee = dealOrders(change);
  const firedRules = new Set<Facts['rule']>();
  const openings: Opening[] = [];
  async function fire(facts: Evidence): Promise<RuleOrder> {
    const { assigneeId, rrCursor } = await chooseAssignee(facts.rule);
    firedRules.add(Object.assign(facts.rule, { lastFiredAt: now, rrCursor }));
    change.announce({ type: 'changed', resource: 'rules' });
    const order = planOrder(change, facts, assigneeId);
    openings.push(order);
    return order;
  }

  const outcomes = new Map<string, Outcome>();
  const links = [];
  const toldByOrder = [];
  for (const incident of incidents) {
    const { id, ruleId, sensorId } = incident;
    const [rule, sensor] = [rules[ruleId], sensors[sensorId]];
    if (!rule?.enabled || !sensor) continue;

    const live = liveOrders[pairOf(incident)];
    const isNewOrder = !live && cooldownEndsAt(rule) <= now;
    const order = isNewOrder ? await fire({ rule, sensor, incident }) : live;
    outcomes.set(id, { rule, sensor, incident, order, isNewOrder });
    if (!order) continue;
    liveOrders[pairOf(incident)] = order;
    links.push({ id, workOrderId: order.id });
    if (isNewOrder) toldByOrder.push(id);
  }

  await saveFirings(db, [...firedRules]);
  await openWorkOrders(change, openings);
  const relinked = stillFiring.map(({ id }) => id).filter(id => outcomes.get(id)?.order);
  await renewAlertsOfClosedOrders(db, relinked);
  await linkAlerts(db, links);
  await dropHolds(db, toldByOrder);
  if (links.length > 0) change.announce({ type: 'changed', resource: 'alerts' });
  return outcomes;
}
