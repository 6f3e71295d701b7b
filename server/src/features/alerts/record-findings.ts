import { HOUR } from '@domain/durations';
import { keyBy, uniq } from 'es-toolkit';
import type { Change } from '../../platform/scope';
import { toFlag } from '../../store/flag';
import { rememberLateReadings } from '../../store/queries/late-readings';
import { saveWatches } from '../../store/queries/rule-states';
import { updateAlertProgress } from '../../store/queries/threshold-alerts';
import { selectNamedOrders } from '../../store/queries/work-orders';
import { insertRows } from '../../store/rows';
import { notifyOfEvents, type Delivery } from '../notifications/notify';
import { managerFinder } from '../notifications/recipients';
import type { Findings, NewAlert } from './findings';
import { incidentOf } from './incident';
import { openDueOrders, type Outcome } from './open-due-orders';
import { alertInCooldown, alertOnLiveOrder } from './threshold-wording';

const REPEAT_NOTIFICATION_INTERVAL = HOUR;

function insertAlerts({ db, orgId }: Change, alerts: NewAlert[]): Promise<void> {
  return insertRows(
    db,
    'alerts',
    alerts.map(alert => {
      const { trigger, ...columns } = incidentOf(alert);
      const { comparator, threshold } = alert.watch.condition;
      return {
        ...columns,
        orgId,
        kind: 'threshold',
        comparator,
        threshold,
        late: toFlag(alert.late),
        waitingTrigger: JSON.stringify(trigger),
      };
    }),
  );
}

/** An alert that opened an order needs no message of its own: the order's tells of both. */
function claimMessage({ now }: Change, { watch, isRepeat }: NewAlert, outcome: Outcome): boolean {
  if (outcome.isNewOrder) return false;
  if (isRepeat || outcome.order) {
    if (now - (watch.repeatNotifiedAt ?? 0) < REPEAT_NOTIFICATION_INTERVAL) return false;
    watch.repeatNotifiedAt = now;
  }
  return true;
}

async function tellOfAlerts(change: Change, outcomes: Outcome[]): Promise<void> {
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

/** Writes what the rules found, with the orders and notifications that follow from it. */
export async function recordFindings(change: Change, findings: Findings): Promise<void> {
  const { newAlerts, stillFiring, progress, lateArrivals, changedWatches } = findings;
  await updateAlertProgress(change.db, progress);

  const firings = [...newAlerts, ...stillFiring];
  if (firings.length > 0) {
    await insertAlerts(change, newAlerts);
    const ruleIds = uniq(firings.map(({ watch }) => watch.ruleId));
    const outcomes = await openDueOrders(change, ruleIds, stillFiring.map(incidentOf));
    for (const { alertId, watch } of firings) {
      watch.knowsLiveOrder = outcomes.get(alertId)?.order !== undefined;
    }
    const untold = newAlerts.flatMap(alert => {
      const outcome = outcomes.get(alert.alertId);
      return outcome && claimMessage(change, alert, outcome) ? outcome : [];
    });
    await tellOfAlerts(change, untold);
  }

  await rememberLateReadings(change.db, lateArrivals);
  await saveWatches(change.db, [...changedWatches]);
  if (newAlerts.length + progress.length > 0) {
    change.announce({ type: 'changed', resource: 'alerts' });
  }
}
