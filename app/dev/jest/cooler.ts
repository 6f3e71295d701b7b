import { MINUTE } from '@domain/durations';
import { rig } from './rig';

/** A walk-in cooler at Quayside, with one temperature sensor that has not reported yet. */
export async function addCooler(sensorFields = {}) {
  const { org } = rig;
  const site = await org.addSite({ name: 'Quayside' });
  const asset = await org.addAsset({
    siteId: site.id,
    name: 'Walk-in cooler',
    category: 'Fridge',
    serialNumber: 'E5521',
  });
  const sensor = await org.addSensor({ assetId: asset.id, name: 'Cooler air', ...sensorFields });
  const gateway = await org.addGateway();

  /** Takes values by how many minutes ago they were recorded. */
  const send = (values: Record<number, number>) =>
    gateway.create(
      '/ingest',
      Object.entries(values).map(([minutesAgo, value]) => ({
        externalDeviceId: sensor.externalDeviceId,
        value,
        recordedAt: Date.now() - minutesAgo * MINUTE,
      })),
    );
  return { site, asset, sensor, send };
}
