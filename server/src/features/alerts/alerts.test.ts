import { MINUTE } from '@domain/durations';
import { expect } from 'vitest';
import { timeline } from '../../../../dev/rig/timeline';
import { test } from '../../../test/plant';

/** The server's clock stands at this minute of a timeline. */
const NOW = 1440;

test('an alert carries what its row shows, for every role', async ({ server, org, plant }) => {
  const site = await org.addSite({ name: 'Quayside', timeZone: 'Europe/Dublin' });
  const asset = await org.addAsset({ name: 'Walk-in cooler', siteId: site.id });
  const fridge = await plant.addFridge({}, { assetId: asset.id });
  await fridge.post(timeline('0:4 10:9 20:9.8 30:9.4', server.clock.now() - 30 * MINUTE));

  const [alert] = (await plant.technician.get('/alerts')).body.items;
  expect(alert).toMatchObject({
    kind: 'threshold',
    sensorName: 'Fridge air',
    assetName: 'Walk-in cooler',
    siteName: 'Quayside',
    timeZone: 'Europe/Dublin',
    comparator: 'gt',
    threshold: 8,
    unit: '°C',
    peak: 9.8,
    lastValue: 9.4,
    late: false,
    workOrderNumber: 1,
  });
  expect(alert.sparkline.slice(-5)).toEqual([null, 4, 9, 9.8, 9.4]);
  expect((await plant.technician.get(`/alerts/${alert.id}`)).body).toEqual(alert);
});

test('alerts are listed latest first, filtered and paged', async ({ org, plant }) => {
  await (await plant.addFridge({ sustainMinutes: 0 })).send('9 4 10 4 11');
  const list = async query => (await org.admin.get(`/alerts?${query}`)).body;
  const peaks = ({ items }) => items.map(({ peak }) => peak);

  const first = await list('limit=2');
  expect([peaks(first), first.total]).toEqual([[11, 10], 3]);
  expect(peaks(await list(`cursor=${first.nextCursor}`))).toEqual([9]);
  expect(peaks(await list('active=true'))).toEqual([11]);
  expect(peaks(await list('active=false'))).toEqual([10, 9]);
  expect(peaks(await list('kind=offline'))).toEqual([]);
});

test('a long history of alerts is counted only up to a limit', async ({ org, plant }) => {
  await (await plant.addFridge({ sustainMinutes: 0 })).send(`-1000:9${' 4 9'.repeat(1000)}`);
  expect((await org.admin.get('/alerts')).body).toMatchObject({ total: 1000, isTotalCapped: true });

  const ended = (await org.admin.get('/alerts?active=false')).body;
  expect([ended.total, ended.isTotalCapped]).toEqual([1000, undefined]);
});

test('acknowledging, closing the order and deleting notifications leave an alert active', async ({
  plant,
}) => {
  const fridge = await plant.addFridge();
  await fridge.send('9x11');
  const [{ id }] = await fridge.alerts();

  await plant.technician.create(`/alerts/${id}/acknowledge`);
  await plant.manager.create(`/alerts/${id}/acknowledge`);
  await plant.cancel((await plant.orders())[0]);
  const ids = (await plant.toldTo(plant.manager)).map(notification => notification.id);
  await plant.manager.patch('/notifications', { ids, action: 'deleted' });

  expect(await fridge.alerts()).toMatchObject([
    {
      endedAt: null,
      acknowledgedBy: plant.technician.id,
      acknowledgedByName: plant.technician.name,
    },
  ]);
});

test('switching a rule off ends its alerts, and its runs start afresh', async ({ org, plant }) => {
  const fridge = await plant.addFridge();
  const path = `/workflow-rules/${fridge.rule.id}`;
  await fridge.send('9x11');
  await org.admin.patch(path, { enabled: false });
  await fridge.send('11:9x20');
  await org.admin.patch(path, { enabled: true });
  await fridge.send('40:9 49:9 50:9');
  expect(await fridge.alertLines()).toEqual([`0..10..${NOW} peak 9`, '40..50.. peak 9']);
});

test("changing a rule's condition restarts it, and changing its order does not", async ({
  org,
  plant,
}) => {
  const fridge = await plant.addFridge();
  const path = `/workflow-rules/${fridge.rule.id}`;
  await fridge.send('9x11');
  await org.admin.patch(path, { priority: 'low', threshold: 8 });
  expect(await fridge.alertLines()).toEqual(['0..10.. peak 9']);

  await org.admin.patch(path, { threshold: 7 });
  await fridge.send('11:9x11');
  expect(await fridge.alertLines()).toEqual([`0..10..${NOW} peak 9`, '11..21.. peak 9']);
  expect(await fridge.alerts()).toMatchObject([{ threshold: 8 }, { threshold: 7 }]);
});

test('archiving a sensor ends its alerts of both kinds', async ({ server, org, plant }) => {
  const fridge = await plant.addFridge({}, { offlineAfterMinutes: 15 });
  await fridge.send('9x11');
  await server.pass(15 * MINUTE);
  expect((await org.admin.get('/alerts?active=true')).body.total).toBe(2);

  await org.admin.patch(`/sensors/${fridge.id}`, { archived: true });
  await org.admin.patch(`/sensors/${fridge.id}`, { archived: false });
  await server.pass(15 * MINUTE);
  expect((await org.admin.get('/alerts?active=true')).body.total).toBe(0);
});

test("a sensor that leaves a rule's scope loses only that rule's alert", async ({ org, plant }) => {
  const fridge = await plant.addFridge();
  await plant.addRule({ assetId: fridge.assetId, metric: 'temperature' });
  await fridge.send('9x11');
  await org.admin.patch(`/sensors/${fridge.id}`, { metric: 'core temperature' });
  expect((await org.admin.get('/alerts?active=true')).body.items).toMatchObject([
    { ruleId: fridge.rule.id },
  ]);
});
