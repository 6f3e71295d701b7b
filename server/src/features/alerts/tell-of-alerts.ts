import { HOUR } from '@domain/durations';
import { cooldownEndsAt } from '@domain/rules/timing';
import { keyBy, partition, uniq } from 'es-toolkit';
import type { Change } from '../../platform/scope';
import {
  dropHolds,
  type Hold,
  saveHolds,
  selectAlertsPastHold,
} from '../../store/queries/held-alerts';
import { saveWatches, selectWatches } from '../../store/queries/rule-states';
import { selectNamedOrders } from '../../store/queries/work-orders';
import { notifyOfEvents, type Delivery } from '../notifications/notify';
import { managerFinder } from '../notifications/recipients';
import type { NewAlert } from './findings';
import type { Outcome } from './open-due-orders';
import { pairOf, readSurroundings } from './surroundings';
import { alertInCooldown, alertOnLiveOrder } from './threshold-wording';

const REPEAT_NOTIFICATION_INTERVAL = HOUR;

async function tell(change: Change, outcomes: Outcome[]): Promise<void> {
  if (outcomes.length === 0) return;
  const orderIds = outcomes.flatMap(({ order }) => order?.id ?? []);
  const orders = keyBy(await selectNamedOrders(change.db, orderIds), order => order.id);
  const managersOf = managerFinder(change);

  const events: Delivery[][] = [];
  for (const outcome of outcomes) {
    const order = outcome.order && orders[outcome.order.id];
    const message = order ? alertOnLiveOrder(outcome, order) : alertInCooldown(outcome);
    const recipients = [order?.assigneeId ?? null, ...(await managersOf([outcome.rule.teamId]))];
    events.push([[recipients, message]]);
  }
  await notifyOfEvents(change, events);
}

/** Leaves it to the caller to save the alerts' watches. */
export async function tellOfNewAlerts(
  change: Change,
  alerts: NewAlert[],
  outcomes: Map<string, Outcome>,
): Promise<void> {
  const due: Outcome[] = [];
  const holds: Hold[] = [];
  // Of the repeats in a backlog only one is told of, and that must be the one that goes on.
  const activeFirst = partition(alerts, ({ run }) => run.endedAt === null).flat();

  for (const { alertId, watch, isRepeat } of activeFirst) {
    const outcome = outcomes.get(alertId);
    // An alert that opened an order needs no message of its own: the order's tells of both.
    if (!outcome || outcome.isNewOrder) continue;
    if (isRepeat || outcome.order) {
      const heldUntil = (watch.repeatNotifiedAt ?? 0) + REPEAT_NOTIFICATION_INTERVAL;
      if (change.now < heldUntil) {
        if (outcome.incident.endedAt === null) holds.push({ id: alertId, heldUntil });
        continue;
      }
      watch.repeatNotifiedAt = change.now;
    }
    due.push(outcome);
  }
  await saveHolds(change.db, holds);
  await tell(change, due);
}

/** A repeat that came too soon after another may be the one from which a fridge never recovers. */
export async function tellOfHeldAlerts(change: Change): Promise<void> {
  const { db, orgId, now } = change;
  const alerts = await selectAlertsPastHold(db, now, orgId);
  const ruleIds = uniq(alerts.map(({ ruleId }) => ruleId));
  const { rules, sensors, liveOrders } = await readSurroundings(db, ruleIds, alerts);

  const due = new Map<string | null, Outcome>();
  for (const incident of alerts) {
    const [rule, sensor] = [rules[incident.ruleId], sensors[incident.sensorId]];
    const order = liveOrders[pairOf(incident)];
    // With neither, a sensor that is still past the threshold gets an order, which tells of it.
    if (rule && sensor && (order || cooldownEndsAt(rule) > now)) {
      due.set(incident.id, { rule, sensor, incident, order, isNewOrder: false });
    }
  }

  const sensorKeys = Object.values(sensors).map(({ key }) => key);
  const watches = (await selectWatches(db, sensorKeys))
    .filter(({ activeAlertId }) => due.has(activeAlertId))
    .map(watch => ({ ...watch, repeatNotifiedAt: now }));
  await saveWatches(db, watches);
  const alertIds = alerts.map(({ id }) => id);
  await dropHolds(db, alertIds);
  await tell(change, [...due.values()]);
}
