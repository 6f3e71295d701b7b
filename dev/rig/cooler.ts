import { MINUTE } from '../../domain/src/durations';
import type { Resource } from './api-client';
import type { Scene } from './scene';

interface Cooler {
  site: Resource;
  asset: Resource;
  sensor: Resource;
  /** Takes values by how many minutes ago they were recorded. */
  send: (values: Record<number, number>) => Promise<unknown>;
  reads: (value: number) => Promise<unknown>;
}

/** A walk-in cooler at Quayside, with one temperature sensor that no rule watches. */
export async function addUnwatchedCooler(
  org: Scene,
  sensorFields: Record<string, unknown> = {},
): Promise<Cooler> {
  const site = await org.addSite({ name: 'Quayside' });
  const asset = await org.addAsset({
    siteId: site.id,
    name: 'Walk-in cooler',
    category: 'Fridge',
    serialNumber: 'E5521',
  });
  const sensor = await org.addSensor({ assetId: asset.id, name: 'Cooler air', ...sensorFields });
  const gateway = await org.addGateway();
  const { externalDeviceId } = sensor;

  function send(values: Record<number, number>): Promise<unknown> {
    const now = Date.now();
    const readings = Object.entries(values).map(([minutesAgo, value]) => ({
      externalDeviceId,
      value,
      recordedAt: now - Number(minutesAgo) * MINUTE,
    }));
    return gateway.create('/ingest', readings);
  }

  const reads: Cooler['reads'] = value => gateway.create('/ingest', { externalDeviceId, value });
  return { site, asset, sensor, send, reads };
}

/** That cooler under the rule "above 8 for 10 minutes". */
export async function addCooler(
  org: Scene,
  rule: Record<string, unknown> = {},
): Promise<Cooler & { staysWarm: () => Promise<unknown> }> {
  const cooler = await addUnwatchedCooler(org);
  await org.addRule({ sensorId: cooler.sensor.id, titleTemplate: '{sensor} too warm', ...rule });
  const warmMinutes = Array.from({ length: 11 }, (_, minute) => [minute + 1, 9] as const);

  return {
    ...cooler,
    /** Reads 9 each minute, for the ten minutes that ended a minute ago. */
    staysWarm: () => cooler.send(Object.fromEntries(warmMinutes)),
  };
}
