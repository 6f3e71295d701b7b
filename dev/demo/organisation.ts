import type { ApiClient } from '../rig/api-client';
import type { LocalServer } from '../rig/local-server';
import { clientOf } from '../rig/sign-in';
import { sites, type DemoAsset } from './equipment';
import { emailOf, FOUNDER, staff, teams } from './people';

export interface Organisation {
  admin: ApiClient;
  /** Of teams, members and assets, by name. */
  ids: Map<string, string>;
}

async function addAsset(
  { admin, ids }: Organisation,
  siteId: string,
  { team, sensors = [], ...fields }: DemoAsset,
): Promise<void> {
  const teamId = ids.get(team);
  const asset = await admin.create('/assets', { ...fields, siteId, teamId });
  ids.set(fields.name, asset.id);

  for (const { name, metric, unit, externalDeviceId, rule } of sensors) {
    const sensor = await admin.create('/sensors', {
      assetId: asset.id,
      name,
      metric,
      unit,
      externalDeviceId,
    });
    if (!rule) continue;
    const { member, ...condition } = rule;
    await admin.create('/workflow-rules', {
      ...condition,
      sensorId: sensor.id,
      teamId,
      fixedMemberId: member && ids.get(member),
      cooldownMinutes: 60,
    });
  }
}

export async function foundOrganisation(server: LocalServer): Promise<Organisation> {
  const admin = clientOf(server, emailOf(FOUNDER));
  const ids = new Map<string, string>();
  await admin.create('/organizations', {
    name: 'Alder Quay Facilities',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    displayName: FOUNDER,
  });

  for (const [name, fields] of Object.entries(teams)) {
    ids.set(name, (await admin.create('/teams', { name, ...fields })).id);
  }

  for (const { name, role, teams: joined } of staff) {
    const email = emailOf(name);
    const teamIds = joined.map(team => ids.get(team));
    const invitation = await admin.create('/invitations', { email, role, teamIds });
    const member = await clientOf(server, email).create(`/invitations/${invitation.id}/accept`, {
      displayName: name,
    });
    ids.set(name, member.id);
  }

  for (const [name, assets] of Object.entries(sites)) {
    const site = await admin.create('/sites', { name });
    for (const asset of assets) await addAsset({ admin, ids }, site.id, asset);
  }
  return { admin, ids };
}
