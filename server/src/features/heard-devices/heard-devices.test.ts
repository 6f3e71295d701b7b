import { DAY, MINUTE } from '@domain/durations';
import { range } from 'es-toolkit';
import { expect, vi } from 'vitest';
import { Scene } from '../../../../dev/rig/scene';
import { test as base } from '../../../test/fixtures';

const test = base.extend({
  gateway: async ({ org }, use) => use(await org.addGateway()),
  heard: ({ server, org }, use) =>
    use(async (query = '') => {
      await server.pass(MINUTE);
      return (await org.admin.get(`/heard-devices?${query}`)).body;
    }),
});

test('an unknown device is listed with its value and a fitting limit, across a restart', async ({
  server,
  gateway,
  heard,
}) => {
  await gateway.get('/ingest/query?id=Cellar&temp=11');
  expect((await heard()).items).toMatchObject([
    { lastValue: 11, intervalSeconds: null, suggestedOfflineMinutes: 15 },
  ]);

  await server.restart();
  await server.pass(19 * MINUTE);
  await gateway.get('/ingest/query?id=cellar&temp=12');
  expect((await heard()).items).toMatchObject([
    {
      externalDeviceId: 'cellar:temp',
      reason: 'unknown_device',
      keyName: 'Gateway 1',
      lastValue: 12,
      intervalSeconds: 1200,
      suggestedOfflineMinutes: 50,
    },
  ]);

  const neighbour = await Scene.create(server, 'Mill Lane');
  expect((await neighbour.admin.get('/heard-devices')).body.total).toBe(0);
  await server.pass(7 * DAY);
  expect((await heard()).total).toBe(0);
});

test("SenML's unit and promised interval are taken from the first report", async ({
  gateway,
  heard,
}) => {
  await gateway.create('/ingest/senml', [
    { n: 'air', u: 'Cel', v: 5, ut: 3600 },
    { n: 'air', v: 9, t: -60 },
  ]);
  expect((await heard()).items).toMatchObject([
    { lastValue: 5, unit: '°C', intervalSeconds: 3600, suggestedOfflineMinutes: 150 },
  ]);
});

test('the reason names what else is wrong, and ids that no sensor could have are left out', async ({
  server,
  org,
  gateway,
  heard,
}) => {
  const { id } = await org.addSensor({ externalDeviceId: 'archived' });
  await org.admin.patch(`/sensors/${id}`, { archived: true });
  await gateway.create('/ingest', [
    { externalDeviceId: 'archived', value: 1 },
    { externalDeviceId: 'invalid_value', value: 'unknown' },
    { externalDeviceId: 'invalid_timestamp', value: 1, recordedAt: 86_400 },
    { externalDeviceId: 'future_timestamp', value: 1, recordedAt: server.clock.now() * 1e200 },
    ...[' ', 'x'.repeat(201), 'ﷺ'.repeat(200), '\ud800', 'a\0b', null].map(externalDeviceId => ({
      externalDeviceId,
      value: 1,
    })),
    null,
  ]);
  await gateway.create('/ingest/senml', [{ n: 'unknown_device', v: 1, u: '\0', ut: 1e300 }]);
  const { items } = await heard();
  expect(items).toHaveLength(5);
  for (const { reason, externalDeviceId } of items) expect(reason).toBe(externalDeviceId);
});

test('a registered device leaves the list, and can start from its last reading', async ({
  org,
  gateway,
  heard,
}) => {
  await gateway.get('/ingest/query?id=cellar&temp=11');
  await heard();
  const { id: sensorId } = await org.addSensor({ externalDeviceId: 'CELLAR:temp' });
  const readings = async () => (await org.admin.get(`/sensors/${sensorId}/readings`)).body.items;
  expect([(await heard()).items, await readings()]).toEqual([[], []]);

  await org.admin.create('/heard-devices/adopt', { sensorId });
  await org.admin.create('/heard-devices/adopt', { sensorId });
  expect(await readings()).toMatchObject([{ value: 11, recordedAt: '2027-01-07T09:00:00.000Z' }]);
});

test('a flood of unwanted fields is bounded, adds no write, and hides no newcomer', async ({
  server,
  gateway,
  heard,
}) => {
  const flood = range(3000).map(field => ({ externalDeviceId: `plc:${field}`, value: 1 }));
  const write = vi.spyOn(server.services.store, 'write');
  await gateway.create('/ingest', flood);
  expect(write).toHaveBeenCalledOnce();
  await heard();
  await gateway.get('/ingest/query?id=cellar&temp=11');
  await heard();
  await gateway.create('/ingest', flood);

  const { items, total, nextCursor } = await heard();
  expect([items[0].externalDeviceId, total]).toEqual(['cellar:temp', 1000]);
  expect((await heard(`cursor=${nextCursor}`)).items).not.toContainEqual(items.at(-1));
  expect((await heard('q=CELL')).total).toBe(1);
});
