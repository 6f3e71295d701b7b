import type { HeardDevice, HeardDeviceQuery, HeardDevices } from '@domain/api/heard-devices';
import { DAY, SECOND } from '@domain/durations';
import { fittingOfflineMinutes, observedInterval } from '@domain/sensors/cadence';
import type { View } from '../../platform/scope';
import { selectHeardPage, type ListedHeardRow } from '../../store/queries/heard-devices';
import { recentTimesOf } from './save-heard';

const LISTED_FOR = 7 * DAY;

function intervalOf(row: ListedHeardRow): number | null {
  if (row.intervalSeconds !== null) return row.intervalSeconds * SECOND;
  const times = recentTimesOf(row);
  // An hourly device is often registered after its second report, so one wait has to do.
  return times.length === 2 ? Math.max(...times) - Math.min(...times) : observedInterval(times);
}

function describeHeard(row: ListedHeardRow): HeardDevice {
  const interval = intervalOf(row);
  return {
    ...row,
    reason: row.fault ?? (row.wasArchived ? 'archived' : 'unknown_device'),
    intervalSeconds: interval === null ? null : interval / SECOND,
    suggestedOfflineMinutes: fittingOfflineMinutes(interval),
  };
}

export async function listHeardDevices(
  { db, orgId, now }: View,
  query: HeardDeviceQuery,
): Promise<HeardDevices> {
  const page = await selectHeardPage(db, orgId, { ...query, heardSince: now - LISTED_FOR });
  return { ...page, items: page.items.map(describeHeard) };
}
