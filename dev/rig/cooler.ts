import type { Scene } from './scene';

/** A cooler under the rule "above 8 for 10 minutes", and the means to make it report. */
export async function addCooler(org: Scene, rule: Record<string, unknown> = {}) {
  const asset = await org.addAsset({ name: 'Walk-in cooler' });
  const sensor = await org.addSensor({ assetId: asset.id, name: 'Cooler air' });
  await org.addRule({ sensorId: sensor.id, titleTemplate: '{sensor} too warm', ...rule });
  const gateway = await org.addGateway();
  const { externalDeviceId } = sensor;

  return {
    asset,
    reads: (value: number) => gateway.create('/ingest', { externalDeviceId, value }),
    /** Reads 9 each minute, for the ten minutes that ended a minute ago. */
    staysWarm() {
      const now = Date.now();
      const readings = Array.from({ length: 11 }, (_, minute) => ({
        externalDeviceId,
        value: 9,
        recordedAt: now - (11 - minute) * 60_000,
      }));
      return gateway.create('/ingest', readings);
    },
  };
}
