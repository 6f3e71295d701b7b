import { DAY, MINUTE, SECOND } from '@domain/durations';
import type { ApiClient } from '../rig/api-client';
import type { Organisation } from './organisation';

/** A dial that someone reads on their rounds, every third day. */
export async function addFuelGauge({ admin, ids }: Organisation, now: number): Promise<void> {
  const gauge = await admin.create('/sensors', {
    assetId: ids.get('Standby generator'),
    name: 'Fuel tank',
    metric: 'level',
    unit: '%',
    readByHand: true,
    validMin: 0,
    validMax: 100,
  });
  const levels = [71, 68, 62, 60, 95, 93, 88, 86, 81];
  for (const [round, value] of levels.entries()) {
    const recordedAt = new Date(now - 3 * DAY * (levels.length - 1 - round));
    await admin.create(`/sensors/${gauge.id}/readings`, { value, recordedAt });
  }
}

/** A probe that was fitted an hour ago, and is left for the visitor to register. */
export async function hearNewProbe(gateway: ApiClient, now: number): Promise<void> {
  for (const minutesAgo of [40, 20, 0]) {
    await gateway.create('/ingest/senml', [
      { bn: 'qh-ice-machine:', bt: (now - minutesAgo * MINUTE) / SECOND },
      { n: 'bin', u: 'Cel', v: -2.4 },
      { n: 'humidity', u: '%RH', v: 58 },
    ]);
  }
}
