import { MINUTE } from '@domain/durations';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { Scene } from '../../../../dev/rig/scene';
import { bringTo, fireRule, inboxOf, move, postEvent, reread, test } from '../../../test/crew';

const job = { title: 'Replace the gasket', priority: 'low' };
const edit = (person, { id, version }, fields) =>
  person.patch(`/work-orders/${id}`, { version, ...fields });

test('Admins and Managers create orders, and technicians do not', async ({ org, crew }) => {
  const replies = [org.admin, crew.nora, crew.tomas].map(who => who.post('/work-orders', job));
  expect((await Promise.all(replies)).map(({ status }) => status)).toEqual([201, 201, 403]);
});

test('each organisation numbers its orders without gaps, also in a race', async ({
  server,
  org,
}) => {
  const orders = await Promise.all(range(9).map(() => org.addOrder()));
  expect(orders.map(({ number }) => number).sort()).toEqual(range(1, 10));
  const other = await Scene.create(server, 'Birch Mill');
  expect((await other.addOrder()).number).toBe(1);
});

test('a repeated create makes one order and one notification', async ({ org, crew }) => {
  const body = { ...job, id: randomUUID(), teamId: crew.teamId, assigneeId: crew.tomas.id };
  const first = await org.admin.post('/work-orders', body);
  expect(await org.admin.post('/work-orders', body)).toMatchObject({
    status: 200,
    body: first.body,
  });
  expect(await inboxOf(crew.tomas)).toHaveLength(1);
});

test("bad fields and another organisation's ids are refused by name", async ({
  server,
  org,
  crew,
}) => {
  const { teamId, tomas, aiko } = crew;
  const other = await Scene.create(server, 'Birch Mill');
  const archived = await org.addAsset();
  await org.admin.patch(`/assets/${archived.id}`, { archived: true });
  await org.admin.create(`/members/${aiko.id}/deactivate`);
  const order = await org.addOrder();
  for (const [field, bad] of [
    ['title', { title: ' ab ' }],
    ['title', { title: 'x'.repeat(121) }],
    ['description', { description: 'x'.repeat(4001) }],
    ['priority', { priority: 'soon' }],
    ['dueAt', { dueAt: '2027-01-08T09:00' }],
    ['assetId', { assetId: (await other.addAsset()).id }],
    ['assetId', { assetId: archived.id }],
    ['siteId', { siteId: (await other.addSite()).id }],
    ['teamId', { teamId: (await other.addTeam()).id }],
    ['teamId', { assigneeId: tomas.id }],
    ['assigneeId', { teamId, assigneeId: org.admin.id }],
    ['assigneeId', { teamId, assigneeId: aiko.id }],
  ]) {
    for (const reply of [
      await org.admin.post('/work-orders', { ...job, ...bad }),
      await edit(org.admin, order, { ...job, ...bad }),
    ]) {
      expect([reply.status, Object.keys(reply.body.fields)]).toEqual([422, [field]]);
    }
  }
  expect(await reread(org.admin, order)).toEqual(order);
  expect((await edit(other.admin, order, job)).status).toBe(404);
  expect((await move(other.admin, order, 'on_hold', 'cancelled')).status).toBe(404);
});

test("an order is at its asset's site or a picked one, and shows that zone", async ({ org }) => {
  const oslo = await org.addSite({ name: 'Oslo', timeZone: 'Europe/Oslo' });
  const lima = await org.addSite({ name: 'Lima', timeZone: 'America/Lima' });
  const asset = await org.addAsset({ siteId: oslo.id });
  expect([
    await org.addOrder({ assetId: asset.id, siteId: lima.id }),
    await org.addOrder({ siteId: lima.id }),
    await org.addOrder(),
  ]).toMatchObject([
    { siteName: 'Oslo', timeZone: 'Europe/Oslo', assetName: asset.name },
    { siteName: 'Lima', timeZone: 'America/Lima' },
    { siteName: null, timeZone: 'UTC' },
  ]);
});

