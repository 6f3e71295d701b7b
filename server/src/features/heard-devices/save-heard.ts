import { SECOND } from '@domain/durations';
import { union } from 'es-toolkit';
import type { Services } from '../../platform/services';
import type { Timer } from '../../platform/timers';
import {
  type HeardRow,
  saveHeardRows,
  selectHeardDevices,
} from '../../store/queries/heard-devices';
import { type Sighting, strangersByOrganization, TIMES_KEPT } from '../ingest/strangers';

export function recentTimesOf(row: HeardRow | undefined): number[] {
  return row ? (JSON.parse(row.recentTimes) as number[]) : [];
}

function merge(
  orgId: string,
  stored: HeardRow | undefined,
  { times, ...news }: Sighting,
): HeardRow {
  return {
    ...news,
    orgId,
    unit: news.unit ?? stored?.unit ?? null,
    intervalSeconds: news.intervalSeconds ?? stored?.intervalSeconds ?? null,
    firstHeardAt: stored?.firstHeardAt ?? news.firstHeardAt,
    recentTimes: JSON.stringify(union(recentTimesOf(stored), times).slice(-TIMES_KEPT)),
  };
}

/** Not a change of the organisation, since that would make ingest read all its sensors afresh. */
async function save({ store, hints }: Services, orgId: string, news: Sighting[]): Promise<void> {
  await store.write(`heard:${orgId}`, async db => {
    const ids = news.map(({ foldedDeviceId }) => foldedDeviceId);
    const stored = await selectHeardDevices(db, orgId, ids);
    const rows = new Map(stored.map(row => [row.foldedDeviceId, row]));
    for (const sighting of news) {
      rows.set(sighting.foldedDeviceId, merge(orgId, rows.get(sighting.foldedDeviceId), sighting));
    }
    await saveHeardRows(db, orgId, [...rows.values()]);
  });
  hints.emit('committed', orgId, [{ type: 'changed', resource: 'heardDevices' }]);
}

export const saveHeardDevices: Timer = {
  name: 'save heard devices',
  every: 2 * SECOND,
  async run(services) {
    for (const [orgId, strangers] of strangersByOrganization(services)) {
      const news = strangers.takeNews(services.clock.now());
      if (news.length > 0) await save(services, orgId, news);
    }
  },
};
