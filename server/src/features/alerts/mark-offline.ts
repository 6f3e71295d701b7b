import { HOUR } from '@domain/durations';
import { breaches } from '@domain/rules/condition';
import { groupBy, keyBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { Change } from '../../platform/scope';
import { endAlerts } from '../../store/queries/alerts';
import { noteSilencesTold, selectUntoldSilences } from '../../store/queries/offline-alerts';
import { selectWatches } from '../../store/queries/rule-states';
import { selectPlacedSensors } from '../../store/queries/sensor-places';
import { updateSensorStates } from '../../store/queries/sensor-states';
import { insertRows } from '../../store/rows';
import { managerFinder } from '../notifications/recipients';
import { tellOfSilences, type Silence } from './tell-of-silences';

export const OFFLINE_NOTIFICATION_INTERVAL = HOUR;

export async function markOffline(change: Change, keys: number[]): Promise<void> {
  if (keys.length === 0) return;
  const { db, orgId, now } = change;
  const sensors = await selectPlacedSensors(db, { keys });
  await updateSensorStates(db, keys, { online: 0 });
  await insertRows(
    db,
    'alerts',
    sensors.map(sensor => ({
      id: randomUUID(),
      orgId,
      kind: 'offline',
      sensorId: sensor.id,
      startedAt: sensor.lastReceivedAt ?? now,
      firedAt: now,
      late: 0,
    })),
  );
  announceConnectivity(change);
}

/** A sensor that drops again within the interval is reported at its end, if it is still silent. */
export async function reportSilences(change: Change): Promise<void> {
  const { db, orgId, now } = change;
  const untold = await selectUntoldSilences(db, now - OFFLINE_NOTIFICATION_INTERVAL, orgId);
  const alerts = keyBy(untold, ({ sensorId }) => sensorId);
  const sensors = await selectPlacedSensors(db, { ids: Object.keys(alerts) });
  const keys = sensors.map(({ key }) => key);
  const watches = groupBy(await selectWatches(db, keys), ({ sensorKey }) => sensorKey);
  const managersOf = managerFinder(change);

  const news: Silence[] = [];
  for (const sensor of sensors) {
    const { key, assetTeamId, lastValue } = sensor;
    const alert = alerts[sensor.id];
    if (!alert) continue;
    const watching = watches[key] ?? [];
    const teamIds = assetTeamId ? [assetTeamId] : watching.map(({ teamId }) => teamId);
    const breached = watching
      .map(({ condition }) => condition)
      .find(condition => lastValue !== null && breaches(condition, lastValue));
    const recipients = await managersOf(teamIds);
    news.push({ alertId: alert.id, sensor, since: alert.startedAt, breached, recipients });
  }

  await noteSilencesTold(db, untold, now);
  await tellOfSilences(change, news);
}

export async function endOfflineAlerts(change: Change, sensorIds: string[]): Promise<void> {
  if (sensorIds.length === 0) return;
  await endAlerts(change.db, change.orgId, { kind: ['offline'], sensorId: sensorIds }, change.now);
  announceConnectivity(change);
}

function announceConnectivity({ announce }: Change): void {
  announce({ type: 'changed', resource: 'alerts' });
  announce({ type: 'changed', resource: 'sensors' });
}