test('an edit records old and new values, and one that changes nothing records none', async ({
  org,
  crew,
}) => {
  const { tomas, aiko } = crew;
  const order = await crew.orderFor(tomas, job);
  const asset = await org.addAsset({
    name: 'Cooler',
    siteId: (await org.addSite({ name: 'Quay' })).id,
  });
  expect((await edit(tomas, order, job)).body.events).toEqual(order.events);

  const dueAt = '2027-01-08T09:00:00.000Z';
  const { body } = await edit(tomas, order, {
    title: 'Fit a seal',
    dueAt,
    assetId: asset.id,
    assigneeId: aiko.id,
  });
  expect(body.events.slice(2)).toMatchObject([
    {
      type: 'edited',
      changes: [
        { field: 'title', from: job.title, to: 'Fit a seal' },
        { field: 'dueAt', from: null, to: dueAt },
        { field: 'asset', from: null, to: 'Cooler' },
        { field: 'site', from: null, to: 'Quay' },
      ],
    },
    { type: 'assigned', assigneeName: 'Aiko Mori', teamName: 'Refrigeration' },
  ]);
  expect((await tomas.get('/work-orders?q=SEAL')).body.total).toBe(1);
});

test('an edit from a stale version is a conflict, but a comment stales nothing', async ({
  org,
}) => {
  const order = await org.addOrder();
  await postEvent(org.admin, order, { type: 'comment', text: 'Noted' });
  expect((await edit(org.admin, order, { title: 'First' })).status).toBe(200);
  expect(await edit(org.admin, order, { title: 'Second' })).toMatchObject({
    status: 409,
    body: { current: { title: 'First', version: 2 } },
  });
});

test("a technician sees and comments on a colleague's order, and can't edit it", async ({
  crew,
}) => {
  const order = await crew.orderFor(crew.tomas);
  expect((await postEvent(crew.aiko, order, { type: 'comment', text: 'Hi' })).status).toBe(201);
  expect((await edit(crew.aiko, order, job)).status).toBe(403);
});

test('a final order takes comments but no edit or assignment', async ({ org, crew }) => {
  const order = await bringTo(org.admin, await crew.orderFor(null), 'completed');
  const assignment = { type: 'assigned', teamId: crew.teamId, assigneeId: crew.aiko.id };
  expect((await postEvent(org.admin, order, { type: 'comment', text: 'Hi' })).status).toBe(201);
  expect((await edit(org.admin, order, job)).body.code).toBe('order_final');
  expect((await postEvent(org.admin, order, assignment)).body.code).toBe('order_final');
});

test('a sensor order keeps its evidence, and says whether the sensor still breaches', async ({
  server,
  org,
}) => {
  const { order, sensor, report } = await fireRule(org);
  const trigger = {
    sensorName: 'Fridge air',
    value: 9.1,
    unit: '°C',
    recordedAt: '2027-01-07T09:00:00.000Z',
    comparator: 'gt',
    threshold: 8,
  };
  expect(order).toMatchObject({
    source: 'sensor',
    createdBy: null,
    trigger,
    sensor: { isBreaching: true, lastValue: 9.1 },
    alert: { endedAt: null, acknowledgedAt: null },
  });

  await server.pass(MINUTE);
  await org.admin.patch(`/sensors/${sensor.id}`, { name: 'Renamed' });
  await org.admin.create(`/alerts/${order.alert.id}/acknowledge`);
  await report(4);
  expect(await reread(org.admin, order)).toMatchObject({
    trigger,
    sensor: { isBreaching: false, lastValue: 4 },
    alert: { endedAt: '2027-01-07T09:01:00.000Z', acknowledgedByName: 'Helen Osei' },
  });
});

test('a sensor order can be reopened beside its successor', async ({ server, org }) => {
  const { order, report } = await fireRule(org);
  await bringTo(org.admin, order, 'cancelled');
  await server.pass(MINUTE);
  await report(9.5);
  await move(org.admin, order, 'cancelled', 'open');
  expect((await org.admin.get('/work-orders?status=open&source=sensor')).body.total).toBe(2);
});
