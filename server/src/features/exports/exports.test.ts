import { HOUR, MINUTE } from '@domain/durations';
import { omit, range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { expect } from 'vitest';
import { Scene } from '../../../../dev/rig/scene';
import { move, test } from '../../../test/crew';
import { listed, refusedFields } from '../../../test/replies';
import { findRow, insertRows } from '../../store/rows';
import { ROWS_IN_A_BATCH } from './csv';

async function download(client, path) {
  const reply = await fetch(client.url + path, { headers: await client.credentials() });
  expect([reply.status, reply.headers.get('content-type')]).toEqual([
    200,
    'text/csv; charset=utf-8',
  ]);
  return Buffer.from(await reply.arrayBuffer());
}

async function rowsOf(client, path) {
  const text = String(await download(client, path));
  expect(text[0]).toBe('\uFEFF');
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

test("an order is written with its names and notes, in its site's time", async ({
  server,
  org,
  crew,
}) => {
  const site = await org.addSite({ name: 'Clínica Norte', timeZone: 'Europe/Madrid' });
  const asset = await org.addAsset({ siteId: site.id, name: 'Fridge "B", left' });
  const order = await crew.orderFor(crew.tomas, {
    title: '=1+1',
    description: 'Two\nlines',
    assetId: asset.id,
    dueAt: '2027-07-01T10:00:00Z',
  });
  await server.pass(HOUR);
  await move(crew.tomas, order, 'open', 'in_progress');
  await server.pass(45.75 * MINUTE);
  await move(crew.tomas, order, 'in_progress', 'completed', { text: '-18 reached' });

  expect(await rowsOf(crew.aiko, '/exports/work-orders.csv')).toEqual([
    {
      Number: '1',
      Title: "'=1+1",
      Status: 'completed',
      Priority: 'medium',
      Source: 'manual',
      Site: 'Clínica Norte',
      Asset: 'Fridge "B", left',
      Team: 'Refrigeration',
      Assignee: 'Tomas Rivera',
      Opened: '2027-01-07 10:00:00',
      Due: '2027-07-01 12:00:00',
      Started: '2027-01-07 11:00:00',
      Completed: '2027-01-07 11:45:45',
      'Time Zone': 'Europe/Madrid',
      'Minutes Worked': '45',
      Description: 'Two\nlines',
      'Resolution Note': "'-18 reached",
      'Cancel Reason': '',
    },
  ]);
});

test('an export of several batches has the orders of the list with the same filters', async ({
  server,
  org,
  crew,
}) => {
  const first = await crew.orderFor(crew.tomas, { title: 'Descale' });
  await server.services.store.write('copies', async db => {
    const row = omit(await findRow(db, 'workOrders', first.id), [
      'key',
      'assigneeOrNone',
      'dueOrNever',
    ]);
    const numbers = range(2, 2 * ROWS_IN_A_BATCH + 1);
    await insertRows(
      db,
      'workOrders',
      numbers.map(number => ({ ...row, id: randomUUID(), number })),
    );
  });
  await crew.orderFor(crew.aiko, {
    title: 'Regas',
    priority: 'high',
    dueAt: '2027-01-01T00:00:00Z',
  });
  await (await Scene.create(server, 'Mill Lane')).addOrder({ title: 'Regas' });

  for (const [filter, count] of [
    ['', 1001],
    ['priority=high', 1],
    ['overdue=true', 1],
    ['q=regas', 1],
    [`assigneeId=${crew.tomas.id}&teamId=${crew.teamId}`, 1000],
    ['status=cancelled', 0],
  ]) {
    const rows = await rowsOf(org.admin, `/exports/work-orders.csv?${filter}`);
    expect(rows, filter).toHaveLength(count);
    expect(rows.map(row => Number(row.Number))).toEqual(
      await listed(org.admin, `/work-orders?limit=200&${filter}`, 'number'),
    );
  }
});

test("assets follow the list's filters", async ({ org }) => {
  const site = await org.addSite();
  await org.addAsset({ name: 'Boiler', siteId: site.id });
  await org.addAsset({ name: 'Chiller' });
  const old = await org.addAsset({ name: 'Old chiller' });
  await org.admin.patch(`/assets/${old.id}`, { archived: true });
  const names = async filter =>
    (await rowsOf(org.admin, `/exports/assets.csv?${filter}`)).map(row => row.Name);

  expect(await names(`siteId=${site.id}`)).toEqual(['Boiler']);
  expect(await names('q=chill')).toEqual(['Chiller']);
  expect(await names('archived=true')).toEqual(['Old chiller']);
});

test('exported assets import back unchanged, here and into another organisation', async ({
  server,
  org,
}) => {
  const team = await org.addTeam({ name: '+Kälte' });
  const awkward = [
    '=SUM(A1)',
    "'=quoted",
    '-18',
    '@home',
    'a;b;c',
    'Say "hi", twice',
    '007',
    'Холодильник',
  ];
  for (const text of awkward) {
    const fields = ['name', 'category', 'location', 'tag', 'serialNumber', 'make', 'model'];
    await org.addAsset({
      ...Object.fromEntries(fields.map(field => [field, text])),
      notes: `${text}\nsecond line`,
      teamId: team.id,
    });
  }
  await org.addAsset({ name: 'Bare  with two spaces' });
  const file = await download(org.admin, '/exports/assets.csv');
  expect(
    Papa.parse(String(file))
      .data.flat()
      .filter(cell => /^[=+\-@]/.test(cell)),
  ).toEqual([]);
  expect((await org.admin.post('/imports/assets', file)).body).toMatchObject({
    created: 0,
    updated: 0,
    unchanged: 9,
  });

  const other = await Scene.create(server, 'Mill Lane');
  await other.addTeam({ name: '+Kälte' });
  await other.admin.create('/imports/assets', file);
  expect(String(await download(other.admin, '/exports/assets.csv'))).toBe(String(file));
});

test('untagged assets of one name import back unchanged', async ({ org }) => {
  for (const location of ['Hall', 'Kitchen'])
    await org.addAsset({ name: 'Extinguisher', location });
  const file = await download(org.admin, '/exports/assets.csv');
  expect((await org.admin.post('/imports/assets', file)).body).toMatchObject({
    created: 0,
    updated: 0,
    unchanged: 2,
  });
});

test('readings stay numbers, tell a repeated hour apart, and import back as they were', async ({
  org,
}) => {
  const site = await org.addSite({ timeZone: 'Europe/Dublin' });
  const asset = await org.addAsset({ siteId: site.id });
  const { id, externalDeviceId } = await org.addSensor({ assetId: asset.id });
  const gateway = await org.addGateway();
  const sent = { '24T22:59': 1, '25T00:30': -18, '25T01:30': -17.25, '26T00:00': 2 };
  await gateway.create(
    '/ingest',
    Object.entries(sent).map(([at, value]) => ({
      externalDeviceId,
      value,
      recordedAt: `2026-10-${at}:00Z`,
    })),
  );

  const file = await download(
    org.admin,
    `/sensors/${id}/readings.csv?from=2026-10-25&to=2026-10-25`,
  );
  expect(String(file).trim().split('\r\n')).toEqual([
    'Time,Value (°C)',
    '2026-10-25T01:30:00.000+01:00,-18',
    '2026-10-25T01:30:00.000+00:00,-17.25',
  ]);
  expect((await org.admin.post(`/sensors/${id}/readings/import`, file)).body).toMatchObject({
    accepted: 0,
    duplicates: 2,
  });
});

test('days that are reversed, unreal, yet to come or too many are refused', async ({ org }) => {
  const { id } = await org.addSensor();
  for (const days of [
    'from=2027-01-05&to=2027-01-04',
    'from=2026-02-30',
    'from=2027-01-08',
    'from=2001-01-01',
  ]) {
    expect(await refusedFields(org.admin.get(`/sensors/${id}/readings.csv?${days}`))).toEqual([
      'from',
    ]);
  }
});
