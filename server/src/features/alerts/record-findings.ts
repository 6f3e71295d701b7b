import { uniq } from 'es-toolkit';
import type { Change } from '../../platform/scope';
import { toFlag } from '../../store/flag';
import { rememberLateReadings } from '../../store/queries/late-readings';
import { saveWatches } from '../../store/queries/rule-states';
import { updateAlertProgress } from '../../store/queries/threshold-alerts';
import { insertRows } from '../../store/rows';
import type { Findings, NewAlert } from './findings';
import { incidentOf } from './incident';
import { openDueOrders } from './open-due-orders';
import { tellOfNewAlerts } from './tell-of-alerts';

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
    await tellOfNewAlerts(change, newAlerts, outcomes);
  }

  await rememberLateReadings(change.db, lateArrivals);
  await saveWatches(change.db, [...changedWatches]);
  if (newAlerts.length + progress.length > 0) {
    change.announce({ type: 'changed', resource: 'alerts' });
  }
}
