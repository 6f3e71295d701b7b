import { MINUTE } from '@domain/durations';
import type { Limit } from '@domain/rules/condition';
import { groupBy, partition } from 'es-toolkit';
import { zonedTime } from '../../platform/local-time';
import type { Change } from '../../platform/scope';
import {
  type OfflineNotice,
  saveOfflineNotices,
  selectOfflineNotices,
} from '../../store/queries/offline-alerts';
import type { PlacedSensor } from '../../store/queries/sensor-places';
import { updateRow } from '../../store/rows';
import { type Message, notify } from '../notifications/notify';
import { pastLimit, quantity } from './phrases';

/** A lost gateway takes a site's sensors with it, and each runs out of time at its own moment. */
const GROUPING_WINDOW = 15 * MINUTE;

export interface Silence {
  alertId: string;
  sensor: PlacedSensor;
  since: number;
  /** The limit that the sensor's last value was past, if any. */
  breached: Limit | undefined;
  recipients: string[];
}

function aboutOne({ sensor, since, breached }: Silence): Message {
  const { name, assetName, lastValue, probeFaultValue } = sensor;
  const sentences = [`${name} has sent no reading since ${zonedTime(since, sensor.timeZone)}.`];
  if (breached && lastValue !== null) {
    sentences.push(`Its last, ${quantity(lastValue, sensor)}, was still out of range.`);
  }
  if (probeFaultValue !== null) {
    sentences.push(`Its probe may be faulty: it reported ${quantity(probeFaultValue, sensor)}.`);
  }
  return {
    kind: 'alert',
    topic: 'offline',
    title: breached
      ? `${assetName} went offline while ${pastLimit(breached, sensor)}`
      : `${assetName} has a sensor offline`,
    body: sentences.join(' '),
    targetType: 'asset',
    targetId: sensor.assetId,
  };
}

function aboutMany(count: number, { sensor, alertId }: Silence): Omit<Message, 'mail'> {
  return {
    kind: 'alert',
    topic: 'offline',
    title: `${count} sensors went offline at ${sensor.siteName}`,
    body: `They fell silent together, ${sensor.name} on ${sensor.assetName} among them. Check the site's gateway, power and network.`,
    targetType: 'alert',
    targetId: alertId,
  };
}

async function tellOfSite(change: Change, siteId: string, silences: Silence[]): Promise<void> {
  const { db, now } = change;
  const recent = await selectOfflineNotices(db, siteId, now - GROUPING_WINDOW);
  const concerns = silences.flatMap(silence => silence.recipients.map(id => ({ id, silence })));

  const notices: OfflineNotice[] = [];
  for (const [memberId, [first, ...more]] of Object.entries(groupBy(concerns, ({ id }) => id))) {
    if (!first) continue;
    const earlier = recent.find(notice => notice.memberId === memberId);
    const sensorCount = 1 + more.length + (earlier?.sensorCount ?? 0);
    if (earlier) {
      const content = aboutMany(sensorCount, first.silence);
      await updateRow(db, 'notifications', earlier.notificationId, { ...content, read: 0 });
      change.announce({ type: 'changed', resource: 'notifications' });
      notices.push({ ...earlier, sensorCount });
    } else {
      const message = more.length ? aboutMany(sensorCount, first.silence) : aboutOne(first.silence);
      for (const { id } of await notify(change, [memberId], message)) {
        notices.push({ siteId, memberId, notificationId: id, sensorCount, sentAt: now });
      }
    }
  }
  await saveOfflineNotices(db, notices);
}

/** A sensor that went silent while breaching is never lost among its neighbours. */
export async function tellOfSilences(change: Change, silences: Silence[]): Promise<void> {
  const [alone, grouped] = partition(silences, ({ breached }) => breached !== undefined);
  for (const [siteId, ofSite] of Object.entries(groupBy(grouped, ({ sensor }) => sensor.siteId))) {
    await tellOfSite(change, siteId, ofSite);
  }
  for (const silence of alone) await notify(change, silence.recipients, aboutOne(silence));
}
