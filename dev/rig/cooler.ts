import { MINUTE } from '../../domain/src/durations';
import type { Scene } from './scene';

/** A walk-in cooler at Quayside, with one temperature sensor that no rule watches. */
export async function addUnwatchedCooler(org: Scene, sensorFields: Record<string, unknown> = {}) {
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

  /** Takes values by how many minutes ago they were recorded. */
  function send(values: Record<number, number>) {
    const now = Date.now();
    const readings = Object.entries(values).map(([minutesAgo, value]) => ({
      externalDeviceId,
      value,
      recordedAt: now - Number(minutesAgo) * MINUTE,
    }));
    return gateway.create('/ingest', readings);
  }

  const reads = (value: number) => gateway.create('/ingest', { externalDeviceId, value });
  return { site, asset, sensor, send, reads };
}

/** That cooler under the rule "above 8 for 10 minutes". */
export async function addCooler(org: Scene, rule: Record<string, unknown> = {}) {
  const cooler = await addUnwatchedCooler(org);
  await org.addRule({ sensorId: cooler.sensor.id, titleTemplate: '{sensor} too warm', ...rule });
  const warmMinutes = Array.from({ length: 11 }, (_, minute) => [minute + 1, 9] as const);

  return {
    ...cooler,
    /** Reads 9 each minute, for the ten minutes that ended a minute ago. */
    staysWarm: () => cooler.send(Object.fromEntries(warmMinutes)),
  };
}
