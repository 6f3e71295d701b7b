import { MINUTE } from '@domain/durations';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { Scene } from '../../../../dev/rig/scene';
import { test } from '../../../test/fixtures';
import { listed, refusedFields } from '../../../test/replies';

test("a site takes the organisation's time zone unless it names its own", async ({ server }) => {
  const org = await Scene.create(server, 'Alder Quay', 'Europe/Dublin');
  const site = await org.addSite({ name: 'Quayside' });
  expect(site.timeZone).toBe('Europe/Dublin');

  await org.admin.patch(`/sites/${site.id}`, { name: 'Gare Nord', timeZone: 'Europe/Paris' });
  await org.addAsset({ siteId: site.id });
  expect((await org.admin.get('/sites?q=NORD')).body.items).toMatchObject([
    { name: 'Gare Nord', timeZone: 'Europe/Paris', assetCount: 1 },
  ]);
  expect(await listed(org.admin, '/sites?q=quay')).toEqual([]);
});

test('archiving a site takes what it holds along, and restoring brings back only that', async ({
  server,
  org,
}) => {
  const site = await org.addSite({ name: 'Mill' });
  const [pump, scrapped] = await Promise.all(
    ['Pump', 'Scrapped'].map(name => org.addAsset({ siteId: site.id, name })),
  );
  const [level, broken] = await Promise.all(
    ['Level', 'Broken'].map(name => org.addSensor({ assetId: pump.id, name })),
  );
  await org.addRule({ sensorId: level.id });
  await org.admin.patch(`/assets/${scrapped.id}`, { archived: true });
  await org.admin.patch(`/sensors/${broken.id}`, { archived: true });
  server.clock.advance(MINUTE);
  const everything = async (query = '') => [
    ...(await listed(org.admin, `/sites${query}`)),
    ...(await listed(org.admin, `/assets${query}`)),
    ...(await listed(org.admin, `/sensors${query}`)),
    ...(await listed(org.admin, `/workflow-rules${query}`, 'threshold')),
  ];

  await org.admin.patch(`/sites/${site.id}`, { archived: true });
  expect(await everything()).toEqual([]);
  expect(await refusedFields(org.admin.post('/assets', { siteId: site.id, name: 'New' }))).toEqual([
    'siteId',
  ]);
  expect(await refusedFields(org.admin.patch(`/assets/${pump.id}`, { archived: false }))).toEqual([
    'siteId',
  ]);
  expect(await refusedFields(org.admin.patch(`/sensors/${level.id}`, { archived: false }))).toEqual(
    ['assetId'],
  );

  await org.admin.patch(`/sites/${site.id}`, { archived: false });
  expect(await everything()).toEqual(['Mill', 'Pump', 'Level', 8]);
  expect(await everything('?archived=true')).toEqual(['Scrapped', 'Broken']);
});

test('repeating the create of a site, asset, sensor or rule makes no second one', async ({
  org,
}) => {
  const [siteId, assetId, sensorId, ruleId] = [1, 2, 3, 4].map(() => randomUUID());
  for (let time = 0; time < 2; time += 1) {
    await org.addSite({ id: siteId });
    await org.addAsset({ id: assetId, siteId, tag: 'A-1' });
    await org.addSensor({ id: sensorId, assetId, externalDeviceId: 'probe' });
    await org.addRule({ id: ruleId, sensorId });
  }
  for (const path of ['/sites', '/assets', '/sensors', '/workflow-rules']) {
    expect(await listed(org.admin, path)).toHaveLength(1);
  }
});
