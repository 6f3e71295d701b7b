import { expect } from 'vitest';
import { Scene } from '../../../../dev/rig/scene';
import { test } from '../../../test/plant';

test('a key is named, shown once and stored hashed', async ({ server, org, plant }) => {
  const { id, key } = plant.gateway;
  await (await plant.addProbe()).send('4');

  const now = new Date(server.clock.now()).toISOString();
  expect((await org.admin.get('/ingest-keys')).body.items).toEqual([
    { id, name: 'Gateway 1', lastFour: key.slice(-4), createdAt: now, lastUsedAt: now },
  ]);
  const rows = await server.services.store.read.selectFrom('ingestKeys').selectAll().execute();
  expect(JSON.stringify(rows)).not.toContain(key);
});

test('a repeated request makes no second key, and does not show the first', async ({ org }) => {
  const { id } = await org.addGateway();
  const { status, body } = await org.admin.post('/ingest-keys', { id, name: 'Gateway 1' });
  expect([status, body.key]).toEqual([200, undefined]);
  expect((await org.admin.get('/ingest-keys')).body.items).toEqual([body]);
});

test('a key goes as a bearer, a Basic password or a parameter, and is never logged', async ({
  server,
  plant,
  logLines,
}) => {
  const { key } = plant.gateway;
  const reading = { externalDeviceId: (await plant.addProbe()).externalDeviceId, value: 4 };
  for (const [path, headers] of [
    ['/ingest', { authorization: `bearer ${key}` }],
    ['/ingest', { authorization: `Basic ${btoa(`gateway:${key}`)}` }],
    [`/ingest?key=${key}`, {}],
  ]) {
    expect((await server.anonymous.send('POST', path, reading, headers)).body.accepted).toBe(1);
    expect((await server.anonymous.send('POST', path, '{', headers)).status).toBe(400);
  }
  expect(logLines.join()).not.toContain(key);
});

test("a key writes its own organisation's readings and nothing else", async ({
  server,
  org,
  plant,
}) => {
  const reading = { externalDeviceId: (await plant.addProbe()).externalDeviceId, value: 4 };
  const stranger = await (await Scene.create(server, 'Elsewhere')).addGateway();

  expect((await stranger.post('/ingest', reading)).body.code).toBe('unknown_device');
  expect((await plant.gateway.get('/alerts')).status).toBe(401);
  expect((await org.admin.post('/ingest', reading)).status).toBe(401);
  expect((await server.anonymous.post('/ingest', reading)).status).toBe(401);
  expect((await server.anonymous.post('/ingest?key=a&key=b', reading)).status).toBe(401);
});

test('a revoked key fails at its very next request, and its neighbours do not', async ({
  org,
  plant,
}) => {
  const probe = await plant.addProbe();
  const spare = await org.addGateway();
  const send = (gateway, value) =>
    gateway.post('/ingest', { externalDeviceId: probe.externalDeviceId, value });
  await send(plant.gateway, 1);

  expect((await org.admin.delete(`/ingest-keys/${plant.gateway.id}`)).status).toBe(204);
  const replies = await Promise.all([send(spare, 2), send(plant.gateway, 3)]);
  expect(replies.map(({ status }) => status)).toEqual([200, 401]);
  expect((await probe.read()).lastValue).toBe(2);
  expect((await org.admin.get('/ingest-keys')).body.items).toMatchObject([{ id: spare.id }]);
});
