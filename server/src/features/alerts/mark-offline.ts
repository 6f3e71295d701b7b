import { HOUR } from '@domain/durations';
import { breaches } from '@domain/rules/condition';
import { groupBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { Change } from '../../platform/scope';
import { endAlerts } from '../../store/queries/alerts';
import { selectRecentlyReported } from '../../store/queries/offline-alerts';
import { selectWatches } from '../../store/queries/rule-states';
import { selectPlacedSensors } from '../../store/queries/sensor-places';
import { updateSensorStates } from '../../store/queries/sensor-states';
import { insertRows } from '../../store/rows';
import { managerFinder } from '../notifications/recipients';
import { tellOfSilences, type Silence } from './tell-of-silences';

const OFFLINE_NOTIFICATION_INTERVAL = HOUR;

export async function markOffline(change: Change, keys: number[]): Promise<void> {
  if (keys.length === 0) return;
  const { db, orgId, now } = change;
  const sensors = await selectPlacedSensors(db, { keys });
  const watches = groupBy(await selectWatches(db, keys), ({ sensorKey }) => sensorKey);
  const managersOf = managerFinder(change);
  const sensorIds = sensors.map(({ id }) => id);
  const reported = await selectRecentlyReported(db, sensorIds, now - OFFLINE_NOTIFICATION_INTERVAL);

  const alerts = [];
  const news: Silence[] = [];
  for (const sensor of sensors) {
    const { key, assetTeamId, lastValue } = sensor;
    const [alertId, since] = [randomUUID(), sensor.lastReceivedAt ?? now];
    const isNews = !reported.has(sensor.id);
    alerts.push({
      id: alertId,
      orgId,
      kind: 'offline',
      sensorId: sensor.id,
      startedAt: since,
      firedAt: now,
      late: 0,
      offlineNotifiedAt: isNews ? now : null,
    } as const);
    if (!isNews) continue;

    const watching = watches[key] ?? [];
    const teamIds = assetTeamId ? [assetTeamId] : watching.map(({ teamId }) => teamId);
    const breached = watching
      .map(({ condition }) => condition)
      .find(condition => lastValue !== null && breaches(condition, lastValue));
    news.push({ alertId, sensor, since, breached, recipients: await managersOf(teamIds) });
  }

  await updateSensorStates(db, keys, { online: 0 });
  await insertRows(db, 'alerts', alerts);
  await tellOfSilences(change, news);
  announceConnectivity(change);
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
