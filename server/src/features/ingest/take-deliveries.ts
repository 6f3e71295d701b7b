import { DAY } from '@domain/durations';
import { groupBy } from 'es-toolkit';
import type { Change } from '../../platform/scope';
import { appendReadings, insertReadings } from '../../store/queries/readings';
import { saveSensorStates } from '../../store/queries/sensor-states';
import { Findings } from '../alerts/findings';
import { deferLateReadings } from '../alerts/late-readings';
import { endOfflineAlerts } from '../alerts/mark-offline';
import { recordFindings } from '../alerts/record-findings';
import type { Delivery, IngestResult } from './delivery';
import type { Roster, WatchedSensor } from './roster';
import { noteReading } from './sensor-state';
import { type Arrival, dateUntimed, type Intake, inTimeOrder, Sorter } from './sort-readings';

/**
 * Readings this much older than a sensor's newest do not keep it online. A device whose clock was
 * reset sends nothing else, and would otherwise look well for ever, at its last value from before.
 */
const TOO_FAR_BEHIND = DAY;

/** One sensor's newly stored readings, each list oldest first. */
interface News {
  sensor: WatchedSensor;
  hadProbeFault: boolean;
  late: Arrival[];
  inOrder: Arrival[];
}

async function findRevokedKeys(
  change: Change,
  roster: Roster,
  deliveries: Delivery[],
): Promise<Set<string | undefined>> {
  const revoked = new Set<string>();
  for (const keyId of new Set(deliveries.map(delivery => delivery.keyId))) {
    if (keyId && !(await roster.useKey(change, keyId))) revoked.add(keyId);
  }
  return revoked;
}

function findIdsToLookUp(roster: Roster, deliveries: Delivery[]): string[] {
  const ids = new Set<string>();
  for (const { readings } of deliveries) {
    for (const { externalDeviceId: id } of readings) {
      if (!ids.has(id) && !roster.hasLookedUp(id)) ids.add(id);
    }
  }
  return [...ids];
}

async function storeReadings(change: Change, intakes: Iterable<Intake>): Promise<News[]> {
  const news: News[] = [];
  const newer: Arrival[] = [];
  const older: Arrival[] = [];
  for (const intake of intakes) {
    const { sensor, hadProbeFault, timed, untimed } = intake;
    if (untimed.length > 0) await dateUntimed(change, intake);
    const first = newer.length;
    for (const arrival of inTimeOrder(timed)) {
      (arrival.recordedAt > (sensor.lastReadingAt ?? 0) ? newer : older).push(arrival);
    }
    news.push({ sensor, hadProbeFault, late: [], inOrder: newer.slice(first) });
  }

  await appendReadings(change.db, newer, change.now);
  const stored = await insertReadings(change.db, older, change.now);
  const late = groupBy(stored, ({ sensorKey }) => sensorKey);
  for (const item of news) item.late = late[item.sensor.sensorKey] ?? item.late;
  return news;
}

function accept(sensor: WatchedSensor, arrivals: Arrival[]): void {
  for (const arrival of arrivals) {
    noteReading(sensor, arrival);
    arrival.result.accepted += 1;
    arrival.result.duplicates -= 1;
  }
}

async function updateSensors(change: Change, news: News[]): Promise<void> {
  const changed: WatchedSensor[] = [];
  const cameOnline: string[] = [];
  const latest = [];
  for (const { sensor, hadProbeFault, late, inOrder } of news) {
    const newest = inOrder.at(-1) ?? late.at(-1);
    accept(sensor, late);
    accept(sensor, inOrder);
    if (newest && newest.recordedAt > (sensor.lastReadingAt ?? 0) - TOO_FAR_BEHIND) {
      if (!sensor.online) cameOnline.push(sensor.id);
      sensor.online = 1;
      sensor.lastReceivedAt = change.now;
    }

    const hasProbeFault = sensor.probeFaultAt !== null;
    if (newest || hasProbeFault) changed.push(sensor);
    if (hasProbeFault !== hadProbeFault) {
      change.announce({ type: 'changed', resource: 'sensors' });
    }
    const last = inOrder.at(-1);
    if (last) latest.push({ sensorId: sensor.id, value: last.value, recordedAt: last.recordedAt });
  }

  await saveSensorStates(change.db, changed);
  await endOfflineAlerts(change, cameOnline);
  if (latest.length > 0) change.announce({ type: 'readings', latest });
}

async function applyRules(change: Change, news: News[]): Promise<void> {
  const findings = new Findings();
  for (const { sensor, late, inOrder } of news) {
    for (const watch of sensor.watches) {
      if (late.length > 0) await deferLateReadings(change, findings, watch, late);
      if (inOrder.length > 0) findings.follow(watch, inOrder);
    }
  }
  await recordFindings(change, findings);
}

/**
 * Stores and evaluates deliveries that were waiting together, as if they were one. Returns a result
 * for each, or null where its key has been revoked.
 */
export async function takeDeliveries(
  change: Change,
  roster: Roster,
  deliveries: Delivery[],
): Promise<(IngestResult | null)[]> {
  const revoked = await findRevokedKeys(change, roster, deliveries);
  await roster.load(change, findIdsToLookUp(roster, deliveries));

  const sorter = new Sorter(roster, change.now);
  const results = deliveries.map(({ keyId, readings }) =>
    revoked.has(keyId) ? null : sorter.take(readings),
  );
  const news = await storeReadings(change, sorter.intakes.values());
  await updateSensors(change, news);
  await applyRules(change, news);
  return results;
}
