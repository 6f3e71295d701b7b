import { range } from 'es-toolkit';
import type { ApiClient } from '../rig/api-client';
import { Scene } from '../rig/scene';
import type { Host } from '../rig/sign-in';

export interface ColdStore {
  org: Scene<Host>;
  gateway: ApiClient & { id: string; key: string };
  deviceIds: string[];
}

/** Many sensors under one rule, "above 8 for 10 minutes", whose orders go to the least busy. */
export async function setUpColdStore(
  host: Host,
  { sensors, technicians = 0 }: { sensors: number; technicians?: number },
): Promise<ColdStore> {
  const org = await Scene.create(host);
  const [team, asset] = [await org.addTeam(), await org.addAsset()];
  await Promise.all(
    range(technicians).map(() => org.addMember('technician', { teamIds: [team.id] })),
  );

  const deviceIds = range(sensors).map(number => `probe-${number}`);
  for (const externalDeviceId of deviceIds) {
    await org.addSensor({ assetId: asset.id, externalDeviceId });
  }
  await org.addRule({ assetId: asset.id, metric: 'temperature', teamId: team.id });
  return { org, gateway: await org.addGateway(), deviceIds };
}
