import { groupBy } from 'es-toolkit';
import type { Change } from '../../platform/scope';
import { endAlerts, stopWaiting } from '../../store/queries/alerts';
import { forgetRuns, selectRememberedPairs, selectWatches } from '../../store/queries/rule-states';
import { selectPlacedSensors } from '../../store/queries/sensor-places';
import { updateSensorStates } from '../../store/queries/sensor-states';

/**
 * Ends a rule's alerts, and forgets the runs that it was timing. For a rule that is
 * switched off or archived, or whose condition or scope changes.
 */
export async function restartRule(
  { db, orgId, now, announce }: Change,
  ruleId: string,
  onlyFor?: { id: string; key: number },
): Promise<void> {
  await endAlerts(db, orgId, { ruleId, sensorId: onlyFor && [onlyFor.id] }, now);
  await stopWaiting(db, ruleId, onlyFor?.id);
  await forgetRuns(db, ruleId, onlyFor?.key);
  announce({ type: 'changed', resource: 'alerts' });
}

/** Ends what no longer applies to sensors that were just archived, moved or given a new metric. */
export async function releaseSensors(change: Change, sensorIds: string[]): Promise<void> {
  const { db, orgId, now } = change;
  const sensors = await selectPlacedSensors(db, { ids: sensorIds });
  const keys = sensors.map(sensor => sensor.key);
  const watching = groupBy(await selectWatches(db, keys), watch => watch.sensorKey);
  const remembered = groupBy(await selectRememberedPairs(db, keys), pair => pair.sensorKey);

  for (const sensor of sensors) {
    for (const { ruleId } of remembered[sensor.key] ?? []) {
      const stillWatches = watching[sensor.key]?.some(watch => watch.ruleId === ruleId);
      if (!stillWatches) await restartRule(change, ruleId, sensor);
    }
  }

  const archived = sensors.filter(sensor => sensor.archivedAt !== null);
  if (archived.length === 0) return;
  await endAlerts(db, orgId, { sensorId: archived.map(sensor => sensor.id) }, now);
  // If it is restored, the sensor waits for a reading rather than going offline at once.
  const archivedKeys = archived.map(sensor => sensor.key);
  await updateSensorStates(db, archivedKeys, { online: 0, lastReceivedAt: null });
  change.announce({ type: 'changed', resource: 'alerts' });
}
