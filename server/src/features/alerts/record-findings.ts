import { HOUR } from '@domain/durations';
import { uniq } from 'es-toolkit';
import type { Change } from '../../platform/scope';
import { toFlag } from '../../store/flag';
import { rememberLateReadings } from '../../store/queries/late-readings';
import { saveWatches } from '../../store/queries/rule-states';
import { getPlacedSensor } from '../../store/queries/sensor-places';
import { updateAlertProgress } from '../../store/queries/threshold-alerts';
import { getNamedOrder } from '../../store/queries/work-orders';
import { insertRows } from '../../store/rows';
import { notify } from '../notifications/notify';
import { teamManagers } from '../notifications/recipients';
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
async function tellOfAlert(change: Change, alert: NewAlert, outcome: Outcome): Promise<void> {
  const { rule, incident, order, isNewOrder } = outcome;
  const { watch, isRepeat } = alert;
  if (isNewOrder) return;
  if (isRepeat || order) {
    if (change.now - (watch.repeatNotifiedAt ?? 0) < REPEAT_NOTIFICATION_INTERVAL) return;
    watch.repeatNotifiedAt = change.now;
  }
  const facts = { rule, incident, sensor: await getPlacedSensor(change.db, watch.sensorId) };
  const message = order
    ? alertOnLiveOrder(facts, await getNamedOrder(change.db, order.id))
    : alertInCooldown(facts);
  const recipients = [order?.assigneeId ?? null, ...(await teamManagers(change, [rule.teamId]))];
  await notify(change, recipients, message);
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
    for (const alert of newAlerts) {
      const outcome = outcomes.get(alert.alertId);
      if (outcome) await tellOfAlert(change, alert, outcome);
    }
  }

  await rememberLateReadings(change.db, lateArrivals);
  await saveWatches(change.db, [...changedWatches]);
  if (newAlerts.length + progress.length > 0) {
    change.announce({ type: 'changed', resource: 'alerts' });
  }
}
